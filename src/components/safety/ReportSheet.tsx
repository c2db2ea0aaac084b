import { useState, type ReactNode } from 'react';
import { Sheet } from '#src/components/ui/Sheet';
import { useT } from '#src/utils/hooks/useT';
import type { Receipt } from '#src/utils/rules/moderation/moderationViews';
import { EMPTY_REPORT, ReportFields, type ReportForm, type ReportSubject } from './ReportFields';
import { ReportReceipt } from './ReportReceipt';
import type { Other } from './useBlock';

interface Props {
  subject: ReportSubject;
  other?: Other;
  form: ReportForm;
  onChange: (form: ReportForm) => void;
  onClose: () => void;
}

export function ReportSheet({ subject, other, form, onChange, onClose }: Props): ReactNode {
  const t = useT();
  const [receipt, setReceipt] = useState<Receipt | null>(null);
  function onSent(answer: Receipt): void {
    setReceipt(answer);
    onChange(EMPTY_REPORT);
  }
  return (
    <Sheet title={receipt ? t('safety.sent') : t(`safety.reportThis.${subject.kind}`)} onClose={onClose}>
      {receipt ? (
        <ReportReceipt receipt={receipt} other={other} onClose={onClose} />
      ) : (
        <ReportFields subject={subject} form={form} onChange={onChange} onSent={onSent} />
      )}
    </Sheet>
  );
}
