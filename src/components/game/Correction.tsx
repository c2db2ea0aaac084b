import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '#src/components/ui/Text';

interface Props {
  page?: { items: unknown[]; corrected?: string };
  style: StyleProp<TextStyle>;
}

/** Says that the results are for another spelling than the one typed. */
export function Correction({ page, style }: Props): ReactNode {
  if (!page?.corrected || page.items.length === 0) return null;
  return (
    <Text role="status" size="small" tone="muted" style={style}>
      Showing results for <Text size="small" strong>{`“${page.corrected}”`}</Text>
    </Text>
  );
}
