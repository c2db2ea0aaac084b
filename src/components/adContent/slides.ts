import type { Photo } from '#src/utils/rules/ad/cardViews';

export interface Slide {
  url: string;
  thumbnailUrl: string;
  label: string;
  caption: string;
}

/** The seller's photos, and then the catalogue's screenshots. */
export function slidesOf(photos: Photo[], screenshotUrls: string[]): Slide[] {
  const pictures = [
    ...photos.map((photo, index) => ({ ...photo, kind: 'Seller’s photo', index })),
    ...screenshotUrls.map((url, index) => ({ url, thumbnailUrl: url, kind: 'Screenshot', index })),
  ];
  return pictures.map(({ url, thumbnailUrl, kind, index }, place) => ({
    url,
    thumbnailUrl,
    label: `${kind} ${index + 1}`,
    caption: `${kind} · ${place + 1}/${pictures.length}`,
  }));
}
