import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Row } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';

/** Good or bad, by shape and colour, beside words that say the same. */
export function Verdict({ positive, children }: { positive: boolean; children: string }): ReactNode {
  return (
    <Row>
      <Icon name={positive ? 'thumbs-up' : 'thumbs-down'} size={18} tone={positive ? 'accent' : 'danger'} />
      <Text size="small" strong style={styles.words}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
