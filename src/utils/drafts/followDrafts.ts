import type { Unsubscribe } from '@reduxjs/toolkit';
import { api } from '#src/utils/api/api';
import { send } from '#src/utils/api/http';
import { toast, toastError } from '#src/utils/device/toast';
import type { Publication } from '#src/utils/rules/ad/adViews';
import { MINUTE } from '#src/utils/rules/core/time';
import { watch, type RootState, type Store } from '#src/utils/state/store';
import { appT } from '#src/utils/text/appLanguage';
import type { Translator } from '#src/utils/text/translator';
import { draftFoundPublished, droppedFoundUnpublished, type DraftsState, type Dropped } from './drafts';

const ASK_EVERY_MS = 3_000;
/** The server gives a request no longer, so a publish that has not arrived by then never will. */
const IN_FLIGHT_MS = 2 * MINUTE;

/** Finishes what a lost connection left open: waiting photos, and whether a discarded draft went live. */
export function followDrafts(store: Store): Unsubscribe[] {
  const { dispatch, getState } = store;
  const onlineMember = ({ session, connection }: RootState): string | undefined =>
    connection.offline ? undefined : session.user?.id;

  async function resumeUploads(): Promise<void> {
    const waiting = Object.values(getState().drafts.byId)
      .filter(draft => draft.ownerId === onlineMember(getState()))
      .flatMap(({ id, form }) =>
        form.photos.flatMap(({ key, local, uploaded, refusal }) =>
          local && !uploaded && !refusal ? { id, key, local } : [],
        ),
      );
    if (waiting.length === 0) return;
    const { uploadPhoto } = await import('./uploadPhoto');
    for (const { id, key, local } of waiting)
      if (!(key in getState().drafts.uploads)) await dispatch(uploadPhoto(id, key, local));
  }

  async function askAboutDropped(): Promise<void> {
    for (const [id, { ownerId, at, adId }] of Object.entries(getState().drafts.dropped)) {
      if (adId !== undefined || ownerId !== onlineMember(getState())) continue;
      const isOver = Date.now() > at + IN_FLIGHT_MS;
      const { data } = await send({ path: '/me/ads/published', query: { key: id } }, store);
      const found = (data as Publication | undefined)?.adId;
      if (found) dispatch(draftFoundPublished({ id, adId: found }));
      else if (data && isOver) dispatch(droppedFoundUnpublished(id));
    }
  }

  function tell(all: DraftsState['dropped'], before: DraftsState['dropped']): void {
    for (const [id, dropped] of Object.entries(all)) {
      if (dropped === before[id]) continue;
      (dropped.adId ? toastError : toast)(droppedText(appT(), dropped));
      if (dropped.adId) dispatch(api.util.invalidateTags(['MyAds', 'Search']));
    }
  }

  // A download that fails is tried again with the next connection.
  const resume = (): void => void resumeUploads().catch(() => {});
  resume();
  const timer = setInterval(askAboutDropped, ASK_EVERY_MS);
  return [
    () => clearInterval(timer),
    watch(store, onlineMember, resume),
    watch(store, state => state.drafts.dropped, tell),
  ];
}

export function droppedText(t: Translator, { title, adId }: Dropped): string {
  return t(adId === undefined ? 'ad.dropped.unknown' : adId ? 'ad.dropped.live' : 'ad.dropped.unpublished', { title });
}
