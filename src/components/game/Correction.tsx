import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';

interface Props {
  page?: { items: unknown[]; corrected?: string; missingEdition?: string };
  style: StyleProp<TextStyle>;
}

/** Says that the results are for another spelling than the one typed. */
export function Correction({ page, style }: Props): ReactNode {
  const t = useT();
  if (!page?.corrected || page.items.length === 0) return null;
  return (
    <Text role="status" size="small" tone="muted" style={style}>
      {page.missingEdition
        ? t('game.noneInEdition', { edition: page.missingEdition, text: page.corrected })
        : t('game.showingResultsFor', { text: page.corrected })}
    </Text>
  );
}
