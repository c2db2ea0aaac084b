// A legal page as the server has parsed it. It holds text and addresses, never markup.
import * as z from 'zod';
import { PAGE_PATHS } from './pagePaths';

/** By screen. A page's id names its route and its Markdown file. */
export const LEGAL_PAGES = { Terms: 'terms', Privacy: 'privacy', Imprint: 'imprint' } as const;
export type LegalScreen = keyof typeof LEGAL_PAGES;
export type LegalPageId = (typeof LEGAL_PAGES)[LegalScreen];
export const LEGAL_SCREENS = Object.keys(LEGAL_PAGES) as LegalScreen[];
export const LEGAL_PAGE_IDS = Object.values(LEGAL_PAGES);

/** The screen that a link in a page opens inside the app, if any. */
export function linkedScreen(url: string): LegalScreen | 'Account' | undefined {
  return [...LEGAL_SCREENS, 'Account' as const].find(screen => PAGE_PATHS[screen] === url);
}

const spanView = z.object({
  text: z.string(),
  marks: z.array(z.enum(['strong', 'em', 's', 'code'])),
  /** A web, mail or phone address, a path on this server, or `#` and a heading's anchor. */
  url: z.string().nullable(),
});
export type Span = z.output<typeof spanView>;
const spans = z.array(spanView);

const contentView = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('heading'), level: z.int(), anchor: z.string(), spans }),
  z.object({ kind: z.literal('paragraph'), spans }),
  z.object({ kind: z.literal('table'), rows: z.array(z.array(spans)) }),
  z.object({ kind: z.literal('rule') }),
]);
export type Content = z.output<typeof contentView>;

const blockView = z.object({
  /** For each list or quotation that it lies in, from the outermost: a bullet or number, `>`, or '' inside an item. */
  margins: z.array(z.string()),
  content: contentView,
});
export type Block = z.output<typeof blockView>;
export const QUOTE_MARGIN = '>';

export const legalPageView = z.object({ version: z.string(), blocks: z.array(blockView) });
export type LegalPage = z.output<typeof legalPageView>;
