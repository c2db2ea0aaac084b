import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InvalidFields, useScrollToError } from '#src/utils/hooks/revealErrors';
import { SPACE } from '#src/utils/theme/tokens';
import { column, themed } from '#src/utils/theme/useTheme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the space that is left. */
  fill?: boolean;
  ref?: Ref<View>;
}

export function Stack({ gap, fill, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

export function Row({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Stack {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** Scrolls to its first error each time the form is refused. */
export function FormScroll({ children, ...props }: ScrollViewProps): ReactNode {
  const { scroll, content, invalidFields } = useScrollToError();
  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={content} collapsable={false} style={styles.form}>
        <InvalidFields value={invalidFields}>{children}</InvalidFields>
      </View>
    </ScrollView>
  );
}

/** Holds the main actions. Its colour runs on into the room that Screen and Sheet keep for the system's bar. */
export function BottomBar({ width = 'form', children }: { width?: 'form' | 'page'; children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[useBarStyles().bar, { paddingBottom: SPACE.m + bottom, marginBottom: -bottom }]}>
      <Stack gap="s" style={[column(width), styles.barContent]}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  form: { ...column('form'), padding: SPACE.l, paddingBottom: SPACE.xl, gap: SPACE.xl },
  barContent: { paddingHorizontal: SPACE.l },
});

const useBarStyles = themed(colors => ({
  bar: { paddingTop: SPACE.m, backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.fill },
}));
