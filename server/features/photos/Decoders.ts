import pLimit from 'p-limit';
import workerpool from 'workerpool';
import type { PictureFiles } from '#server/features/catalogue/pictures/kept';
import { invalid } from '#server/infra/errors';
import type { Decoded } from './decoder';
import type { PhotoFiles } from './files';

/** Two, both on the costliest photos allowed, take a busy server past 600 MB. */
export const DECODERS = 1;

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

export class Decoders {
  private readonly pool = decoderPool();
  /** The catalogue gets the share of one member. */
  private readonly catalogueTurns = pLimit(DECODERS);

  async photo(file: string): Promise<PhotoFiles> {
    const decoded: Decoded = await this.pool.exec('decode', [file, 'photo']);
    if ('problem' in decoded) throw invalid({ photo: decoded.problem });
    return decoded;
  }

  async cataloguePicture(file: string): Promise<PictureFiles | null> {
    const decoded: Decoded = await this.catalogueTurns(() => this.pool.exec('decode', [file, 'catalogue']));
    return 'problem' in decoded ? null : { large: decoded.image, small: decoded.thumbnail };
  }

  async close(): Promise<void> {
    await this.pool.terminate(true);
  }
}
