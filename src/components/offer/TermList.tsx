import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import type { Term } from '#src/utils/rules/offer/offerWording';

/** An offer's terms, of which the last is the total. */
export function TermList({ terms }: { terms: Term[] }): ReactNode {
  return (
    <Stack gap="xs">
      {terms.map(({ label, value }, index) => {
        const isTotal = index === terms.length - 1;
        return (
          <Row key={label} gap="l" style={styles.term}>
            <Text size={isTotal ? 'body' : 'small'} strong={isTotal} tone={isTotal ? 'text' : 'muted'}>
              {label}
            </Text>
            <Text size={isTotal ? 'body' : 'small'} strong={isTotal} style={styles.value}>
              {value}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  term: { alignItems: 'flex-start' },
  value: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
