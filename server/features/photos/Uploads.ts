import pLimit, { type Limit } from 'p-limit';
import { Refusal } from '../../infra/errors';

/** A decoded photo can take a hundred megabytes and more, so uploads take turns. */
const DECODERS = 2;
const OPEN_FOR_MEMBER = 16;
const OPEN_IN_ALL = 256;

/** Bounds the uploads that are open, and shares the decoders fairly between their members. */
export class Uploads {
  private readonly decoders = pLimit(DECODERS);
  private readonly members = new Map<number, { open: number; turns: Limit }>();
  private open = 0;

  /** `inTurn` runs the costly part of the work once a decoder is free. */
  async admit<Result>(
    memberId: number,
    work: (inTurn: <Value>(decode: () => Promise<Value>) => Promise<Value>) => Promise<Result>,
  ): Promise<Result> {
    const member = this.members.get(memberId) ?? { open: 0, turns: pLimit(DECODERS) };
    if (member.open >= OPEN_FOR_MEMBER) throw new Refusal(429, `Upload ${OPEN_FOR_MEMBER} photos at a time at most`);
    if (this.open >= OPEN_IN_ALL) throw new Refusal(429, 'Many photos are being uploaded. Try again in a moment');
    this.members.set(memberId, member);
    member.open++;
    this.open++;
    try {
      return await work(decode => member.turns(() => this.decoders(decode)));
    } finally {
      this.open--;
      if (--member.open === 0) this.members.delete(memberId);
    }
  }
}
