import type { ReactNode } from 'react';
import { Chip, ChipRows } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { type FieldErrors, fieldErrors } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { remarkInput, restrictionInput } from '#src/utils/rules/moderation/moderationInput';
import type { Ruling } from './rulings';
import { useRule } from './useRule';

interface Props {
  ruling: Ruling;
  reason: string;
  onReason: (reason: string) => void;
  onClose: () => void;
}

export function RulingSheet({ ruling, reason, onReason, onClose }: Props): ReactNode {
  const { path, body, title, confirmLabel, consequence, done, restricts, usualReasons } = ruling;
  const rule = useRule();
  const { busy, errors, failure, submit } = useSubmit({ reason });

  async function send(): Promise<FieldErrors | void> {
    const { data, error } = (restricts ? restrictionInput : remarkInput).safeParse({ reason });
    if (error) return fieldErrors(error);
    await rule(path, { ...body, ...data }, done);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <FormScroll>
        <Text>{consequence}</Text>
        <Stack gap="xs">
          <TextField
            multiline
            label={restricts ? 'Reason' : 'Note for the log (optional)'}
            hint={restricts && 'Name nobody who made a report'}
            maxLength={LIMITS.reportNoteLength}
            value={reason}
            error={errors.reason}
            onChangeText={onReason}
          />
          {usualReasons && (
            <ChipRows role="group" aria-label="Usual reasons">
              {Object.entries(usualReasons).map(([name, words]) => (
                <Chip
                  key={name}
                  label={name}
                  isOn={reason.includes(words)}
                  // Added to what was typed, which a tap must not lose.
                  onPress={() =>
                    onReason((reason.includes(words) ? reason.replace(words, '') : `${reason} ${words}`).trim())
                  }
                />
              ))}
            </ChipRows>
          )}
        </Stack>
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button look={restricts ? 'danger' : 'primary'} label={confirmLabel} busy={busy} onPress={() => submit(send)} />
      </BottomBar>
    </Sheet>
  );
}
