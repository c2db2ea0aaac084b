import type { ReactNode } from 'react';
import { Picture, type PictureProps } from './Picture';
import { usePhotoHeaders } from './usePhotoHeaders';

/** A photo that the server may give only to some members. */
export function PrivatePicture(props: PictureProps): ReactNode {
  return <Picture {...props} headers={usePhotoHeaders(props.url)} />;
}
