import type { ReactNode } from 'react';
import { Cover } from '#src/components/game/Cover';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { adStateNote, copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import { adPath } from '#src/utils/rules/core/pagePaths';
import type { Conversation } from '#src/utils/rules/offer/conversationViews';
import { dotted } from '#src/utils/text/isolate';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

export function AdLink({ ad }: { ad: Conversation['ad'] }): ReactNode {
  const t = useT();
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
          {dotted(adStateNote(t, ad), ad.status !== 'paused' && priceText(t, ad), copyFacts(t, ad))}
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
