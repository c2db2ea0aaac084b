// The program of a decoder process: see Decoders.ts.
import sharp, { type Metadata } from 'sharp';
import workerpool from 'workerpool';
import { invalid, Refusal } from '#server/infra/errors';
import { LIMITS } from '#src/utils/rules/core/limits';
import { phrase, type Phrase } from '#src/utils/text/phrase';
import type { PhotoFiles } from './files';

const KINDS = {
  photo: { formats: ['jpeg', 'png'], edges: [LIMITS.photoEdge, 480], jpeg: { quality: 80 } },
  // A page of cards loads two dozen covers, so these are pressed harder.
  catalogue: { formats: ['jpeg', 'png', 'webp', 'gif'], edges: [960, 320], jpeg: { quality: 72, mozjpeg: true } },
};
type Kind = keyof typeof KINDS;
const MAX_PNG_WIDTH = 12_000;
const MAX_WHOLE_BYTES = 150e6;
const WRONG_FORMAT = 'refusal.photoFormat';

// No two uploads are alike, so a cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

/** Upright JPEGs in two sizes. Both are written from bare pixels, so no metadata survives. */
async function processPhoto(file: string, kind: Kind): Promise<PhotoFiles> {
  const { formats, edges, jpeg } = KINDS[kind];
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(refuse(WRONG_FORMAT));
  if (!formats.includes(header.format)) throw invalid({ photo: WRONG_FORMAT });
  checkCost(header);

  const { data, info } = await sharp(file, { failOn: 'truncated', autoOrient: true })
    .resize(within(edges[0]))
    .flatten({ background: '#ffffff' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse('refusal.photoDamaged'));

  const encode = (edge: number): Promise<Buffer> =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(within(edge))
      .jpeg(jpeg)
      .toBuffer();
  const [image, thumbnail] = await Promise.all(edges.map(encode));
  return { image, thumbnail };
}

/** A small file can stand for a huge picture, so the header decides what decoding it would take. */
function checkCost({ format, width, height, channels, depth, isProgressive, chromaSubsampling }: Metadata): void {
  if (width * height > LIMITS.photoPixels)
    throw invalid({ photo: phrase('refusal.photoPixels', { max: LIMITS.photoPixels / 1e6 }) });
  // A PNG cannot be read at a smaller scale, and a thousand of its rows are held at a time.
  if (format === 'png' && width > MAX_PNG_WIDTH)
    throw invalid({ photo: phrase('refusal.pngTooWide', { max: MAX_PNG_WIDTH }) });

  // An interlaced picture is held whole: a PNG as its samples, a JPEG as two bytes for each of them.
  // The header calls any halving of the colours 4:2:0, so count on the mildest.
  const samples = chromaSubsampling === '4:2:0' ? channels - 1 : channels;
  const bytesPerPixel = samples * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
  // So are WebP and GIF.
  const isHeldWhole = isProgressive || format === 'webp' || format === 'gif';
  if (isHeldWhole && width * height * bytesPerPixel > MAX_WHOLE_BYTES) {
    const megapixels = Math.floor(MAX_WHOLE_BYTES / bytesPerPixel / 1e6);
    throw invalid({
      photo: phrase('refusal.progressivePixels', { megapixels }),
    });
  }
}

function within(edge: number) {
  return { width: edge, height: edge, fit: 'inside', withoutEnlargement: true } as const;
}

function refuse(problem: Phrase): () => never {
  return () => {
    throw invalid({ photo: problem });
  };
}

/** A refusal is sent as a result, since an error loses its class and its parameters between processes. */
export type Decoded = PhotoFiles | { problem: Phrase };

async function decode(file: string, kind: Kind): Promise<Decoded> {
  try {
    return await processPhoto(file, kind);
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.problem };
    throw error;
  } finally {
    // The pixels lie outside the heap, so V8 would let many photos' worth pile up before collecting them.
    setImmediate(() => globalThis.gc?.());
  }
}

workerpool.worker({ decode });
