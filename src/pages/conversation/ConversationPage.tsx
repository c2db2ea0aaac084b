import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect, type ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { MemberLink } from '#src/components/member/MemberLink';
import { ReportAndBlock } from '#src/components/safety/ReportAndBlock';
import { ReportButton } from '#src/components/safety/ReportButton';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { NotLoaded } from '#src/components/ui/NotLoaded';
import { useT } from '#src/utils/hooks/useT';
import { showTab, type StackParams } from '#src/utils/navigation/routes';
import { Chat } from './Chat';
import { useChat } from './useChat';

export function ConversationPage({ route, navigation }: StackScreenProps<StackParams, 'Conversation'>): ReactNode {
  const t = useT();
  const { id } = route.params;
  const { conversation, thread, error, reload } = useChat(id);
  const title = conversation ? t('conversationPage.title', { name: conversation.otherName }) : t('screen.Conversation');
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const other = conversation && (
    <MemberLink
      isCompact
      id={conversation.otherId}
      name={conversation.otherName}
      standing={conversation.otherStanding}
    />
  );
  const subject = { kind: 'conversation', id } as const;
  const actions = conversation?.otherId ? (
    <ReportAndBlock
      subject={subject}
      other={{ id: conversation.otherId, name: conversation.otherName, isBlocked: conversation.isOtherBlocked }}
    />
  ) : (
    conversation?.canReport && <ReportButton key={id} subject={subject} />
  );
  return (
    <>
      <TopNavigation />
      <Screen leave="back" width="form" title={t('screen.Conversation')} heading={other} trailing={actions}>
        <MemberGate signInTitle={t('conversationPage.signIn')}>
          {({ id: memberId }) =>
            conversation ? (
              <Chat
                key={conversation.id}
                conversation={conversation}
                thread={thread}
                error={error}
                onRetry={reload}
                memberId={memberId}
              />
            ) : (
              <NotLoaded error={error} onRetry={reload}>
                <EmptyState icon="slash" message={t('conversationPage.missing')}>
                  <Button
                    label={t('conversationPage.showAll')}
                    onPress={() => showTab(navigation, { screen: 'Offers', params: {} })}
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
