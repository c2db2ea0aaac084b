/** A few of the app's polls. */
const OPEN_MS = 6_000;

/**
 * Who has which conversation open. It is in memory because a poll must cost no write. A reader who polls another
 * process counts as away, which at worst brings them a mail that they did not need.
 */
export class Presence {
  /** The oldest first. */
  private readonly seenAt = new Map<string, number>();

  constructor(private readonly now: () => number) {}

  see(conversationId: number, memberId: number): void {
    const key = keyOf(conversationId, memberId);
    this.seenAt.delete(key);
    this.seenAt.set(key, this.now());
    for (const [oldest, time] of this.seenAt) {
      if (this.isRecent(time)) break;
      this.seenAt.delete(oldest);
    }
  }

  hasOpen(conversationId: number, memberId: number): boolean {
    return this.isRecent(this.seenAt.get(keyOf(conversationId, memberId)) ?? -Infinity);
  }

  private isRecent(time: number): boolean {
    return time > this.now() - OPEN_MS;
  }
}

function keyOf(conversationId: number, memberId: number): string {
  return `${conversationId} ${memberId}`;
}
