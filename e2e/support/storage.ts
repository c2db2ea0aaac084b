import type { Member } from '../../server/testing/client';

/** What the web app has stored once this member is signed in. */
export function signedInStorage(origin: string, member: Member) {
  const localStorage = [
    { name: 'sessionToken', value: String(member.token) },
    { name: 'user', value: JSON.stringify(member.user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
