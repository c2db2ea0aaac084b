import pLimit, { type Limit } from 'p-limit';
import workerpool from 'workerpool';
import { invalid, Refusal } from '#server/infra/errors';
import { withSpool } from '#server/infra/storage/spool';
import { phrase } from '#src/utils/text/phrase';
import type { Decoded } from './decoder';
import type { PhotoFiles } from './files';

/** Two, both on the costliest photos allowed, take a busy server past 600 MB. */
const DECODERS = 1;
const OPEN_FOR_MEMBER = 16;
const OPEN_IN_ALL = 128;

/**
 * Decoding takes up to 160 MB, which glibc would keep for each thread that has done so. In processes of their own,
 * decoders can be told to give it back, and one that dies on a file takes nothing else with it.
 */
function decoderPool(): workerpool.Pool {
  const program = require.resolve('./decoder');
  return workerpool.pool(program, {
    workerType: 'process',
    maxWorkers: DECODERS,
    forkOpts: {
      serialization: 'advanced',
      execArgv: ['--expose-gc', ...(program.endsWith('.ts') ? ['--import', 'tsx'] : [])],
      env: { PATH: process.env.PATH, MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: String(2 ** 17) },
    },
  });
}

/** Bounds the uploads that are open, and shares the decoders fairly between their members. */
export class Uploads {
  private readonly decoders = decoderPool();
  private readonly members = new Map<number, { open: number; turns: Limit }>();
  private open = 0;

  constructor(private readonly dataDir: string) {}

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
      return await withSpool(this.dataDir, chunks, file => member.turns(() => this.decode(file)));
    } finally {
      this.open--;
      if (--member.open === 0) this.members.delete(memberId);
    }
  }

  async close(): Promise<void> {
    await this.decoders.terminate(true);
  }

  private async decode(file: string): Promise<PhotoFiles> {
    const decoded: Decoded = await this.decoders.exec('decode', [file]);
    if ('problem' in decoded) throw invalid({ photo: decoded.problem });
    return decoded;
  }
}
