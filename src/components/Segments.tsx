import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../utils/theme/tokens';
import { column, themed } from '../utils/theme/useTheme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Tab extends string> {
  labels: Record<Tab, string>;
  value: Tab;
  onChange: (tab: Tab) => void;
  width?: 'page' | 'form';
}

export function Segments<Tab extends string>({ labels, value, onChange, width = 'page' }: Props<Tab>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[column(width), styles.frame]}>
      <Row role="tablist" style={styles.track}>
        {(Object.keys(labels) as Tab[]).map(tab => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === value}
            onPress={() => onChange(tab)}
            style={[styles.segment, tab === value && styles.selected]}
          >
            <Text strong tone={tab === value ? 'accent' : 'muted'}>
              {labels[tab]}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themed(colors => ({
  frame: { paddingHorizontal: SPACE.l },
  track: { borderBottomWidth: 1, borderColor: colors.fill },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    maxWidth: 200,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
