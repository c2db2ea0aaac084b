// The program of a decoder process: see Uploads.ts.
import sharp, { type Metadata } from 'sharp';
import workerpool from 'workerpool';
import { invalid } from '#server/infra/errors';
import { count } from '#server/infra/text/terminal';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { PhotoFiles } from './files';

const THUMBNAIL_EDGE = 480;
const MAX_PNG_WIDTH = 12_000;
const MAX_WHOLE_BYTES = 150e6;
const WRONG_FORMAT = 'This file is not a photo that we can use. Choose a JPEG or PNG';

// No two uploads are alike, so a cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

/** Upright JPEGs in two sizes. Both are written from bare pixels, so no metadata survives. */
async function processPhoto(file: string): Promise<PhotoFiles> {
  checkCost(await sharp(file, { limitInputPixels: false }).metadata().catch(refuse(WRONG_FORMAT)));

  const { data, info } = await sharp(file, { failOn: 'truncated', autoOrient: true })
    .resize(within(LIMITS.photoEdge))
    .flatten({ background: '#ffffff' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse('This photo is damaged. Choose another JPEG or PNG'));

  const encode = (edge: number): Promise<Buffer> =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(within(edge))
      .jpeg({ quality: 80 })
      .toBuffer();
  const [image, thumbnail] = await Promise.all([encode(LIMITS.photoEdge), encode(THUMBNAIL_EDGE)]);
  return { image, thumbnail };
}

/** A small file can stand for a huge picture, so the header decides what decoding it would take. */
function checkCost({ format, width, height, channels, depth, isProgressive, chromaSubsampling }: Metadata): void {
  if (format !== 'jpeg' && format !== 'png') throw invalid({ photo: WRONG_FORMAT });
  if (width * height > LIMITS.photoPixels)
    throw invalid({ photo: `A photo can have ${LIMITS.photoPixels / 1e6} megapixels at most` });
  // A PNG cannot be read at a smaller scale, and a thousand of its rows are held at a time.
  if (format === 'png' && width > MAX_PNG_WIDTH)
    throw invalid({ photo: `A PNG can be ${count(MAX_PNG_WIDTH)} pixels wide at most. Save it as a JPEG` });

  // An interlaced picture is held whole: a PNG as its samples, a JPEG as two bytes for each of them.
  // The header calls any halving of the colours 4:2:0, so count on the mildest.
  const samples = chromaSubsampling === '4:2:0' ? channels - 1 : channels;
  const bytesPerPixel = samples * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
  if (isProgressive && width * height * bytesPerPixel > MAX_WHOLE_BYTES) {
    const megapixels = Math.floor(MAX_WHOLE_BYTES / bytesPerPixel / 1e6);
    throw invalid({
      photo: `An interlaced or progressive photo like this can have ${megapixels} megapixels at most. Save it smaller, or as a plain JPEG`,
    });
  }
}

function within(edge: number) {
  return { width: edge, height: edge, fit: 'inside', withoutEnlargement: true } as const;
}

function refuse(message: string): () => never {
  return () => {
    throw invalid({ photo: message });
  };
}

// The pixels lie outside the heap, so V8 would let many photos' worth pile up before collecting them.
workerpool.worker({
  processPhoto: (file: string) => processPhoto(file).finally(() => setImmediate(() => globalThis.gc?.())),
});
