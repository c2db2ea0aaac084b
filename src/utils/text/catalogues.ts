// A phone and the server hold every language whole. The browser's twin downloads parts.
import * as CATALOGUES from './languages';

export type Language = keyof typeof CATALOGUES;

export const BUNDLED: Record<string, object> = CATALOGUES;

/** Each in its own language. */
export const LANGUAGE_NAMES = Object.fromEntries(
  Object.entries(CATALOGUES).map(([language, catalogue]) => [language, catalogue.language.name]),
) as Record<Language, string>;

/** The groups of sentences that a part adds to what is bundled. */
export const downloadPart: (language: Language, part: string) => Promise<object> = async () => ({});
