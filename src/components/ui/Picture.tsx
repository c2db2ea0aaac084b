import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { pictureUrl } from '#src/utils/api/http';
import { usePictureRetry } from '#src/utils/hooks/usePictureRetry';
import { MissingPicture } from './MissingPicture';

export interface PictureProps {
  url: string;
  fit: 'cover' | 'contain';
  /** Without one, the picture is decoration. */
  label?: string;
  /** Shown for as long as the picture cannot be loaded. */
  placeholder?: ReactNode;
  /** Only a phone can send them. */
  headers?: Record<string, string>;
}

/** Fills its parent, and keeps trying until it has loaded. */
export function Picture({ url, fit, label, headers, placeholder = <MissingPicture /> }: PictureProps): ReactNode {
  const { hasFailed, isWaiting, onLoad, onError } = usePictureRetry(url);
  return (
    <>
      {hasFailed && placeholder}
      {!isWaiting && (
        <Image
          source={{ uri: pictureUrl(url), headers }}
          resizeMode={fit}
          alt={label}
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
