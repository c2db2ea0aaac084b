import type { ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { EmailField } from '#src/components/form/MailFields';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useSendReportMutation } from '#src/utils/api/safety';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { fieldErrors, type FieldErrors } from '#src/utils/rules/core/fields';
import { reportInput } from '#src/utils/rules/moderation/moderationInput';
import { REPORT_REASON_IDS, type ReportKind, type ReportReason } from '#src/utils/rules/moderation/moderationTerms';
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
  const t = useT();
  const [sendReport] = useSendReportMutation();
  const { busy, errors, failure, submit } = useSubmit(form);
  const needsEmail = !useUser();

  async function send(): Promise<FieldErrors | void> {
    const body = { ...form, [`${kind}Id`]: id, email: needsEmail ? form.email : undefined };
    const checked = reportInput.safeParse(body);
    if (checked.error) return fieldErrors(t, checked.error);
    onSent(await sendReport(body).unwrap());
  }

  return (
    <>
      <FormScroll>
        <ChooseOne
          label={t('safety.whatIsWrong')}
          options={REPORT_REASON_IDS.filter(reason => reason !== 'wrong_game' || kind === 'ad')}
          nameOf={reason => t(`reportReason.${reason}`)}
          value={form.reason}
          error={errors.reason}
          onChange={reason => onChange({ ...form, reason })}
        />
        <TextField
          multiline
          label={t('safety.note')}

          value={form.note}
          error={errors.note}
          onChangeText={note => onChange({ ...form, note })}
        />
        {needsEmail && (
          <EmailField
            label={t('safety.email')}
            hint={t('safety.emailHint')}
            value={form.email}
            error={errors.email}
            onChangeText={email => onChange({ ...form, email })}
          />
        )}
        <Text size="small" tone="muted">
          {t(kind === 'conversation' ? 'safety.moderatorReads' : 'safety.moderatorLooks')}
        </Text>
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button label={t('safety.send')} busy={busy} onPress={() => submit(send)} />
      </BottomBar>
    </>
  );
}
