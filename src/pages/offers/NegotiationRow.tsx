import { memo, type ReactNode } from 'react';
import { Cover } from '#src/components/game/Cover';
import { OfferBadge } from '#src/components/offer/OfferBadge';
import { Badge } from '#src/components/ui/Badge';
import { Row, Stack } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Text } from '#src/components/ui/Text';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { conversationPath } from '#src/utils/rules/core/pagePaths';
import type { Negotiation } from '#src/utils/rules/offer/conversationViews';
import { bundleTitle } from '#src/utils/rules/offer/offerWording';
import { queueAt, seatOf } from '#src/utils/state/outbox';
import { useAppSelector } from '#src/utils/state/store';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { latestEvent, preview } from './latestEvent';

/** Every row is as high as the others in each state, so that none moves when one changes. */
export const NegotiationRow = memo(function NegotiationRow({
  row,
  memberId,
}: {
  row: Negotiation;
  memberId: string;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, ad, otherName, offer, unread, hasUnseen } = row;
  const unsent = useAppSelector(state => queueAt(state.outbox.unsent, seatOf(memberId, id)).at(-1));
  const event = latestEvent(t, row, memberId);
  return (
    <PageLink path={conversationPath(id)} onOpen={() => navigation.navigate('Conversation', { id })} style={styles.row}>
      <Cover game={ad} platformId={ad.platformId} width={48} />
      <Stack fill>
        <Row style={styles.line}>
          <Text strong numberOfLines={1} style={styles.words}>
            {otherName}
          </Text>
          {offer && <OfferBadge offer={offer} />}
        </Row>
        <Row>
          <Text size="small" tone="muted" numberOfLines={1} style={styles.words}>
            {offer ? bundleTitle(t, offer.ad.title, offer) : ad.title}
          </Text>
          {event && (
            <Text size="caption" tone="muted">
              {age(t, event.at)}
            </Text>
          )}
        </Row>
        <Row style={styles.line}>
          <Text
            size="small"
            strong={hasUnseen}
            tone={unsent ? 'danger' : 'text'}
            numberOfLines={1}
            style={styles.words}
          >
            {unsent ? t('offersPage.notSent', { text: preview(t, unsent) }) : event?.text}
          </Text>
          {hasUnseen && <Badge tone="text" label={unread > 0 ? t('ui.new', { count: unread }) : t('offersPage.new')} />}
        </Row>
      </Stack>
    </PageLink>
  );
});

const useStyles = themed(colors => ({
  row: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  line: { minHeight: SPACE.xl },
  words: { flex: 1 },
}));
