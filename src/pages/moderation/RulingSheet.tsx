import { useState, type ReactNode } from 'react';
import { Chip, ChipRows, toggled } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { fieldErrors, type FieldErrors } from '#src/utils/rules/core/fields';
import { remarkInput, restrictionInput } from '#src/utils/rules/moderation/moderationInput';
import type { Ground } from '#src/utils/rules/moderation/moderationTerms';
import type { Ruling } from './rulings';
import { useRule } from './useRule';

interface Props {
  ruling: Ruling;
  reason: string;
  onReason: (reason: string) => void;
  onClose: () => void;
}

export function RulingSheet(props: Props): ReactNode {
  return (
    <Sheet title={props.ruling.title} onClose={props.onClose}>
      <RulingForm {...props} />
    </Sheet>
  );
}

export function RulingForm({ ruling, reason, onReason, onClose }: Props): ReactNode {
  const t = useT();
  const { path, body, confirmLabel, consequence, done, restricts, usualGrounds } = ruling;
  const [grounds, setGrounds] = useState<Ground[]>([]);
  const rule = useRule();
  const { busy, errors, failure, submit } = useSubmit({ reason: [reason, ...grounds].join() });

  async function send(): Promise<FieldErrors | void> {
    const { data, error } = (restricts ? restrictionInput : remarkInput).safeParse({ reason, grounds });
    if (error) return fieldErrors(t, error);
    await rule(path, { ...body, ...data }, done);
    onClose();
  }

  return (
    <>
      <FormScroll>
        <Text>{consequence}</Text>
        <Stack gap="xs">
          <TextField
            multiline
            label={restricts ? t('moderationPage.reason') : t('moderationPage.remark')}
            hint={restricts && t('moderationPage.reasonHint')}

            value={reason}
            error={errors.reason}
            onChangeText={onReason}
          />
          {usualGrounds && (
            <ChipRows role="group" aria-label={t('moderationPage.usualReasons')}>
              {usualGrounds.map(ground => (
                <Chip
                  key={ground}
                  label={t(`moderationPage.groundName.${ground}`)}
                  isOn={grounds.includes(ground)}
                  onPress={() => setGrounds(toggled(grounds, ground))}
                />
              ))}
            </ChipRows>
          )}
          <Notice icon="globe">
            {grounds.length > 0
              ? t('moderationPage.groundsSent', { words: grounds.map(ground => t(`ground.${ground}`)).join(' ') })
              : null}
          </Notice>
        </Stack>
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button look={restricts ? 'danger' : 'primary'} label={confirmLabel} busy={busy} onPress={() => submit(send)} />
      </BottomBar>
    </>
  );
}
