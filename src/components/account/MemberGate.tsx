import type { ReactNode } from 'react';
import { FormScroll } from '#src/components/ui/Layout';
import { Heading } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import type { User } from '#src/utils/rules/member/accountViews';
import { useUser } from '#src/utils/state/store';
import { ProfileForm } from './ProfileForm';
import { Suspension } from './Restriction';
import { SignInForm } from './SignInForm';

interface Props {
  signInTitle: string;
  needsProfile?: boolean;
  children: (user: User) => ReactNode;
}

export function hasProfile(user: User | null): boolean {
  return Boolean(user?.displayName && user.placeId);
}

/** Asks for what is missing in the place of its content, so that the member ends up where they were going. */
export function MemberGate({ signInTitle, needsProfile, children }: Props): ReactNode {
  const t = useT();
  const user = useUser();
  if (!user)
    return (
      <FormScroll>
        <SignInForm title={signInTitle} />
      </FormScroll>
    );
  // What needs a profile is what others see, and a suspended member can only read.
  if (needsProfile && user.suspension)
    return (
      <FormScroll>
        <Suspension {...user.suspension} />
      </FormScroll>
    );
  if (needsProfile && !hasProfile(user)) {
    return (
      <FormScroll>
        <Heading>{t('account.introduce')}</Heading>
        <ProfileForm user={user} brief />
      </FormScroll>
    );
  }
  return children(user);
}
