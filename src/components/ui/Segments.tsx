import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '#src/utils/hooks/useT';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { column, themed } from '#src/utils/theme/useTheme';
import { Count } from './Count';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Tab extends string> {
  tabs: readonly Tab[];
  nameOf: (tab: Tab) => string;
  /** How many things wait in each. */
  counts?: Record<Tab, number>;
  value: Tab;
  onChange: (tab: Tab) => void;
  width?: 'page' | 'form';
}

export function Segments<Tab extends string>({
  tabs,
  nameOf,
  counts,
  value,
  onChange,
  width = 'page',
}: Props<Tab>): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={[column(width), styles.frame]}>
      <Row role="tablist" style={styles.track}>
        {tabs.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            aria-label={counts?.[tab] ? t('ui.waiting', { name: nameOf(tab), count: counts[tab] }) : undefined}
            aria-selected={tab === value}
            onPress={() => onChange(tab)}
            style={[styles.segment, tab === value && styles.selected]}
          >
            <View>
              <Text strong tone={tab === value ? 'accent' : 'muted'}>
                {nameOf(tab)}
              </Text>
              <Count count={counts?.[tab] ?? 0} style={styles.count} />
            </View>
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
  // Out of the flow, so that a count that comes or goes moves no label.
  count: { position: 'absolute', top: -SPACE.m, right: -SPACE.l },
  selected: { borderColor: colors.accent },
}));
