import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '#src/components/ui/Button';
import { Row } from '#src/components/ui/Layout';
import { Heading } from '#src/components/ui/Text';
import { KeyboardAvoidingView } from '#src/utils/device/keyboard';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { SPACE } from '#src/utils/theme/tokens';
import { column, useIsWide } from '#src/utils/theme/useTheme';
import { AccountButton } from './AccountButton';

interface Props {
  title?: string;
  /** Takes the title's place. */
  heading?: ReactNode;
  /** For a screen that lies over the tabs: it gets a Back or a Close button. */
  leave?: 'back' | 'close';
  /** Is called in place of leaving, with the function that leaves. */
  onLeave?: (goBack: () => void) => void;
  width?: 'page' | 'form';
  trailing?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, heading, leave, onLeave, width = 'page', trailing, children }: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const isUnderTabBar = useIsWide() && !leave;
  // On a desktop it is in the bar above.
  const hasAccountButton = !leave && !isUnderTabBar;
  // A tab bar at the bottom keeps clear of the system's bar by itself.
  const systemBar = leave || isUnderTabBar ? bottom : 0;
  // In a browser, a tab that is not showing would otherwise stay within reach of the Tab key.
  const reach = { inert: !useIsFocused() };
  const goBack = (): void => (navigation.canGoBack() ? navigation.goBack() : showTab(navigation, { screen: 'Browse' }));
  return (
    <KeyboardAvoidingView
      role="main"
      {...reach}
      behavior="padding"
      keyboardVerticalOffset={-systemBar}
      style={[styles.screen, { paddingTop: isUnderTabBar ? SPACE.s : top }]}
    >
      <Row style={[column(width), styles.header, leave && styles.withButtons, hasAccountButton && styles.withAccount]}>
        {leave && (
          <IconButton
            label={leave === 'back' ? t('ui.back') : t('ui.close')}
            icon={leave === 'back' ? 'arrow-left' : 'x'}
            onPress={onLeave ? () => onLeave(goBack) : goBack}
          />
        )}
        <Row fill={Boolean(leave)} style={!leave && styles.tabTitle}>
          {heading ??
            (title && (
              <Heading level={1} size={leave ? 'heading' : 'title'} numberOfLines={leave ? 2 : 1}>
                {title}
              </Heading>
            ))}
        </Row>
        {trailing}
        {hasAccountButton && <AccountButton />}
      </Row>
      {children}
      <View style={{ height: systemBar }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: 56, paddingHorizontal: SPACE.l },
  // A tab's title is short and stays whole, so it is what follows that gives way on a narrow phone.
  tabTitle: { flexGrow: 1 },
  withAccount: { paddingRight: SPACE.xs },
  withButtons: { paddingHorizontal: SPACE.xs },
});
