import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { serverUrl } from '#src/utils/device/serverUrl';
import { HEARTBEAT_MS, LIVE_PATH } from '#src/utils/rules/offer/activityViews';

/** A proxy that holds the stream back shows in this time. */
const OPENING_MS = 5_000;
/** The request keeps all that it has read, so it is renewed now and then. */
const MOST_CHARACTERS = 200_000;

interface Listeners {
  onEvent: (event: EventSourceMessage) => void;
  /** With the status of the answer, or 0. */
  onEnd: (status: number) => void;
}

/** Returns the function that closes it. A phone's `fetch` cannot stream, and EventSource cannot send a token. */
export function openEventStream(headers: Record<string, string>, { onEvent, onEnd }: Listeners): () => void {
  const request = new XMLHttpRequest();
  const parser = createParser({ onEvent });
  let read = 0;
  let silence = setTimeout(end, OPENING_MS);

  function close(): void {
    clearTimeout(silence);
    request.onreadystatechange = null;
    request.abort();
  }

  function end(): void {
    const { status } = request;
    close();
    onEnd(status);
  }

  request.onreadystatechange = () => {
    const text = request.status === 200 && request.readyState > 2 ? request.responseText : '';
    if (text.length > read) {
      clearTimeout(silence);
      silence = setTimeout(end, 2.5 * HEARTBEAT_MS);
      parser.feed(text.slice(read));
      read = text.length;
    }
    if (request.readyState === 4 || read > MOST_CHARACTERS) end();
  };
  request.open('GET', serverUrl + LIVE_PATH);
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  request.send();
  return close;
}
