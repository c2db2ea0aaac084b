import type { ReactNode } from 'react';
import { TextField } from '#src/components/form/Field';
import { useT } from '#src/utils/hooks/useT';

interface Props {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

export function YearField(props: Props): ReactNode {
  return <TextField label={useT()('moderationPage.year')} inputMode="numeric" maxLength={4} {...props} />;
}

export function typedYear(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}
