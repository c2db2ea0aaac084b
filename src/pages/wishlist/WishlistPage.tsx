import type { ReactNode } from 'react';
import { MemberGate } from '../../components/account/MemberGate';
import { Screen } from '../../components/Screen';

export function WishlistPage(): ReactNode {
  return (
    <Screen title="Wishlist" width="form">
      <MemberGate signInTitle="Sign in to keep a wishlist">{() => null}</MemberGate>
    </Screen>
  );
}
