import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions, useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '#src/components/ui/Button';
import { Count } from '#src/components/ui/Count';
import { Icon, type IconName } from '#src/components/ui/Icon';
import { Row } from '#src/components/ui/Layout';
import { Picture } from '#src/components/ui/Picture';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useMetaQuery } from '#src/utils/api/api';
import { useNews } from '#src/utils/hooks/useNews';
import { useSiteName } from '#src/utils/hooks/useSiteName';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation, type TabParams } from '#src/utils/navigation/routes';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { column, themed, useIsWide } from '#src/utils/theme/useTheme';
import { AccountButton } from './AccountButton';

const ICONS: Record<keyof TabParams, IconName> = { Browse: 'search', Wishlist: 'heart', Offers: 'inbox', MyAds: 'tag' };

type TabName = keyof TabParams;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const current = state.routes[state.index].name;
  function open(name: TabName): void {
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    // A tab opens as it was left, but for Offers, which must show all that its badge counts.
    const params = name === 'Offers' && name !== current ? {} : undefined;
    navigation.dispatch(CommonActions.navigate(name, params, { merge: !params }));
  }
  return <Bar current={current} onOpen={open} />;
}

/** A desktop's tabs, to put above a Screen that lies over the real ones. */
export function TopNavigation(): ReactNode {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const isWide = useIsWide();
  // In a browser, a covered screen would otherwise stay within reach of the Tab key.
  const reach = { inert: !useIsFocused() };
  if (!isWide) return null;

  // Both the bar and the Screen leave room for the status bar, which needs it once.
  return (
    <View {...reach} style={{ marginBottom: -top, zIndex: 1 }}>
      <Bar onOpen={screen => showTab(navigation, screen === 'Offers' ? { screen, params: {} } : { screen })} />
    </View>
  );
}

/** Along the bottom of a phone with Sell in the middle; along the top of a desktop with Sell and Account at the end. */
function Bar({ current, onOpen }: { current?: string; onOpen: (name: TabName) => void }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { unseen, wishHits, newSwaps } = useNews();
  const news: Partial<Record<TabName, number>> = { Offers: unseen, Wishlist: wishHits + newSwaps };
  const sell = (): void => navigation.navigate('Wizard');

  const tabs = (Object.keys(ICONS) as TabName[]).map(name => (
    <Tab
      key={name}
      title={t(`tab.${name}`)}
      icon={ICONS[name]}
      isCurrent={name === current}
      count={news[name] ?? 0}
      onPress={() => onOpen(name)}
    />
  ));

  return isWide ? (
    <View role="navigation" style={[styles.bar, styles.top, { paddingTop: insets.top }]}>
      <Row style={styles.topContent}>
        <Brand />
        {tabs}
        <Button label={t('tab.sell')} icon="plus" onPress={sell} />
        <AccountButton />
      </Row>
    </View>
  ) : (
    <View role="navigation" style={[styles.bar, styles.bottom, { paddingBottom: insets.bottom }]}>
      {tabs.slice(0, 2)}
      <Touchable onPress={sell} style={styles.tab}>
        <View style={styles.sell}>
          <Icon name="plus" tone="onAccent" />
        </View>
        <Text size="caption" strong maxFontSizeMultiplier={1.3}>
          {t('tab.sell')}
        </Text>
      </Touchable>
      {tabs.slice(2)}
    </View>
  );
}

function Brand(): ReactNode {
  const styles = useStyles();
  const iconUrl = useMetaQuery().data?.iconUrl;
  return (
    <Row fill>
      {iconUrl ? (
        <View style={styles.mark}>
          <Picture url={iconUrl} fit="contain" placeholder={null} />
        </View>
      ) : (
        <View style={[styles.mark, iconUrl === null && styles.builtIn]}>
          {iconUrl === null && <Icon name="tag" size={18} tone="onAccent" />}
        </View>
      )}
      <Text size="heading" strong numberOfLines={1}>
        {useSiteName()}
      </Text>
    </Row>
  );
}

interface TabProps {
  title: string;
  icon: IconName;
  isCurrent: boolean;
  count: number;
  onPress: () => void;
}

function Tab({ title, icon, isCurrent, count, onPress }: TabProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const isWide = useIsWide();

  const tone = isCurrent ? 'accent' : 'muted';
  const state = Platform.OS === 'web' ? { 'aria-current': isCurrent && 'page' } : { 'aria-selected': isCurrent };
  return (
    <Touchable
      aria-label={count ? t('ui.waiting', { name: title, count }) : title}
      {...state}
      onPress={onPress}
      style={isWide ? styles.wideTab : styles.tab}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={22} tone={tone} />
        <Count count={count} style={styles.count} />
      </View>
      <Text size={isWide ? 'small' : 'caption'} strong tone={tone} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themed(colors => ({
  bar: { backgroundColor: colors.surface, borderColor: colors.fill },
  top: { borderBottomWidth: 1 },
  topContent: { ...column('page'), paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  bottom: { flexDirection: 'row', borderTopWidth: 1 },
  mark: { width: 34, height: 34, borderRadius: RADIUS.cover, overflow: 'hidden' },
  builtIn: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  wideTab: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.full,
  },
  icon: { height: 28, justifyContent: 'center' },
  sell: {
    width: TOUCH_TARGET,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  count: { position: 'absolute', top: -2, left: 13 },
}));
