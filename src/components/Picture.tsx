import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { pictureUrl } from '../utils/api/http';

export interface PictureProps {
  url: string;
  fit: 'cover' | 'contain';
  /** Without one, the picture is decoration. */
  label?: string;
  onError?: () => void;
}

/** Fills its parent. */
export function Picture({ url, fit, label, onError }: PictureProps): ReactNode {
  return (
    <Image
      source={{ uri: pictureUrl(url) }}
      resizeMode={fit}
      alt={label}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
