import pLimit from 'p-limit';
import { useState, type ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { apiError } from '#src/utils/api/http';
import { marketApi } from '#src/utils/api/market';
import { toast, toastError } from '#src/utils/device/toast';
import type { AdForm, Draft } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import { gradeOf } from '#src/utils/rules/ad/copyFacts';
import { usualPrice } from '#src/utils/rules/ad/priceGuide';
import { useAppDispatch } from '#src/utils/state/store';
import { moneyText } from '#src/utils/text/translator';
import type { Shelf } from './useShelf';

const GUIDES_AT_ONCE = 4;

const lacksPrice = ({ game, platformId, price, priceMode }: AdForm): boolean =>
  Boolean(game && platformId) && priceMode !== 'swap' && price.trim() === '';

/** Gives every row without a price the usual one for its game, platform and grade. */
export function FillPrices({ shelf }: { shelf: Shelf }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [isBusy, setBusy] = useState(false);
  const empty = shelf.rows.filter(row => lacksPrice(row.form));
  if (empty.length === 0 || shelf.rows.length < 2) return null;

  async function fill(): Promise<void> {
    setBusy(true);
    const inTurn = pLimit(GUIDES_AT_ONCE);
    const guideOf = ({ form: { game, platformId } }: Draft) =>
      inTurn(() =>
        dispatch(
          marketApi.endpoints.market.initiate(
            { gameId: game?.id ?? '', platformId, withoutOwn: true },
            { subscribe: false },
          ),
        ),
      );
    const answers = await Promise.all(empty.map(guideOf));
    setBusy(false);
    const latest = dispatch((_dispatch, getState) => getState().drafts.byId);
    const prices = empty.flatMap(({ id, form: asked }, index) => {
      const [form, guide] = [latest[id]?.form, answers[index].data];
      const usual =
        form && lacksPrice(form) && form.platformId === asked.platformId && guide
          ? usualPrice(guide.grades[gradeOf(form.condition)])
          : null;
      return usual === null ? [] : [[id, { price: moneyText(t, usual) }]];
    });
    const failure = answers.find(answer => answer.error)?.error;
    if (failure) toastError(apiError(failure).message);
    if (prices.length > 0)
      shelf.changeSeveral(
        Object.fromEntries(prices),
        t('sellSeveralPage.pricesFilled', { filled: prices.length, empty: empty.length }),
      );
    else if (!failure) toast(t('sellSeveralPage.noUsualPrices'));
  }

  return <Button look="secondary" icon="tag" label={t('sellSeveralPage.fillPrices')} busy={isBusy} onPress={fill} />;
}
