import { send } from '#src/utils/api/http';
import { preparePhoto } from '#src/utils/device/photos';
import type { LocalPhoto } from '#src/utils/device/photoTypes';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import type { AppDispatch, RootState } from '#src/utils/state/store';
import { appT } from '#src/utils/text/appLanguage';
import { uploadEnded, uploadProgressed, type DraftPhoto } from './drafts';

const RETRY_DELAYS_MS = [500, 1_000, 2_000];

/** Runs in the store, so an upload goes on when the seller leaves the step. */
export function uploadPhoto(draftId: string, key: string, local: LocalPhoto) {
  return async (dispatch: AppDispatch): Promise<void> => {
    const onProgress = (fraction: number): unknown => dispatch(uploadProgressed({ key, fraction }));

    onProgress(0);
    dispatch(uploadEnded({ draftId, key, ...(await dispatch(upload(local, onProgress))) }));
  };
}

/** Gives neither a photo nor a refusal if trying again later may help. */
export function upload(local: LocalPhoto, onProgress: (fraction: number) => unknown = () => {}) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<Omit<DraftPhoto, 'key'>> => {
    for (let attempt = 0; ; attempt++) {
      // Each time, since the file can go between two tries.
      const prepared = await preparePhoto(local);
      if ('refusal' in prepared) return { refusal: appT()(prepared.refusal) };
      const { data, error } = await send(
        { method: 'POST', path: '/photos', upload: { photo: prepared.part, onProgress } },
        { dispatch, getState },
      );
      if (!error) return { uploaded: data as Photo, local: undefined, hindrance: undefined };
      if (error.status === 413 || error.status === 422) return { refusal: error.message };
      if (attempt === RETRY_DELAYS_MS.length) return { hindrance: error.status === 0 ? undefined : error.message };
      onProgress(0);
      await new Promise(resolve => setTimeout(resolve, RETRY_DELAYS_MS[attempt]));
    }
  };
}
