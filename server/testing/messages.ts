import type { ChatMessage } from '#src/utils/rules/offer/conversationViews';
import type { Caller } from './client';

/** A buyer's message about an ad. */
export function ask(buyer: Caller, ad: { id: string }, text: string = 'Is the case included?'): Promise<ChatMessage> {
  return buyer.ok('POST', `/ads/${ad.id}/messages`, { text });
}

export function write(member: Caller, conversationId: string, text: string = 'One more thing'): Promise<ChatMessage> {
  return member.ok('POST', `/conversations/${conversationId}/messages`, { text });
}

/** The texts of the first page, which marks the conversation read. */
export async function read(member: Caller, conversationId: string): Promise<string[]> {
  return (await member.get(`/conversations/${conversationId}/messages`)).items.map(
    (message: ChatMessage) => message.text,
  );
}

export async function allPages(member: Caller, path: string): Promise<unknown[]> {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await member.get(`${path}?cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** The ids of the conversations that a mail links to. */
export function linksIn(mail: { text: string }): string[] {
  return [...mail.text.matchAll(/https:\/\/games\.example\/conversation\/(\d+)/g)].map(([, id]) => id);
}
