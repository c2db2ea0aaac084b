import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, type Tone } from '#src/utils/theme/tokens';
import { useColors } from '#src/utils/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Extract<Tone, 'accent' | 'exchange' | 'danger' | 'text' | 'fill'>;
  icon?: IconName;
}

export function Badge({ label, tone = 'fill', icon }: Props): ReactNode {
  const ink = tone === 'fill' ? 'text' : 'onAccent';
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[tone] }]}>
      {icon && <Icon name={icon} size={12} tone={ink} />}
      <Text size="caption" strong tone={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.full, paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
});
