import { createParser } from 'eventsource-parser';
import type { Activity } from '#src/utils/rules/offer/activityViews';
import { eventually } from './fixtures';

/** A member's live stream, with all that has come over it. */
export async function listen({ url, token }: { url: string; token?: string }, afterId?: string) {
  const connection = new AbortController();
  const headers = { authorization: `Bearer ${token}`, ...(afterId && { 'last-event-id': afterId }) };
  const response = await fetch(`${url}/me/events`, { headers, signal: connection.signal });
  const stream = {
    status: response.status,
    events: [] as Activity[],
    lastId: '',
    hasEnded: false,
    close: () => connection.abort(),
  };
  const parser = createParser({
    onEvent({ id, event, data }) {
      stream.lastId = id!;
      if (event !== 'ready') stream.events.push(JSON.parse(data));
    },
  });
  void response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: text => parser.feed(text) }))
    .catch(() => {})
    .finally(() => (stream.hasEnded = true));
  await eventually(() => stream.lastId || stream.hasEnded);
  return stream;
}
