import { SITE } from '#src/utils/rules/core/site';
import type { Translator } from '#src/utils/text/translator';
import type { Markup } from '#server/features/pages/markup';

/** What a page says before the app runs: to chat apps, to search engines and to a slow phone. */
export interface Preview {
  title: string;
  description: string;
  isIndexed: boolean;
  /** The page's one true path. */
  path?: string;
  /** A path of ours or a whole address. */
  picture?: string | null;
  structuredData?: object;
  firstView?: Markup;
  /** The API paths that the app will ask for first. */
  requests?: string[];
}

export const DEFAULT_PICTURE = '/share.png';

/** Says nothing of a private page, nor of one that is missing. */
export function unlisted(t: Translator): Preview {
  return { title: SITE.name, description: t('site.purpose'), isIndexed: false };
}

export function absolute(publicUrl: string, url: string): string {
  return url.startsWith('/') ? publicUrl + url : url;
}
