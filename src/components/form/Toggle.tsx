import { type ReactNode, useState } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { apiError } from '#src/utils/api/http';
import { toastError } from '#src/utils/device/toast';
import { LIGHT, RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { useColors } from '#src/utils/theme/useTheme';

/** White in both schemes, as the systems draw it. */
const THUMB = LIGHT.surface;

interface Props {
  label: string;
  /** For a screen reader, where several toggles have one label. */
  name?: string;
  isOn: boolean;
  save: (isOn: boolean) => Promise<unknown>;
}

/** A switch that saves at once, and goes back if that fails. Its label is part of its target. */
export function Toggle({ label, name = label, isOn, save }: Props): ReactNode {
  const colors = useColors();
  const [saving, setSaving] = useState<boolean | null>(null);
  const value = saving ?? isOn;
  // Only a browser knows these two: the first keeps the Tab key off the switch itself.
  const [reach, webThumb] = [{ inert: true }, { activeThumbColor: THUMB }];

  async function flip(): Promise<void> {
    if (saving !== null) return;
    setSaving(!isOn);
    await save(!isOn).catch(error => toastError(apiError(error).message));
    setSaving(null);
  }
  return (
    <Touchable role="switch" aria-label={name} aria-checked={value} onPress={flip} style={styles.toggle}>
      <View aria-hidden {...reach} style={styles.switch}>
        <Switch
          value={value}
          trackColor={{ true: colors.accent, false: colors.outline }}
          thumbColor={THUMB}
          {...webThumb}
        />
      </View>
      <Text size="small" strong style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.cover,
  },
  switch: { pointerEvents: 'none' },
  label: { flexShrink: 1 },
});
