export const ENGLISH = translatorFor('en');
export const GERMAN = translatorFor('de');
