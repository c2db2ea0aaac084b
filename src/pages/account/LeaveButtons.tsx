import { type ReactNode, useState } from 'react';
import { Button } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { Stack } from '#src/components/ui/Layout';
import { useDeleteAccountMutation, useSignOutMutation } from '#src/utils/api/account';
import { toast } from '#src/utils/device/toast';
import { memberForgotten } from '#src/utils/drafts/drafts';
import type { User } from '#src/utils/rules/member/accountViews';
import { signedOut } from '#src/utils/state/session';
import { useAppDispatch } from '#src/utils/state/store';

export function LeaveButtons({ user }: { user: User }): ReactNode {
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
    toast('Your account is deleted');
  }

  return (
    <Stack gap="s">
      <Button look="secondary" icon="log-out" label="Sign out" busy={isLoading} onPress={signOut} />
      <Button look="quietDanger" label="Delete account" onPress={() => setConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete your account?"
          consequence="Your ads, photos, messages and address are erased at once, and your open offers and deals end: the other side gets an e-mail. Ratings that you gave still count, without your name or words. This cannot be undone."
          confirmLabel="Delete account"
          onConfirm={erase}
          onClose={() => setConfirming(false)}
        />
      )}
    </Stack>
  );
}
