import { nanoid } from '@reduxjs/toolkit';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PushQuestion } from '#src/components/account/PushQuestion';
import { UnblockButton } from '#src/components/safety/UnblockButton';
import { ErrorState } from '#src/components/ui/EmptyState';
import { BottomBar, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Spinner } from '#src/components/ui/Spinner';
import type { Thread } from '#src/utils/api/thread';
import { useIsKeyboardUp } from '#src/utils/device/keyboard';
import { useT } from '#src/utils/hooks/useT';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import type { Conversation } from '#src/utils/rules/offer/conversationViews';
import { accountOf } from '#src/utils/rules/offer/dealAccount';
import { messageQueued, queueAt, seatOf } from '#src/utils/state/outbox';
import { sendQueue } from '#src/utils/state/sendQueue';
import { useAppDispatch, useAppSelector, useIsOffline } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { column, themed } from '#src/utils/theme/useTheme';
import { AdLink } from './AdLink';
import { Composer } from './Composer';
import { entriesOf } from './entries';
import { OfferBar } from './OfferBar';
import { Timeline, type TimelineHandle } from './Timeline';

interface Props {
  conversation: Conversation;
  thread?: Thread;
  error: unknown;
  onRetry: () => unknown;
  memberId: string;
}

export function Chat({ conversation, thread, error, onRetry, memberId }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id, ad, offers, closedBecause, otherId, otherName, isOtherBlocked } = conversation;
  const seat = seatOf(memberId, id);

  const unsent = useAppSelector(state => state.outbox.unsent);
  const entries = useMemo(
    () => thread && entriesOf(t, thread, conversation, queueAt(unsent, seat)),
    [t, thread, conversation, unsent, seat],
  );
  const timeline = useRef<TimelineHandle>(null);
  const [isComposing, setComposing] = useState(false);
  // A small phone's keyboard leaves room for the messages and nothing else.
  const isCramped = useIsKeyboardUp() && isComposing;
  const isOffline = useIsOffline();

  function send(text: string, photo?: Photo): void {
    dispatch(messageQueued({ key: nanoid(), seat, text, photo }));
    void dispatch(sendQueue(memberId, id));
    timeline.current?.showNewest();
  }

  return (
    <>
      <View style={styles.head}>
        <Stack gap="s" style={styles.top}>
          {!isCramped && <AdLink ad={ad} />}
          {!isCramped && offers.some(offer => accountOf(t, offer).turn === 'theirs') && <PushQuestion about="offer" />}
          {thread && (isOffline || Boolean(error)) && (
            <Notice isError icon={isOffline ? 'wifi-off' : 'alert-triangle'}>
              {t(isOffline ? 'ui.stale.offline' : 'ui.stale.failed')}
            </Notice>
          )}
        </Stack>
      </View>
      {thread && entries ? (
        <Timeline ref={timeline} conversation={conversation} memberId={memberId} entries={entries} thread={thread} />
      ) : (
        <Stack fill>{error ? <ErrorState error={error} onRetry={onRetry} /> : <Spinner />}</Stack>
      )}
      <BottomBar>
        <OfferBar conversation={conversation} isHidden={isCramped} />
        {closedBecause ? (
          <Notice icon="lock">{closedBecause}</Notice>
        ) : (
          <Composer seat={seat} onSend={send} onFocusChange={setComposing} />
        )}
        {otherId && isOtherBlocked && <UnblockButton id={otherId} name={otherName} />}
      </BottomBar>
    </>
  );
}

const useStyles = themed(colors => ({
  head: { borderBottomWidth: 1, borderColor: colors.fill },
  top: { ...column('form'), paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SPACE.s },
}));
