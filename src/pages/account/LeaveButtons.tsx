import { useState, type ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { Stack } from '#src/components/ui/Layout';
import { useDeleteAccountMutation, useSignOutMutation } from '#src/utils/api/account';
import { toast } from '#src/utils/device/toast';
import { memberForgotten } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import type { User } from '#src/utils/rules/member/accountViews';
import { signedOut } from '#src/utils/state/session';
import { useAppDispatch } from '#src/utils/state/store';

export function LeaveButtons({ user }: { user: User }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [endSession, { isLoading }] = useSignOutMutation();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isConfirming, setConfirming] = useState(false);

  // The device forgets the token even when the server cannot be reached.
  const signOut = (): unknown => endSession().then(() => dispatch(signedOut()));
  async function erase(): Promise<void> {
    await deleteAccount().unwrap();
    dispatch(memberForgotten(user.id));
    dispatch(signedOut());
    toast(t('accountPage.deleted'));
  }

  return (
    <Stack gap="s">
      <Button look="secondary" icon="log-out" label={t('accountPage.signOut')} busy={isLoading} onPress={signOut} />
      <Button look="quietDanger" label={t('accountPage.delete')} onPress={() => setConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('accountPage.deleteQuestion')}
          consequence={t('accountPage.deleteEffect')}
          confirmLabel={t('accountPage.delete')}
          onConfirm={erase}
          onClose={() => setConfirming(false)}
        />
      )}
    </Stack>
  );
}
