import type { ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useSendReportMutation } from '#src/utils/api/safety';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { type FieldErrors, fieldErrors } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { reportInput } from '#src/utils/rules/moderation/moderationInput';
import {
  REPORT_REASON_IDS,
  REPORT_REASONS,
  type ReportKind,
  type ReportReason,
} from '#src/utils/rules/moderation/moderationTerms';
import type { Receipt } from '#src/utils/rules/moderation/moderationViews';
import { useUser } from '#src/utils/state/store';

export interface ReportSubject {
  kind: ReportKind;
  id: string;
}

export type ReportForm = { reason: ReportReason | null; note: string; email: string };
export const EMPTY_REPORT: ReportForm = { reason: null, note: '', email: '' };

interface Props {
  subject: ReportSubject;
  form: ReportForm;
  onChange: (form: ReportForm) => void;
  onSent: (receipt: Receipt) => void;
}

export function ReportFields({ subject: { kind, id }, form, onChange, onSent }: Props): ReactNode {
  const [sendReport] = useSendReportMutation();
  const { busy, errors, failure, submit } = useSubmit(form);
  const needsEmail = !useUser();

  async function send(): Promise<FieldErrors | void> {
    const body = { ...form, [`${kind}Id`]: id, email: needsEmail ? form.email : undefined };
    const checked = reportInput.safeParse(body);
    if (checked.error) return fieldErrors(checked.error);
    onSent(await sendReport(body).unwrap());
  }

  return (
    <>
      <FormScroll>
        <ChooseOne
          label="What is wrong?"
          options={REPORT_REASON_IDS.filter(reason => reason !== 'wrong_game' || kind === 'ad')}
          nameOf={reason => REPORT_REASONS[reason]}
          value={form.reason}
          error={errors.reason}
          onChange={reason => onChange({ ...form, reason })}
        />
        <TextField
          multiline
          label="What should we know? (optional)"
          maxLength={LIMITS.reportNoteLength}
          value={form.note}
          error={errors.note}
          onChangeText={note => onChange({ ...form, note })}
        />
        {needsEmail && (
          <TextField
            label="Your e-mail address"
            hint="For the receipt and the decision"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            value={form.email}
            error={errors.email}
            onChangeText={email => onChange({ ...form, email })}
          />
        )}
        <Text size="small" tone="muted">
          {kind === 'conversation' ? 'A moderator will read this conversation.' : 'A moderator will look at it.'} The
          member is not told who reported them.
        </Text>
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button label="Send report" busy={busy} onPress={() => submit(send)} />
      </BottomBar>
    </>
  );
}
