import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { adBody, changesItem, formOfAd } from '#src/utils/drafts/adForm';
import { differences } from '#src/utils/drafts/draftMerge';
import { draftAmended, draftFoundPublished, draftPublished, type Draft } from '#src/utils/drafts/drafts';
import { offersAtStake } from '#src/utils/rules/ad/adStates';
import type { Ad, Publication } from '#src/utils/rules/ad/adViews';
import { useAppDispatch } from '#src/utils/state/store';
import { appT } from '#src/utils/text/appLanguage';
import { api, TAGS } from './api';
import { withCurrentGames } from './currentGames';
import { send, type ApiError } from './http';

interface Save {
  draft: Draft;
  /** The seller has agreed to decline the offers that a change of game, platform or condition ends. */
  declinesOffers: boolean;
}

type Outcome = { outcome: 'saved' | 'alreadyPublished' } | { outcome: 'wouldDecline'; offers: number };
type Result = { data: Outcome; error?: undefined } | { error: ApiError; data?: undefined };
type Store = Parameters<typeof send>[1];

const SAVED: Result = { data: { outcome: 'saved' } };
const stale = (): Result => ({ error: { status: 409, message: appT()('invalid.adChangedSince'), fields: {} } });

async function put({ form }: Draft, adId: string, updatedAt: string, store: Store): Promise<Result> {
  const { error } = await send({ method: 'PUT', path: `/ads/${adId}`, body: { ...adBody(form), updatedAt } }, store);
  return error ? { error } : SAVED;
}

/** Saves over the ad as it is now, if that undoes nobody's change and declines no offer unasked. */
async function putOver(ad: Ad, { draft: asSaved, declinesOffers }: Save, store: Store): Promise<Result> {
  const draft = await withCurrentGames(asSaved, ad, store);
  if (differences(draft, ad).theirs.length > 0) return stale();
  const offers = !ad.reserved && changesItem(draft.form, formOfAd(ad)) ? offersAtStake(ad.own) : 0;
  if (offers > 0 && !declinesOffers) return { data: { outcome: 'wouldDecline', offers } };
  return put(draft, ad.id, ad.updatedAt, store);
}

async function edit(adId: string, save: Save, store: Store): Promise<Result> {
  const { base, form } = save.draft;
  if (base?.version && !changesItem(form, base.form)) {
    const result = await put(save.draft, adId, base.version, store);
    // The newer version may be this draft's own, from a save whose answer was lost.
    if (!result.error?.fields.updatedAt) return result;
  }
  const { data, error } = await send({ path: `/ads/${adId}` }, store);
  return error ? { error } : putOver(data as Ad, save, store);
}

async function publish(save: Save, store: Store): Promise<Result> {
  const { id, form } = save.draft;
  const answer = await send(
    { method: 'POST', path: '/ads', body: adBody(form), headers: { 'Idempotency-Key': id } },
    store,
  );
  if (answer.error) return answer;
  if (answer.meta.status === 201) return SAVED;

  // An earlier try got through after all. Changes since then follow it, if the ad is still as that try left it.
  const ad = answer.data as Ad;
  const result = ad.status === 'active' && ad.updatedAt === ad.createdAt ? await putOver(ad, save, store) : stale();
  if (result === SAVED || result.error?.status === 0) return result;
  // This try made nothing, so it must not pass for the form that the ad started from.
  store.dispatch(draftAmended({ id, sent: save.draft.sent }));
  store.dispatch(draftFoundPublished({ id, adId: ad.id }));
  return { data: { outcome: 'alreadyPublished' } };
}

export async function saveDraft(save: Save, store: Store): Promise<Result> {
  const { id, adId, form, sent } = save.draft;
  // Noted first, since the app may be closed before the answer.
  store.dispatch(draftAmended({ id, sent: [...sent, form] }));
  const result = await (adId ? edit(adId, save, store) : publish(save, store));
  const mayHaveArrived = result.error && (result.error.status === 0 || result.error.status >= 500);
  if (result === SAVED) store.dispatch(draftPublished(save.draft));
  else if (!mayHaveArrived) store.dispatch(draftAmended({ id, sent }));
  return result;
}

export async function findPublished(id: string, store: Store): Promise<void> {
  const { data } = await send({ path: '/me/ads/published', query: { key: id } }, store);
  const adId = (data as Publication | undefined)?.adId;
  if (adId) store.dispatch(draftFoundPublished({ id, adId }));
}

const saveAdApi = api.injectEndpoints({
  endpoints: build => ({
    saveAd: build.mutation<Outcome, Save>({
      queryFn: (save, store) => saveDraft(save, store),
      invalidatesTags: (_result, error) => (error?.status === 0 ? [] : TAGS),
    }),
  }),
});

export const { useSaveAdMutation } = saveAdApi;

/** Each time the screen shows, asks whether these drafts have become ads without this device hearing of it. */
export function useFindPublished(drafts: Draft[]): void {
  const dispatch = useAppDispatch();
  const ids = JSON.stringify(drafts.flatMap(({ id, adId }) => (adId ? [] : id)));
  useFocusEffect(
    useCallback(() => {
      for (const id of JSON.parse(ids))
        void dispatch((_dispatch, getState) => findPublished(id, { dispatch, getState }));
    }, [ids, dispatch]),
  );
}
