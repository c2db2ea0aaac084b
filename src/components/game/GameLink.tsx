import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { PageLink } from '#src/components/ui/PageLink';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { gamePath } from '#src/utils/rules/core/pagePaths';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';

/** Leads to a game's page, with its media folded away so that the prices and copies are in view. */
export function GameLink({ gameId }: { gameId: string }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <PageLink
      path={gamePath(gameId)}
      onOpen={() => navigation.navigate('Game', { id: gameId, view: 'copies' })}
      style={styles.link}
    >
      <Text strong tone="accent" style={styles.label}>
        {t('game.allCopies')}
      </Text>
      <Icon name="chevron-right" size={18} tone="accent" />
    </PageLink>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.cover,
  },
  label: { flexShrink: 1 },
});
