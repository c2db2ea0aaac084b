import type { Photo } from '#src/utils/rules/ad/cardViews';
import { inSize } from '#src/utils/rules/game/pictureUrls';
import type { Translator } from '#src/utils/text/translator';

export interface Slide {
  url: string;
  thumbnailUrl: string;
  label: string;
  caption: string;
}

/** The seller's photos, and then the catalogue's screenshots. */
export function slidesOf(t: Translator, photos: Photo[], screenshotUrls: string[]): Slide[] {
  const pictures = [
    ...photos.map((photo, index) => ({ ...photo, kind: t('gallery.photo'), index })),
    ...screenshotUrls.map((url, index) => ({
      url,
      thumbnailUrl: inSize(url, 'small'),
      kind: t('gallery.screenshot'),
      index,
    })),
  ];
  return pictures.map(({ url, thumbnailUrl, kind, index }, place) => ({
    url,
    thumbnailUrl,
    label: `${kind} ${index + 1}`,
    caption: `${kind} · ${place + 1}/${pictures.length}`,
  }));
}
