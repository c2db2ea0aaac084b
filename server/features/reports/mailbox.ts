import { digest } from '#server/features/members/sessions';

/** Many providers ignore dots and a `+tag`, so one mailbox has endless addresses. */
export function mailboxHash(address: string): string {
  const [name, domain] = address.split('@');
  return digest(`${name.split('+')[0].replaceAll('.', '')}@${domain}`);
}
