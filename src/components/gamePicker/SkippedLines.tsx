import type { ReactNode } from 'react';
import { Notice } from '#src/components/ui/Notice';
import { useT } from '#src/utils/hooks/useT';
import { pastedLineText } from '#src/utils/format/pastedLine';

export function SkippedLines({ lines }: { lines: string[] }): ReactNode {
  const t = useT();
  return (
    <Notice>
      {lines.length > 0
        ? [t('picker.skipped', { count: lines.length }), ...lines.map(pastedLineText)].join('\n')
        : null}
    </Notice>
  );
}
