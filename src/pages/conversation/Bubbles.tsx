import { memo, type ReactNode } from 'react';
import { PrivatePhotos } from '#src/components/safety/PrivatePhotos';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { clockTime } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import type { ChatMessage, Conversation } from '#src/utils/rules/offer/conversationViews';
import { isSendingAt, messageDequeued, type UnsentMessage } from '#src/utils/state/outbox';
import { sendQueue } from '#src/utils/state/sendQueue';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

/** `author` is null for the member's own. */
export const MessageBubble = memo(function MessageBubble({
  message,
  author,
}: {
  message: ChatMessage;
  author: string | null;
}): ReactNode {
  const t = useT();
  return <Bubble text={message.text} photo={message.photo} author={author} note={clockTime(t, message.createdAt)} />;
});

interface UnsentProps {
  message: UnsentMessage;
  memberId: string;
  conversation: Conversation;
}

export function UnsentBubble({ message: { key, seat, text, photo }, memberId, conversation }: UnsentProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isSending = useAppSelector(state => isSendingAt(state.outbox, seat));
  const failure = useAppSelector(state => state.outbox.attempts[seat]?.failure);
  if (isSending) return <Bubble text={text} photo={photo} author={null} note={t('conversationPage.sending')} />;
  return (
    <Stack
      role="article"
      aria-label={t('conversationPage.you')}
      style={[styles.bubble, styles.unsent, failure !== undefined && styles.refused]}
    >
      <Text selectable>{text || t('gallery.plainPhoto')}</Text>
      <Text role="alert" size="small" tone={failure ? 'danger' : 'muted'}>
        {failure ? t('conversationPage.notSentBecause', { reason: failure }) : t('conversationPage.notSent')}
      </Text>
      <Row wrap style={styles.choices}>
        <Button look="quietDanger" label={t('ui.discard')} onPress={() => dispatch(messageDequeued(key))} />
        {failure && !conversation.closedBecause && (
          <Button
            look="quiet"
            label={t('ui.sendAgain')}
            onPress={() => dispatch(sendQueue(memberId, conversation.id))}
          />
        )}
      </Row>
    </Stack>
  );
}

function Bubble({
  text,
  photo,
  author,
  note,
}: {
  text: string;
  photo?: Photo | null;
  author: string | null;
  note: string;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const isMine = author === null;
  return (
    <Stack
      role="article"
      aria-label={author ?? t('conversationPage.you')}
      style={[styles.bubble, isMine ? styles.mine : styles.theirs]}
    >
      {photo && <PrivatePhotos photos={[photo]} label={t('gallery.plainPhoto')} />}
      {text !== '' && (
        <Text selectable tone={isMine ? 'onAccent' : 'text'}>
          {text}
        </Text>
      )}
      <Text size="caption" tone={isMine ? 'onAccent' : 'muted'} style={styles.note}>
        {note}
      </Text>
    </Stack>
  );
}

const useStyles = themed(colors => ({
  // Clipped, since stacked accents can otherwise be drawn over other messages.
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs, backgroundColor: colors.accent },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs, backgroundColor: colors.fill },
  refused: { borderColor: colors.danger },
  unsent: {
    alignSelf: 'flex-end',
    paddingBottom: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  note: { alignSelf: 'flex-end' },
  choices: { justifyContent: 'flex-end', gap: 0, marginRight: -SPACE.m },
}));
