import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Platform, View } from 'react-native';
import { LIVE, useInboxQuery } from '../utils/api/offers';
import type { TabParams } from '../utils/navigation/routes';
import { useUser } from '../utils/state/store';
import { RADIUS, SPACE, TOUCH_TARGET } from '../utils/theme/tokens';
import { column, themed, useIsWide } from '../utils/theme/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TABS: Record<keyof TabParams, { title: string; icon: IconName }> = {
  Browse: { title: 'Browse', icon: 'search' },
  MyAds: { title: 'My ads', icon: 'tag' },
  Offers: { title: 'Offers', icon: 'inbox' },
  Account: { title: 'Account', icon: 'user' },
};

/** Along the bottom of a phone with Sell in the middle; along the top of a desktop with Sell at the end. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const pending = usePendingOffers(state.index);
  const sell = (): void => navigation.navigate('Wizard');

  const tabs = state.routes.map(({ key, name }, index) => {
    const open = (): void => {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.dispatch(CommonActions.navigate(name, undefined, { merge: true }));
    };
    return (
      <Tab
        key={key}
        {...TABS[name as keyof TabParams]}
        isCurrent={index === state.index}
        count={name === 'Offers' ? pending : 0}
        onPress={open}
      />
    );
  });

  return isWide ? (
    <View role="navigation" style={[styles.bar, styles.top, { paddingTop: insets.top }]}>
      <Row style={styles.topContent}>
        <Row fill>
          <View style={styles.mark}>
            <Icon name="tag" size={18} tone="onAccent" />
          </View>
          <Text size="heading" strong numberOfLines={1}>
            Game Classifieds
          </Text>
        </Row>
        {tabs}
        <Button label="Sell" icon="plus" onPress={sell} />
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
          Sell
        </Text>
      </Touchable>
      {tabs.slice(2)}
    </View>
  );
}

function usePendingOffers(tabIndex: number): number {
  const isMember = useUser() !== null;
  const { currentData, refetch, isUninitialized } = useInboxQuery(undefined, { ...LIVE, skip: !isMember });
  useEffect(() => {
    if (!isUninitialized) void refetch();
  }, [tabIndex, isUninitialized, refetch]);
  return isMember ? (currentData?.pending ?? 0) : 0;
}

interface TabProps {
  title: string;
  icon: IconName;
  isCurrent: boolean;
  count: number;
  onPress: () => void;
}

function Tab({ title, icon, isCurrent, count, onPress }: TabProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const tone = isCurrent ? 'accent' : 'muted';
  const state = Platform.OS === 'web' ? { 'aria-current': isCurrent && 'page' } : { 'aria-selected': isCurrent };
  return (
    <Touchable
      aria-label={count ? `${title}, ${count} pending` : title}
      {...state}
      onPress={onPress}
      style={isWide ? styles.wideTab : styles.tab}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={22} tone={tone} />
        {count > 0 && (
          <View style={styles.count}>
            <Text size="caption" strong tone="onAccent" maxFontSizeMultiplier={1}>
              {count > 99 ? '99+' : count}
            </Text>
          </View>
        )}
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
  mark: { padding: SPACE.s, borderRadius: RADIUS.cover, backgroundColor: colors.accent },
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
  count: {
    position: 'absolute',
    top: -2,
    left: 13,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
}));
