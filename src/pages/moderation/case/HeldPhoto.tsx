import type { ReactNode } from 'react';
import { Picture, type PictureProps } from '#src/components/ui/Picture';
import { usePhotoHeaders } from './usePhotoHeaders';

/** A photo that may be served to moderators only. */
export function HeldPhoto(props: PictureProps): ReactNode {
  return <Picture {...props} headers={usePhotoHeaders(props.url)} />;
}
