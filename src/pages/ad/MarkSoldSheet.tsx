import { useState, type ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useSellAdMutation } from '#src/utils/api/ads';
import { useLasting } from '#src/utils/hooks/useLasting';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { saleQuestion } from './ownerQuestions';

const TIME_TO_NOTICE_MS = 1_000;

interface Props {
  ad: Ad;
  onSold: () => void;
  onClose: () => void;
}

/** The server refuses an answer about any deal but the present one. The ad is then read again, and the sheet asks anew. */
export function MarkSoldSheet({ ad, onSold, onClose }: Props): ReactNode {
  const t = useT();
  const [sellAd] = useSellAdMutation();
  const { busy, failure, submit } = useSubmit();
  const [chosen, setChosen] = useState<string | null>(null);
  const { title, paragraphs, answers } = saleQuestion(t, ad);
  const seenOfferId = ad.own?.deal?.offerId ?? null;
  // A tap that was meant for the question before must not answer this one.
  const [noticedOfferId, setNoticedOfferId] = useState(seenOfferId);
  const hasJustChanged = noticedOfferId !== seenOfferId;
  if (useLasting(hasJustChanged, TIME_TO_NOTICE_MS)) setNoticedOfferId(seenOfferId);

  const sell = (offerId: string | null): void =>
    submit(async () => {
      setChosen(offerId);
      await sellAd({ id: ad.id, offerId, seenOfferId }).unwrap();
      onSold();
      onClose();
    });

  return (
    <Sheet title={title} onClose={onClose}>
      <FormScroll>
        {paragraphs.map(paragraph => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
        <Notice isError>{failure}</Notice>
      </FormScroll>
      <BottomBar>
        {answers.map(({ label, offerId }, index) => (
          <Button
            key={label}
            look={index === 0 ? 'primary' : 'secondary'}
            label={label}
            disabled={hasJustChanged}
            busy={busy && chosen === offerId}
            onPress={() => sell(offerId)}
          />
        ))}
        <Button look="quiet" label={t('ui.cancel')} onPress={onClose} />
      </BottomBar>
    </Sheet>
  );
}
