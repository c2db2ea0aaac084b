import { expect, type Page } from '@playwright/test';
import { de } from '#src/utils/text/de';

const sentencesIn = (group: object): string[] =>
  Object.values(group).flatMap(value => (typeof value === 'string' ? value : sentencesIn(value)));

/** Those without parameters. A title or a member's words may end in an ellipsis, and a label may not. */
const LABELS = sentencesIn(de).filter(sentence => !sentence.includes('{{'));

/** Runs in the page. */
function findCutOff(labels: string[]) {
  const found = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const scrollsSideways = (element: Element | null) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const [text, element] = [node.textContent!, node.parentElement!];
    if (!/\p{L}/u.test(text) || !element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    if (element.closest('[aria-hidden="true"], [inert], textarea')) continue;
    const isClipped = element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 4;
    if (isClipped && labels.includes(text)) found.add(`clipped: ${text}`);
    if (getComputedStyle(element).textOverflow === 'ellipsis') continue;
    for (const word of text.matchAll(/(?<!\S*[@/]\S*)\p{L}{2,30}(?![\p{L}@])/gu)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const pieces = [...range.getClientRects()];
      if (pieces.some(piece => Math.abs(piece.top - pieces[0].top) > 4)) found.add(`broken: ${word[0]} in ${text}`);
      if (pieces.some(piece => piece.right > innerWidth || piece.left < 0) && !scrollsSideways(element))
        found.add(`off the screen: ${text}`);
    }
  }
  return [...found];
}

/** No German label is clipped, and no word is broken across lines or runs off the screen. */
export async function expectNothingCutOff(page: Page, screen: string) {
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findCutOff, LABELS), { message: screen, timeout: 5_000, intervals: [50, 250] })
    .toEqual([]);
}
