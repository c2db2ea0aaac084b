import { getLocales } from 'react-native-localize';

/** The user's languages, the most wanted first. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map(locale => locale.languageTag);
}

/** The language in which the server wrote the page. A phone has no page. */
export const servedLanguage: string = '';

export const markLanguage: (language: string) => void = () => {};
