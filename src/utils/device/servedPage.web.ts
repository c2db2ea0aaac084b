import { DEFAULT_SITE_NAME, preloadAddress } from '#src/utils/rules/core/site';

const PICTURE_WAIT_MS = 500;
const FRAME_MS = 16;

const openedPath = location.pathname;
let holds = 0;
let takeSearch: ((text: string) => void) | null = null;

function firstView(): HTMLElement | null {
  return document.getElementById('first-view');
}

/** The gallery measures itself before it draws, which would blank the picture for a moment. */
function lacksPicture(view: HTMLElement): boolean {
  const shown = view.querySelector('img');
  const drawn = Array.from(document.querySelectorAll<HTMLImageElement>('#root img'));
  return Boolean(shown?.naturalWidth) && !drawn.some(({ src, complete }) => complete && src === shown?.src);
}

function handOver(deadline: number): void {
  const view = firstView();
  if (!view || holds > 0) return;
  if (lacksPicture(view) && performance.now() < deadline) return void setTimeout(() => handOver(deadline), FRAME_MS);

  const field = view.querySelector('input');
  const isInUse = field && (field === document.activeElement || field.value !== field.defaultValue);
  view.remove();
  if (isInUse) takeSearch?.(field.value);
}

export function whenSearchIsHandedOver(take: (text: string) => void): () => void {
  takeSearch = take;
  return () => void (takeSearch = null);
}

export function holdFirstView(): () => void {
  holds++;
  return () => {
    holds--;
    // After the commit, in which the wait for a screen's code may give way to the wait for its record.
    queueMicrotask(() => handOver(performance.now() + PICTURE_WAIT_MS));
  };
}

const releaseStart = holdFirstView();
let isReady = false;

export function noteReady(): void {
  if (!isReady) releaseStart();
  isReady = true;
}

export function noteAddress(address: () => string): void {
  const written = document.querySelectorAll('#first-view, head [data-page]');
  if (written.length > 0 && address().split('?')[0] !== openedPath) written.forEach(element => element.remove());
}

export function takePreload(path: string): boolean {
  const links = Array.from(document.querySelectorAll('link[as="fetch"]:not([data-taken])'));
  const link = links.find(each => each.getAttribute('href') === preloadAddress(path));
  link?.setAttribute('data-taken', '');
  return Boolean(link);
}

export const servedSiteName: string =
  document.querySelector<HTMLMetaElement>('meta[name="application-name"]')?.content ?? DEFAULT_SITE_NAME;
