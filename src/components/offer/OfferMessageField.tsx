import type { ReactNode } from 'react';
import { TextField } from '#src/components/form/Field';
import { useT } from '#src/utils/hooks/useT';

interface Props {
  value: string;
  error?: string;
  onChangeText: (message: string) => void;
}

export function OfferMessageField(props: Props): ReactNode {
  const t = useT();
  return <TextField label={t('offer.message')} multiline {...props} />;
}
