import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Row } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Text } from '#src/components/ui/Text';
import { useSwapsInfiniteQuery } from '#src/utils/api/swaps';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

/** In a narrower window, Wishlist's header has room only for the number. */
const WORDED_FROM = 390;

/** Leads to a member's swap matches, while there are any. It takes free room in a header, so it moves nothing. */
export function SwapsLink(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { currentData, refetch } = useSwapsInfiniteQuery(undefined, { refetchOnFocus: true });
  useOnReturn(refetch);
  const page = currentData?.pages[0];
  if (!page?.items.length) return null;

  const count = `${page.items.length}${page.nextCursor ? '+' : ''}`;
  const label = t(page.nextCursor ? 'wish.manyMatches' : 'wish.matches', { count: page.items.length });
  return (
    <PageLink
      path={PAGE_PATHS.Swaps}
      aria-label={label}
      onOpen={() => navigation.navigate('Swaps')}
      style={styles.link}
    >
      <Row gap="xs" style={styles.pill}>
        <Icon name="repeat" size={14} tone="onAccent" />
        <Text size="small" strong tone="onAccent" numberOfLines={1} style={styles.label}>
          {width / fontScale >= WORDED_FROM ? label : count}
        </Text>
      </Row>
    </PageLink>
  );
}

const useStyles = themed(colors => ({
  link: { minHeight: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACE.s,
    borderRadius: RADIUS.full,
    backgroundColor: colors.exchange,
  },
  label: { flexShrink: 1 },
}));
