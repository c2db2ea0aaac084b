import { useState, type ReactNode } from 'react';
import { Verdict } from '#src/components/member/Verdict';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { RatingSheet, type RatingForm } from './RatingSheet';

/** The member's rating of a deal, or the way to give one. Nothing if there is neither. */
export function RateDeal({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const { myRating, canRate, completed, otherName } = offer;
  const [isOpen, setOpen] = useState(false);
  // Kept here, so that closing the sheet loses no words.
  const [form, setForm] = useState<RatingForm>({ positive: null, text: '' });

  if (myRating) {
    return (
      <Stack gap="xs">
        <Verdict positive={myRating.positive}>{t(myRating.positive ? 'rating.yoursGood' : 'rating.yoursBad')}</Verdict>
        {myRating.isRemoved && <Notice>{t('rating.removed')}</Notice>}
        {myRating.text !== '' && (
          <Text size="small" tone="muted">
            {myRating.text}
          </Text>
        )}
      </Stack>
    );
  }
  // A member has one rating, so only a completed deal asks for it.
  return (
    <>
      {canRate && (
        <Button
          look={completed ? 'primary' : 'quiet'}
          label={t('rating.rate', { name: otherName })}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <RatingSheet offer={offer} form={form} onChange={setForm} onClose={() => setOpen(false)} />}
    </>
  );
}
