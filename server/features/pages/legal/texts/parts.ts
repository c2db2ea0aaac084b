// What the built-in pages share. They are code, so that each figure in them is the one that the server uses.
import { escapeMarkdown } from '#server/features/pages/legal/markdown';
import type { Settings } from '#server/settings';
import { DAY, MINUTE } from '#src/utils/rules/core/time';

export const days = (ms: number): string => `${ms / DAY} days`;
export const minutes = (ms: number): string => `${ms / MINUTE} minutes`;

function mailLink(email: string): string {
  return `[${escapeMarkdown(email)}](<mailto:${email.split('@').map(encodeURIComponent).join('@')}>)`;
}

export function operatorDetails({ demo, operator: { name, address, email } }: Settings): string {
  const given = (text: string | null): string =>
    text === null ? 'not given by the operator' : escapeMarkdown(text.replace(/,?\s*[\r\n]\s*/g, ', '));
  return `${demo ? 'This is a demo: its ads and sellers are samples.\n' : ''}
- **Name:** ${given(name)}
- **Postal address:** ${given(address)}
- **E-mail:** ${email === null ? given(email) : mailLink(email)}`;
}

/** Ends a sentence such as “Write to …”. */
export function operatorContact({ operator: { email } }: Settings): string {
  return email === null ? 'the operator, who has not given an e-mail address yet' : mailLink(email);
}
