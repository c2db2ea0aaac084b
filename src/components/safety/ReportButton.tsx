import { useState, type ReactNode } from 'react';
import { HeaderButton, IconButton } from '#src/components/ui/Button';
import { useT } from '#src/utils/hooks/useT';
import { EMPTY_REPORT, type ReportSubject } from './ReportFields';
import { ReportSheet } from './ReportSheet';
import type { Other } from './useBlock';

/** Give it the subject's id as its key. Without `other`, it offers no block afterwards. */
export function ReportButton({ subject, other }: { subject: ReportSubject; other?: Other }): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  // Kept here, so that closing the sheet loses no words.
  const [form, setForm] = useState(EMPTY_REPORT);
  return (
    <>
      {subject.kind === 'rating' ? (
        <IconButton icon="flag" tone="muted" label={t('safety.reportThis.rating')} onPress={() => setOpen(true)} />
      ) : (
        <HeaderButton label={t('safety.report')} onPress={() => setOpen(true)} />
      )}
      {isOpen && (
        <ReportSheet subject={subject} other={other} form={form} onChange={setForm} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
