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
import { type FieldErrors, fieldErrors } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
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
  const { otherName, completed, calledOff } = offer;
  const [rateDeal] = useRateDealMutation();
  const { busy, errors, failure, submit } = useSubmit(form);

  async function publish(): Promise<FieldErrors | void> {
    const { data: body, error } = ratingInput.safeParse(form);
    if (!body) return fieldErrors(error);
    await rateDeal({ offerId: offer.id, body }).unwrap();
    toast('Rating published');
    onClose();
  }

  return (
    <Sheet title={`Rate ${otherName}`} onClose={onClose}>
      <FormScroll>
        {!completed && !calledOff && (
          <Notice icon="clock">You can rate this deal only once. If you have not had the handover yet, wait.</Notice>
        )}
        <ChooseOne
          label="How did it go?"
          options={[true, false]}
          nameOf={positive => (positive ? 'Good' : 'Bad')}
          value={form.positive}
          error={errors.positive}
          onChange={positive => onChange({ ...form, positive })}
        />
        <TextField
          multiline
          label="What should others know? (optional)"
          hint={`${form.text.length} of ${LIMITS.ratingLength} characters`}
          maxLength={LIMITS.ratingLength}
          value={form.text}
          error={errors.text}
          onChangeText={text => onChange({ ...form, text })}
        />
        <Text size="small" tone="muted">
          Your rating is public and final. It shows with your name on their page, in place of any that you gave them
          before.
        </Text>
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button label="Publish rating" busy={busy} onPress={() => submit(publish)} />
      </BottomBar>
    </Sheet>
  );
}
