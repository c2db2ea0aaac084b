import type { Unsubscribe } from '@reduxjs/toolkit';
import type { Activity } from '#src/utils/rules/offer/activityViews';
import { refreshProfile } from '#src/utils/state/refreshProfile';
import { watch, type RootState, type Store } from '#src/utils/state/store';
import { api } from './api';
import { openEventStream } from './eventStream';

// One stream for the open app. An event says what to read again, so that each fact still has one source.

type Tags = Parameters<typeof api.util.invalidateTags>[0];

const ALL_THAT_IS_LIVE: Tags = ['Offers', 'Messages', 'Ad', 'MyAds'];
const RETRY_MS = 2_000;

/** Most events are a message or its being seen, so those read as little as they can. */
function outdatedBy({ kind, isMine, conversationId, adId }: Activity): Tags {
  if (kind === 'message')
    return [...(isMine ? [] : ['Badges' as const]), 'Conversations', { type: 'Messages', id: conversationId ?? '' }];
  if (kind === 'alert') return ['Badges', 'Wishlist'];
  return conversationId && !adId ? ['Badges', 'Conversations'] : ['Offers', 'Ad', 'MyAds'];
}

/** A browser keeps only six connections to a host, so an app that is out of view lets go of its stream. */
function wantedFor({ session, connection, api: { config } }: RootState): string | null {
  return config.focused && !connection.offline ? session.token : null;
}

export function followLive(store: Store): Unsubscribe {
  const { dispatch, getState } = store;
  let stop = (): void => {};

  function connect(token: string, afterId?: string): void {
    let lastId = afterId;
    let wasReady = false;
    const headers = { Authorization: `Bearer ${token}`, ...(afterId && { 'Last-Event-ID': afterId }) };
    stop = openEventStream(headers, {
      onEvent({ id, event, data }) {
        lastId = id;
        wasReady = true;
        if (event !== 'ready') dispatch(api.util.invalidateTags(outdatedBy(JSON.parse(data))));
        // A stream that does not resume has missed whatever came since the screens were read.
        else if (!afterId) dispatch(api.util.invalidateTags(ALL_THAT_IS_LIVE));
      },
      onEnd(status) {
        // Spread out, so that the apps of a restarted server do not all return at once.
        const timer = setTimeout(
          () => connect(token, lastId),
          RETRY_MS * (wasReady ? Math.random() : 1 + Math.random()),
        );
        stop = () => clearTimeout(timer);
        if (status === 401) void dispatch(refreshProfile);
        // Where no stream gets through, each try reads again instead.
        else if (!wasReady) dispatch(api.util.invalidateTags(ALL_THAT_IS_LIVE));
      },
    });
  }

  function follow(token: string | null): void {
    stop();
    if (token) connect(token);
  }

  follow(wantedFor(getState()));
  const unwatch = watch(store, wantedFor, follow);
  return () => {
    unwatch();
    stop();
  };
}
