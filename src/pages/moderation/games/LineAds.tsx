import type { ReactNode } from 'react';
import { Icon } from '#src/components/ui/Icon';
import { Row } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Picture } from '#src/components/ui/Picture';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { adPath, gamePath } from '#src/utils/rules/core/pagePaths';
import type { GameLine } from '#src/utils/rules/moderation/moderationViews';
import { RADIUS, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

/** What has been listed under a title, by its photos. */
export function LineAds({ line: { title, gameId, ads, someAds } }: { line: GameLine }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (!gameId || ads === 0) return null;
  return (
    <Row wrap gap="xs">
      {someAds.map(({ id, thumbnailUrl }, index) => (
        <PageLink
          key={id}
          path={adPath(id)}
          aria-label={t('moderationPage.adFor', { number: index + 1, title })}
          onOpen={() => navigation.navigate('Ad', { id })}
          style={styles.tile}
        >
          {thumbnailUrl ? <Picture url={thumbnailUrl} fit="cover" /> : <Icon name="tag" tone="muted" />}
        </PageLink>
      ))}
      {ads > someAds.length && (
        <PageLink
          path={gamePath(gameId)}
          aria-label={t('game.allCopies')}
          onOpen={() => navigation.navigate('Game', { id: gameId })}
          style={styles.tile}
        >
          <Text size="small" strong>
            +{ads - someAds.length}
          </Text>
        </PageLink>
      )}
    </Row>
  );
}

const useStyles = themed(colors => ({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.cover,
    backgroundColor: colors.fill,
  },
}));
