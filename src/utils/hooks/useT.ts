import { useSyncExternalStore } from 'react';
import { appT, onLanguageChange } from '#src/utils/text/appLanguage';
import type { Translator } from '#src/utils/text/translator';

/** Words things in the app's language, and redraws its component when that changes. */
export function useT(): Translator {
  return useSyncExternalStore(onLanguageChange, appT);
}
