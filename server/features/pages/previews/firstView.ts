// The parts of a first view. Their classes are styled in web/firstView.css.
import { type Markup, markup } from '#server/features/pages/markup';

export function framed(content: Markup, siteName: string, screen?: string): Markup {
  return markup`<div id="first-view" class="${screen === 'Browse' && 'browse'}"><header><a href="/">${siteName}</a></header><main>${content}</main></div>`;
}

/** Its box has a size of its own, so the text never waits or moves for it. */
export function picture(url: string): Markup {
  return markup`<img src="${url}" alt="" referrerpolicy="no-referrer" fetchpriority="low" loading="lazy">`;
}

export function cover(url: string | null): Markup {
  return markup`<div class="cover">${url && picture(url)}</div>`;
}
