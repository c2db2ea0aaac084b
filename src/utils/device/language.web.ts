export function deviceLanguages(): readonly string[] {
  return navigator.languages;
}

export const servedLanguage: string = document.documentElement.lang;

export function markLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function whenLanguagesMayChange(listener: () => void): () => void {
  window.addEventListener('languagechange', listener);
  return () => window.removeEventListener('languagechange', listener);
}
