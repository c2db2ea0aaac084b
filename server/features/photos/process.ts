import sharp from 'sharp';
import { LIMITS } from '../../../src/utils/rules/limits';
import { invalid } from '../../infra/errors';
import type { PhotoFiles } from './files';

const THUMBNAIL_EDGE = 480;
const WRONG_FORMAT = 'This file is not a photo that we can use. Choose a JPEG or PNG';

// No two uploads are alike, so a cache would only hold memory.
sharp.cache(false);

/** Upright JPEGs in two sizes. Both are written from bare pixels, so no metadata survives. */
export async function processPhoto(bytes: Buffer): Promise<PhotoFiles> {
  const { format, width, height } = await sharp(bytes.length ? bytes : Buffer.of(0), { limitInputPixels: false })
    .metadata()
    .catch(refuse(WRONG_FORMAT));
  if (format !== 'jpeg' && format !== 'png') throw invalid({ photo: WRONG_FORMAT });
  if (width * height > LIMITS.photoPixels)
    throw invalid({ photo: `A photo can have ${LIMITS.photoPixels / 1e6} megapixels at most` });

  const { data, info } = await sharp(bytes, { failOn: 'truncated', autoOrient: true })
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

function within(edge: number) {
  return { width: edge, height: edge, fit: 'inside', withoutEnlargement: true } as const;
}

function refuse(message: string): () => never {
  return () => {
    throw invalid({ photo: message });
  };
}
