import type { ReactNode } from 'react';
import { Cover } from '../../components/Cover';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Layout';
import { PageLink } from '../../components/PageLink';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../utils/navigation/routes';
import { adStateNote, copyFacts, dotted, priceText } from '../../utils/rules/adWording';
import type { Conversation } from '../../utils/rules/conversationViews';
import { adPath } from '../../utils/rules/pagePaths';
import { RADIUS, SPACE } from '../../utils/theme/tokens';
import { themed } from '../../utils/theme/useTheme';

export function AdLink({ ad }: { ad: Conversation['ad'] }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <PageLink path={adPath(ad.id)} onOpen={() => navigation.navigate('Ad', { id: ad.id })} style={styles.link}>
      <Cover game={ad} platformId={ad.platformId} width={36} />
      <Stack fill>
        <Text size="small" strong numberOfLines={1}>
          {ad.title}
        </Text>
        <Text size="small" tone="muted" numberOfLines={1}>
          {dotted(adStateNote(ad), priceText(ad), copyFacts(ad))}
        </Text>
      </Stack>
      <Icon name="chevron-right" tone="muted" />
    </PageLink>
  );
}

const useStyles = themed(colors => ({
  link: {
    padding: SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
