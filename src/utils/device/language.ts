import { AppState } from 'react-native';
import { getLocales } from 'react-native-localize';

/** The user's languages, the most wanted first. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map(locale => locale.languageTag);
}

/** The language in which the server wrote the page. A phone has no page. */
export const servedLanguage: string = '';

export const markLanguage: (language: string) => void = () => {};

/** The settings are another app, so a change shows on coming back from there. */
export function whenLanguagesMayChange(listener: () => void): () => void {
  const returns = AppState.addEventListener('change', state => state === 'active' && listener());
  return () => returns.remove();
}
