import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { Stack } from '#src/components/ui/Layout';
import { useDeleteAccountMutation } from '#src/utils/api/account';
import { toast } from '#src/utils/device/toast';
import { memberForgotten } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import type { User } from '#src/utils/rules/member/accountViews';
import { WORDS_KEPT_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import { waitingIn } from '#src/utils/state/outbox';
import { signedOut } from '#src/utils/state/session';
import { signOut } from '#src/utils/state/signOut';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { AccountRow } from './AccountRow';

export function LeaveButtons({ user }: { user: User }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();

  const [deleteAccount] = useDeleteAccountMutation();
  const [asking, ask] = useState<'signOut' | 'delete' | null>(null);
  const unsent = useAppSelector(state => waitingIn(state.outbox.unsent, user.id).length);

  async function erase(): Promise<void> {
    await deleteAccount().unwrap();
    dispatch(memberForgotten(user.id));
    dispatch(signedOut());
    toast(t('accountPage.deleted'));
  }

  return (
    <Stack>
      <AccountRow
        icon="log-out"
        label={t('accountPage.signOut')}
        onPress={() => (unsent ? ask('signOut') : dispatch(signOut))}
      />
      <AccountRow icon="trash-2" tone="danger" label={t('accountPage.delete')} onPress={() => ask('delete')} />
      {asking === 'signOut' && (
        <ConfirmSheet
          isDestructive
          title={t('accountPage.signOutQuestion')}
          consequence={t('accountPage.unsentAreLost', { count: unsent })}
          confirmLabel={t('accountPage.signOut')}
          onConfirm={() => dispatch(signOut)}
          onClose={() => ask(null)}
        />
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('accountPage.deleteQuestion')}
          consequence={t('accountPage.deleteEffect', { days: WORDS_KEPT_DAYS })}
          confirmLabel={t('accountPage.delete')}
          onConfirm={erase}
          onClose={() => ask(null)}
        />
      )}
    </Stack>
  );
}
