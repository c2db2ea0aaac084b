import type { PlatformId } from './platforms';

// What can be asked of the address of a catalogue picture. Any other address stays as it is.

export const PICTURE_SIZES = ['small', 'large'] as const;
export type PictureSize = (typeof PICTURE_SIZES)[number];

function asking(url: string, name: string, value: string): string {
  if (!url.startsWith('/games/') || url.includes(`${name}=`)) return url;
  return `${url}${url.includes('?') ? '&' : '?'}${name}=${value}`;
}

/** Unless it is asked for in a size, a cover is small and a screenshot large. */
export function inSize(url: string, size: PictureSize): string {
  return asking(url, 'size', size);
}

/** The server gives that platform's cover if it has one. */
export function forPlatform(url: string, platformId: PlatformId): string {
  return asking(url, 'platform', platformId);
}

/** Leaves out those of other platforms, since a handheld's version looks nothing like a console's. */
export function screenshotsOn(urls: string[], platformId: PlatformId): string[] {
  return urls.filter(
    url => !url.startsWith('/games/') || forPlatform(url, platformId).endsWith(`platform=${platformId}`),
  );
}
