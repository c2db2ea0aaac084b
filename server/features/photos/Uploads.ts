import pLimit, { type Limit } from 'p-limit';
import { Refusal } from '#server/infra/errors';
import { withSpool } from '#server/infra/storage/spool';
import { phrase } from '#src/utils/text/phrase';
import type { Decoders } from './Decoders';
import { DECODERS } from './Decoders';
import type { PhotoFiles } from './files';

const OPEN_FOR_MEMBER = 16;
const OPEN_IN_ALL = 128;

/** Bounds the uploads that are open, and shares the decoders fairly between their members. */
export class Uploads {
  private readonly members = new Map<number, { open: number; turns: Limit }>();
  private open = 0;

  constructor(
    private readonly dataDir: string,
    private readonly decoders: Decoders,
  ) {}

  /** Refuses before it reads a chunk if too many uploads are open. */
  async process(memberId: number, chunks: AsyncIterable<Buffer>): Promise<PhotoFiles> {
    const member = this.members.get(memberId) ?? { open: 0, turns: pLimit(DECODERS) };
    if (member.open >= OPEN_FOR_MEMBER)
      throw new Refusal(429, phrase('refusal.tooManyUploads', { max: OPEN_FOR_MEMBER }));
    if (this.open >= OPEN_IN_ALL) throw new Refusal(429, 'refusal.uploadsBusy');
    this.members.set(memberId, member);
    member.open++;
    this.open++;
    try {
      return await withSpool(this.dataDir, chunks, file => member.turns(() => this.decoders.photo(file)));
    } finally {
      this.open--;
      if (--member.open === 0) this.members.delete(memberId);
    }
  }
}
