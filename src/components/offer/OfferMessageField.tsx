import type { ReactNode } from 'react';
import { LIMITS } from '../../utils/rules/limits';
import { TextField } from '../Field';

interface Props {
  value: string;
  error?: string;
  onChangeText: (message: string) => void;
}

export function OfferMessageField(props: Props): ReactNode {
  return <TextField label="Message (optional)" multiline maxLength={LIMITS.messageLength} {...props} />;
}
