import { UserError } from '#server/infra/errors';
import { iconPath } from '#src/utils/rules/core/site';
import { DEFAULT_PICTURE } from './previews/preview';

export const ICON_SIZES = [192, 512];

/** PNG files by their paths, in place of the built ones. */
export type OwnIcons = Map<string, Buffer>;

/** A system that cuts its own shape keeps only the middle of a maskable icon. */
const SAFE_SHARE = 0.7;
const CLEAR = '#0000';

/** Draws the operator's icon in every form that a page names. */
export async function ownIcons(file: string | null): Promise<OwnIcons> {
  const icons: OwnIcons = new Map();
  if (!file) return icons;
  const { default: sharp } = await import('sharp');
  const scaled = (size: number): Promise<Buffer> =>
    sharp(file, { density: 300, autoOrient: true })
      .resize(size, size, { fit: 'contain', background: CLEAR })
      .png()
      .toBuffer()
      .catch((error: Error) => {
        throw new UserError(`SITE_ICON must name a PNG, JPEG, WebP or SVG file (${error.message})`);
      });
  const onWhite = async (width: number, height: number): Promise<Buffer> =>
    sharp({ create: { width, height, channels: 3, background: 'white' } })
      .composite([{ input: await scaled(Math.round(SAFE_SHARE * height)) }])
      .png()
      .toBuffer();
  for (const size of ICON_SIZES)
    icons.set(iconPath('any', size), await scaled(size)).set(iconPath('maskable', size), await onWhite(size, size));
  return icons.set(DEFAULT_PICTURE, await onWhite(1200, 630));
}
