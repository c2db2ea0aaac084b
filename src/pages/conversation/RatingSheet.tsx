import type { ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useRateDealMutation } from '#src/utils/api/members';
import { toast } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { fieldErrors, type FieldErrors } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { lengthOf } from '#src/utils/rules/core/text';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { ratingInput } from '#src/utils/rules/offer/ratingInput';

export type RatingForm = { positive: boolean | null; text: string };

interface Props {
  offer: Offer;
  form: RatingForm;
  onChange: (form: RatingForm) => void;
  onClose: () => void;
}

export function RatingSheet({ offer, form, onChange, onClose }: Props): ReactNode {
  const t = useT();
  const { otherName } = offer;
  const [rateDeal] = useRateDealMutation();
  const { busy, errors, failure, submit } = useSubmit(form);

  async function publish(): Promise<FieldErrors | void> {
    const { data: body, error } = ratingInput.safeParse(form);
    if (!body) return fieldErrors(t, error);
    await rateDeal({ offerId: offer.id, body }).unwrap();
    toast(t('rating.published'));
    onClose();
  }

  return (
    <Sheet title={t('rating.rate', { name: otherName })} onClose={onClose}>
      <FormScroll>
        <ChooseOne
          label={t('rating.question')}
          options={[true, false]}
          nameOf={positive => (positive ? t('rating.good') : t('rating.bad'))}
          value={form.positive}
          error={errors.positive}
          onChange={positive => onChange({ ...form, positive })}
        />
        <TextField
          multiline
          label={t('rating.words')}
          hint={t('ui.characters', { length: lengthOf(form.text), max: LIMITS.ratingLength })}

          value={form.text}
          error={errors.text}
          onChangeText={text => onChange({ ...form, text })}
        />
        <Text size="small" tone="muted">
          {t('rating.effect')}
        </Text>
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button label={t('rating.publish')} busy={busy} onPress={() => submit(publish)} />
      </BottomBar>
    </Sheet>
  );
}
