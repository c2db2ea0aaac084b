import { LRUCache } from 'lru-cache';
import type { Context } from '#server/context';
import type { Streams } from '#server/features/notifications/Streams';
import type { RecentActivity } from '#server/infra/http/RecentActivity';

/** A reader who has left counts as there for this long, which at worst makes their mail a few seconds later. */
const OPEN_MS = 45_000;
/** More than the few seconds by which clocks may differ. */
const RENEW_BEFORE_MS = 15_000;
const READERS_REMEMBERED = 50_000;

/** Who may be about to read a message: they have a stream here, or have just read the conversation at any process. */
export class Presence {
  private readonly notedUntil = new LRUCache<string, number>({ max: READERS_REMEMBERED });

  constructor(
    private readonly context: Context,
    private readonly activity: RecentActivity,
    private readonly streams: Pick<Streams, 'isOpenFor'>,
  ) {}

  see(conversationId: number, memberId: number): void {
    const [name, now] = [nameOf(conversationId, memberId), this.context.now()];
    if (this.isNotedHere(name, now + RENEW_BEFORE_MS)) return;
    this.notedUntil.set(name, now + OPEN_MS);
    this.activity
      .noteUntil(name, now + OPEN_MS)
      .catch((error: Error) => this.context.log(`An open conversation was not noted: ${error.message}`));
  }

  async hasOpen(context: Context, conversationId: number, memberId: number): Promise<boolean> {
    const name = nameOf(conversationId, memberId);
    return (
      this.streams.isOpenFor(memberId) || this.isNotedHere(name, context.now()) || this.activity.isNoted(context, name)
    );
  }

  private isNotedHere(name: string, time: number): boolean {
    return (this.notedUntil.get(name) ?? 0) > time;
  }
}

function nameOf(conversationId: number, memberId: number): string {
  return `open ${conversationId} ${memberId}`;
}
