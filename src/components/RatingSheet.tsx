import type { ReactNode } from 'react';
import { useRateDealMutation } from '../utils/api/members';
import { toast } from '../utils/device/toast';
import { type FieldErrors, fieldErrors } from '../utils/rules/fields';
import { LIMITS } from '../utils/rules/limits';
import { ratingInput } from '../utils/rules/ratingInput';
import type { Offer } from '../utils/rules/views';
import { useSubmit } from '../utils/state/useSubmit';
import { Button } from './Button';
import { ChooseOne } from './Chips';
import { TextField } from './Field';
import { BottomBar, FormScroll } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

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
