import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { PageLink } from '#src/components/ui/PageLink';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { gamePath } from '#src/utils/rules/core/pagePaths';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';

/** Leads to a game's page, with its media folded away so that the prices and copies are in view. */
export function GameLink({
  gameId,
  platformId,
  label,
}: {
  gameId: string;
  platformId?: PlatformId | null;
  label?: string;
}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <PageLink
      path={gamePath(gameId, platformId)}
      onOpen={() => navigation.navigate('Game', { id: gameId, platform: platformId ?? undefined, view: 'copies' })}
      style={styles.link}
    >
      <Text strong tone="accent" numberOfLines={label ? 1 : undefined} style={styles.label}>
        {label ?? t('game.allCopies')}
      </Text>
      <Icon name="chevron-right" size={18} tone="accent" />
    </PageLink>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'flex-start',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.cover,
  },
  label: { flexShrink: 1 },
});
