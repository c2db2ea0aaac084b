import type { ReactNode } from 'react';
import { pictureUrl } from '../utils/api/http';
import type { PictureProps } from './Picture';

/** A plain img loads lazily, and tells other hosts nothing of the page that it is on. */
export function Picture({ url, fit, label = '', onError }: PictureProps): ReactNode {
  const style = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit } as const;
  return (
    <img
      src={pictureUrl(url)}
      alt={label}
      loading="lazy"
      decoding="async"
      referrerPolicy="no-referrer"
      draggable={false}
      onError={onError}
      style={style}
    />
  );
}
