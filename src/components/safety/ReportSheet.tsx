import { type ReactNode, useState } from 'react';
import type { Receipt } from '../../utils/rules/moderationViews';
import { Sheet } from '../Sheet';
import { EMPTY_REPORT, ReportFields, type ReportForm, type ReportSubject } from './ReportFields';
import { ReportReceipt } from './ReportReceipt';
import type { Other } from './useBlock';

interface Props {
  subject: ReportSubject;
  other: Other;
  form: ReportForm;
  onChange: (form: ReportForm) => void;
  onClose: () => void;
}

export function ReportSheet({ subject, other, form, onChange, onClose }: Props): ReactNode {
  const [receipt, setReceipt] = useState<Receipt | null>(null);
  function onSent(answer: Receipt): void {
    setReceipt(answer);
    onChange(EMPTY_REPORT);
  }
  return (
    <Sheet title={receipt ? 'Report sent' : `Report this ${subject.kind}`} onClose={onClose}>
      {receipt ? (
        <ReportReceipt receipt={receipt} other={other} onClose={onClose} />
      ) : (
        <ReportFields subject={subject} form={form} onChange={onChange} onSent={onSent} />
      )}
    </Sheet>
  );
}
