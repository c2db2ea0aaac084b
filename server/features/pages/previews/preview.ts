import type { Context } from '#server/context';
import type { Markup } from '#server/features/pages/markup';
import type { Settings } from '#server/settings';

/** What a page says before the app runs: to chat apps, to search engines and to a slow phone. */
export interface Preview {
  title: string;
  description: string;
  isIndexed: boolean;
  /** The page's one true path. */
  path?: string;
  /** A path of ours. */
  picture?: string | null;
  structuredData?: object;
  firstView?: Markup;
  /** The API paths that the app will ask for first. */
  requests?: string[];
}

export const DEFAULT_PICTURE = '/share.png';

/** Says nothing of a private page, nor of one that is missing. */
export function unlisted({ t, settings }: Context): Preview {
  return { title: settings.siteName, description: t('site.purpose'), isIndexed: false };
}

/** Undefined while the operator has not said what the marketplace's address is. */
export function absolute({ publicUrl }: Settings, path: string): string | undefined {
  return publicUrl ? publicUrl + path : undefined;
}
