import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { AdContent } from '#src/components/adContent/AdContent';
import type { FormProps } from '#src/components/adForm/formProps';
import { useGameQuery } from '#src/utils/api/catalogue';
import { adBody } from '#src/utils/drafts/adForm';
import { adInput } from '#src/utils/rules/ad/adInput';
import { toEuros } from '#src/utils/rules/core/money';
import { cleanText } from '#src/utils/rules/core/text';
import { decidingRating } from '#src/utils/rules/game/ageRatings';
import { useUser } from '#src/utils/state/store';

const NO_DETAILS = {
  screenshotUrls: [],
  videoUrls: [],
  description: '',
  articleUrl: null,
  ageRatings: [],
  fromIgdb: false,
  barredReason: null,
};

export function PreviewStep({ form }: FormProps): ReactNode {
  const { currentData: game } = useGameQuery(form.game?.id ?? skipToken);
  const sellerName = useUser()?.displayName ?? '';
  const [createdAt] = useState(() => new Date().toISOString());
  // Whatever is wrong with these two, the rest can be shown.
  const { data: ad } = adInput.safeParse(adBody({ ...form, photos: [], description: '' }));
  if (!ad || !form.game) return null;

  return (
    <AdContent
      ad={{
        ...ad,
        game: game ?? { ...NO_DETAILS, ...form.game },
        description: cleanText(form.description),
        region: form.region,
        hasManual: form.hasManual,
        ageRating: decidingRating(game?.ageRatings ?? []) ?? form.ageRating,
        price: toEuros(ad.price),
        minOffer: toEuros(ad.minOffer),
        topUpAmount: toEuros(ad.topUpAmount),
        deliveryCost: toEuros(ad.deliveryCost),
        exchangeGame: ad.exchangeGameId ? form.exchangeGame : null,
        exchangePlatformId: ad.exchangePlatformId ?? null,
        town: form.place?.town ?? '',
        gallery: form.photos.flatMap(photo => photo.uploaded ?? []),
        sellerName,
        createdAt,
      }}
    />
  );
}
