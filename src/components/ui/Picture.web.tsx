import { type ReactNode, useEffect } from 'react';
import { pictureUrl } from '#src/utils/api/http';
import { usePictureRetry } from '#src/utils/hooks/usePictureRetry';
import { MissingPicture } from './MissingPicture';
import type { PictureProps } from './Picture';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** A plain img loads lazily, and tells other hosts nothing of the page that it is on. */
export function Picture({ url, fit, label = '', placeholder = <MissingPicture /> }: PictureProps): ReactNode {
  const { hasFailed, isWaiting, retry, onLoad, onError } = usePictureRetry(url);
  useEffect(() => {
    if (!isWaiting) return;
    window.addEventListener('online', retry);
    return () => window.removeEventListener('online', retry);
  }, [isWaiting, retry]);

  return (
    <>
      {hasFailed && placeholder}
      {!isWaiting && (
        <img
          src={pictureUrl(url)}
          alt={label}
          loading="lazy"
          decoding="async"
          referrerPolicy="no-referrer"
          draggable={false}
          onLoad={onLoad}
          onError={onError}
          // A try that fails would flash the browser's own sign of a broken picture.
          style={{ ...FILL, objectFit: fit, opacity: hasFailed ? 0 : 1 }}
        />
      )}
    </>
  );
}
