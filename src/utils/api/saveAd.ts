import type { Ad } from '../rules/views';
import { api, TAGS } from './api';

const saveAdApi = api.injectEndpoints({
  endpoints: build => ({
    saveAd: build.mutation<unknown, { draftId: string; adId: string | null; body: object }>({
      async queryFn({ draftId, adId, body }, _store, _options, send) {
        if (adId) return send({ method: 'PUT', path: `/ads/${adId}`, body });
        const published = await send({ method: 'POST', path: '/ads', body, headers: { 'Idempotency-Key': draftId } });
        // 200 means that an earlier try got through after all, and the draft may have changed since.
        return published.meta?.status === 200
          ? send({ method: 'PUT', path: `/ads/${(published.data as Ad).id}`, body })
          : published;
      },
      invalidatesTags: (_result, error) => (error ? [] : TAGS),
    }),
  }),
});

export const { useSaveAdMutation } = saveAdApi;
