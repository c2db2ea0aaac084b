import type { ReactNode } from 'react';
import { TextField } from '#src/components/form/Field';
import { LIMITS } from '#src/utils/rules/core/limits';

interface Props {
  value: string;
  error?: string;
  onChangeText: (message: string) => void;
}

export function OfferMessageField(props: Props): ReactNode {
  return <TextField label="Message (optional)" multiline maxLength={LIMITS.messageLength} {...props} />;
}
