import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useOlderMessagesMutation } from '#src/utils/api/conversations';
import type { Thread } from '#src/utils/api/thread';
import { clockTime, dayName } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import type { Conversation } from '#src/utils/rules/offer/conversationViews';
import { dotted } from '#src/utils/text/isolate';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { BottomUpList, type BottomUpListHandle } from './BottomUpList';
import { MessageBubble, UnsentBubble } from './Bubbles';
import { withoutNews, type Entry } from './entries';
import { OfferEntry } from './OfferEntry';
import { useMarkSeen } from './useMarkSeen';

/** Nearer to the end than this, the reader is following the conversation. */
const FOLLOWING_WITHIN = 48;

export interface TimelineHandle {
  showNewest: () => void;
}

interface Props {
  conversation: Conversation;
  memberId: string;
  entries: Entry[];
  thread: Thread;
  ref: Ref<TimelineHandle>;
}

/** What comes while the reader has scrolled back waits behind a button, so that nothing moves. */
export function Timeline({ conversation, memberId, entries, thread, ref }: Props): ReactNode {
  const t = useT();
  const olderCursor = thread.nextCursor;
  const list = useRef<BottomUpListHandle>(null);
  const [seen, setSeen] = useState<Set<string> | null>(null);
  const shown = seen ? withoutNews(entries, seen) : entries;
  const waiting = entries.length - shown.length;
  useMarkSeen(conversation, thread, memberId, seen === null);
  const [readOlder, older] = useOlderMessagesMutation();

  function showNewest(): void {
    list.current?.scrollToNewest();
    setSeen(null);
  }
  useImperativeHandle(ref, () => ({ showNewest }));

  function loadOlder(): void {
    if (olderCursor && !older.isLoading) void readOlder({ id: conversation.id, cursor: olderCursor });
  }
  function follow(distance: number): void {
    setSeen(before => (distance < FOLLOWING_WITHIN ? null : (before ?? new Set(entries.map(({ id }) => id)))));
  }

  function renderEntry(entry: Entry, index: number): ReactNode {
    const day = entry.at && dayName(t, entry.at);
    const before = shown.at(index + 1)?.at;
    return (
      <Stack gap="s" style={styles.entry}>
        {day && day !== (before && dayName(t, before)) && (
          <Text size="caption" strong tone="muted" style={styles.day}>
            {day}
          </Text>
        )}
        {'line' in entry ? (
          <Text role="article" size="small" tone="muted" style={styles.line}>
            {dotted(entry.line, clockTime(t, entry.at))}
          </Text>
        ) : 'offer' in entry ? (
          <OfferEntry offer={entry.offer} />
        ) : 'message' in entry ? (
          <MessageBubble
            message={entry.message}
            author={entry.message.senderId === memberId ? null : conversation.otherName}
          />
        ) : (
          <UnsentBubble message={entry.unsent} memberId={memberId} conversation={conversation} />
        )}
      </Stack>
    );
  }

  const top = olderCursor ? (
    <Button
      look="quiet"
      label={older.isError ? t('conversationPage.earlierFailed') : t('conversationPage.earlier')}
      busy={older.isLoading}
      onPress={loadOlder}
    />
  ) : (
    <Notice icon="shield">{t('conversationPage.neverPrepay')}</Notice>
  );
  return (
    <Stack fill>
      <BottomUpList
        ref={list}
        label={t('screen.Conversation')}
        items={shown}
        renderItem={renderEntry}
        top={<Stack style={styles.entry}>{top}</Stack>}
        onScrolledBack={follow}
        onNearTop={() => older.isError || loadOlder()}
      />
      {waiting > 0 && (
        <Button icon="arrow-down" label={t('ui.new', { count: waiting })} onPress={showNewest} style={styles.news} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  entry: { ...column('form'), paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  line: { textAlign: 'center' },
  day: { alignSelf: 'center', paddingTop: SPACE.s },
  news: { position: 'absolute', bottom: SPACE.s, alignSelf: 'center' },
});
