import pLimit, { type Limit } from 'p-limit';
import { LIMITS } from '../../../src/utils/rules/limits';
import { Refusal } from '../../infra/errors';

/** Decoding can take 150 MB, and the allocator keeps much of it for each thread that has done so. */
const DECODERS = 1;
const OPEN_FOR_MEMBER = 16;
const OPEN_IN_ALL = 256;

/** The buffer has room for any upload, and is the next one's afterwards. */
type Decode<Value> = (buffer: Buffer) => Promise<Value>;

/** Bounds the uploads that are open, and shares the decoders fairly between their members. */
export class Uploads {
  private readonly decoders = pLimit(DECODERS);
  private readonly members = new Map<number, { open: number; turns: Limit }>();
  private readonly spareBuffers: Buffer[] = [];
  private open = 0;

  /** `inTurn` runs the costly part of the work once a decoder is free. */
  async admit<Result>(
    memberId: number,
    work: (inTurn: <Value>(decode: Decode<Value>) => Promise<Value>) => Promise<Result>,
  ): Promise<Result> {
    const member = this.members.get(memberId) ?? { open: 0, turns: pLimit(DECODERS) };
    if (member.open >= OPEN_FOR_MEMBER) throw new Refusal(429, `Upload ${OPEN_FOR_MEMBER} photos at a time at most`);
    if (this.open >= OPEN_IN_ALL) throw new Refusal(429, 'Many photos are being uploaded. Try again in a moment');
    this.members.set(memberId, member);
    member.open++;
    this.open++;
    try {
      return await work(decode => member.turns(() => this.decoders(() => this.withBuffer(decode))));
    } finally {
      this.open--;
      if (--member.open === 0) this.members.delete(memberId);
    }
  }

  /** A new buffer for each upload would leave hundreds of megabytes waiting for the garbage collector. */
  private async withBuffer<Value>(decode: Decode<Value>): Promise<Value> {
    const buffer = this.spareBuffers.pop() ?? Buffer.allocUnsafeSlow(LIMITS.photoBytes);
    try {
      return await decode(buffer);
    } finally {
      this.spareBuffers.push(buffer);
    }
  }
}
