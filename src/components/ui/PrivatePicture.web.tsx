import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { MissingPicture } from './MissingPicture';
import { Picture, type PictureProps } from './Picture';
import { pictureUrl } from '#src/utils/api/http';
import { usePictureRetry } from '#src/utils/hooks/usePictureRetry';
import { usePhotoHeaders } from './usePhotoHeaders';

/** An img cannot send a header, so the photo is fetched first and shown from memory. */
export function PrivatePicture({ url, ...props }: PictureProps): ReactNode {
  const headers = usePhotoHeaders(url);
  const { hasFailed, isWaiting, onError } = usePictureRetry(url);
  const [fetched, setFetched] = useState<{ url: string; copy: string } | null>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (isWaiting) return;
    const request = new AbortController();
    let copy: string | undefined;
    async function load(): Promise<void> {
      const response = await fetch(pictureUrl(url), { headers, signal: request.signal });
      if (!response.ok) return fail();
      copy = URL.createObjectURL(await response.blob());
      setFetched({ url, copy });
    }
    load().catch(() => request.signal.aborted || fail());
    return () => {
      request.abort();
      if (copy) URL.revokeObjectURL(copy);
    };
  }, [headers, isWaiting, url]);

  if (fetched?.url === url) return <Picture {...props} url={fetched.copy} />;
  return hasFailed && <MissingPicture />;
}
