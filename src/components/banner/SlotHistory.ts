/**
 * How the slots of a list fared. A list unmounts its far rows, and one that came back with another height would move
 * the cards in view.
 */
export class SlotHistory {
  private readonly outcomes = new Map<number, { failedIn: string | null }>();
  private hasLatestFailed = false;

  /** `failedIn` is the round of the failure, or null for a banner that loaded. */
  record(slot: number, failedIn: string | null): void {
    this.outcomes.set(slot, { failedIn });
    this.hasLatestFailed = failedIn !== null;
  }

  failedIn(slot: number): string | null {
    return this.outcomes.get(slot)?.failedIn ?? null;
  }

  /** A slot is likely to fare as it did before, and a new one as the latest did. */
  expectsBanner(slot: number, isOffline: boolean): boolean {
    return this.outcomes.has(slot) ? this.failedIn(slot) === null : !this.hasLatestFailed && !isOffline;
  }
}
