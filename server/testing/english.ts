import { translatorFor } from '#src/utils/text/translator';

export const ENGLISH = translatorFor('en');
export const GERMAN = translatorFor('de');
