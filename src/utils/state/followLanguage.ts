import type { Unsubscribe } from '@reduxjs/toolkit';
import { api } from '#src/utils/api/api';
import { markLanguage, whenLanguagesMayChange } from '#src/utils/device/language';
import { toastError } from '#src/utils/device/toast';
import { appT, speak } from '#src/utils/text/appLanguage';
import { firstSpoken } from '#src/utils/text/translator';
import { languageChosen, languageOf } from './language';
import { watch, type Store } from './store';

export async function speakLanguageOf(store: Store): Promise<void> {
  await speak(languageOf(store.getState().language));
  markLanguage(appT().language);
}

export function followLanguage(store: Store): Unsubscribe[] {
  async function change(): Promise<void> {
    await speakLanguageOf(store);
    // Some answers hold the server's sentences. This action reads again whatever is on a screen.
    store.dispatch(api.internalActions.onOnline());
  }

  const follow = (): void => void change().catch(() => toastError(appT()('language.notDownloaded')));

  return [
    watch(store, state => languageOf(state.language), follow),
    whenLanguagesMayChange(() => languageOf(store.getState().language) !== appT().language && follow()),
    watch(
      store,
      ({ session: { user } }) => (user?.isLanguageChosen ? firstSpoken([user.language]) : undefined),
      chosen => chosen && store.dispatch(languageChosen(chosen)),
    ),
  ];
}
