import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Cover } from '#src/components/game/Cover';
import { PagedList } from '#src/components/list/PagedList';
import { Badge } from '#src/components/ui/Badge';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useConversationsInfiniteQuery } from '#src/utils/api/conversations';
import { LIVE } from '#src/utils/api/offers';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { beginningOf, cleanLine } from '#src/utils/rules/core/text';
import type { ConversationSummary } from '#src/utils/rules/offer/conversationViews';
import { useUser } from '#src/utils/state/store';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { column, themed } from '#src/utils/theme/useTheme';

const FRESH = { ...LIVE, pollingInterval: 5_000 };
/** More than a line shows, and little enough for a screen reader to say. */
const PREVIEW_LENGTH = 120;

export function ConversationList(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const query = useConversationsInfiniteQuery(undefined, useIsFocused() ? FRESH : undefined);
  useOnReturn(query.refetch);
  return (
    <PagedList
      query={query}
      empty={
        <EmptyState icon="message-circle" message={t('offersPage.noMessages')}>
          <Button label={t('game.find')} onPress={() => showTab(navigation, { screen: 'Browse' })} />
        </EmptyState>
      }
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      contentContainerStyle={styles.list}
    />
  );
}

const ConversationRow = memo(function ConversationRow({
  conversation: { id, ad, otherName, unread, lastMessage },
}: {
  conversation: ConversationSummary;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isMine = lastMessage?.senderId === useUser()?.id;
  const preview = beginningOf(cleanLine(lastMessage?.text ?? ''), PREVIEW_LENGTH);
  return (
    <Touchable role="link" onPress={() => navigation.navigate('Conversation', { id })} style={styles.row}>
      <Cover game={ad} platformId={ad.platformId} width={48} />
      <Stack fill>
        <Row>
          <Text strong numberOfLines={1} style={styles.line}>
            {otherName}
          </Text>
          {lastMessage && (
            <Text size="caption" tone="muted">
              {age(t, lastMessage.createdAt)}
            </Text>
          )}
        </Row>
        <Text size="small" tone="muted" numberOfLines={1}>
          {ad.title}
        </Text>
        <Row style={styles.last}>
          <Text size="small" strong={unread > 0} numberOfLines={1} style={styles.line}>
            {isMine ? t('offersPage.youWrote', { text: preview }) : preview}
          </Text>
          {unread > 0 && <Badge tone="accent" label={t('ui.new', { count: unread })} />}
        </Row>
      </Stack>
    </Touchable>
  );
});

const useStyles = themed(colors => ({
  list: { ...column('form'), padding: SPACE.l, gap: SPACE.s },
  row: {
    padding: SPACE.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  line: { flex: 1 },
  // As high as the badge, so that no row moves when one comes or goes.
  last: { minHeight: SPACE.xl },
}));
