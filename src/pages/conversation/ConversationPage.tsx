import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactNode, useEffect } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { MemberLink } from '#src/components/member/MemberLink';
import { ReportAndBlock } from '#src/components/safety/ReportAndBlock';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { NotLoaded } from '#src/components/ui/NotLoaded';
import { useConversationQuery } from '#src/utils/api/conversations';
import { isGone } from '#src/utils/api/http';
import { LIVE } from '#src/utils/api/offers';
import { showTab, type StackParams } from '#src/utils/navigation/routes';
import { useUser } from '#src/utils/state/store';
import { Chat } from './Chat';
import { POLL_MS, useIsInView } from './useThread';

const FRESH = { ...LIVE, pollingInterval: POLL_MS };

export function ConversationPage({ route, navigation }: StackScreenProps<StackParams, 'Conversation'>): ReactNode {
  const { id } = route.params;
  const user = useUser();
  const { currentData, error, refetch } = useConversationQuery(id, { ...(useIsInView() && FRESH), skip: !user });
  const conversation = isGone(error) || !user ? undefined : currentData;
  const title = conversation ? `Messages with ${conversation.otherName}` : 'Messages';
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const other = conversation && (
    <MemberLink
      isCompact
      id={conversation.otherId}
      name={conversation.otherName}
      standing={conversation.otherStanding}
    />
  );
  const actions = conversation?.otherId && (
    <ReportAndBlock
      subject={{ kind: 'conversation', id: conversation.id }}
      other={{ id: conversation.otherId, name: conversation.otherName, isBlocked: conversation.isOtherBlocked }}
    />
  );
  return (
    <>
      <TopNavigation />
      <Screen leave="back" width="form" title="Messages" heading={other} trailing={actions}>
        <MemberGate signInTitle="Sign in to read your messages">
          {({ id: memberId }) =>
            conversation ? (
              <Chat key={conversation.id} conversation={conversation} memberId={memberId} />
            ) : (
              <NotLoaded error={error} onRetry={refetch}>
                <EmptyState icon="slash" message="This conversation does not exist, or belongs to another account">
                  <Button
                    label="Show your messages"
                    onPress={() => showTab(navigation, { screen: 'Offers', params: { box: 'messages' } })}
                  />
                </EmptyState>
              </NotLoaded>
            )
          }
        </MemberGate>
      </Screen>
    </>
  );
}
