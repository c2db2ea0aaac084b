export type PhotoSource = 'camera' | 'library';

/** A picture that is still on the device. */
export interface LocalPhoto {
  uri: string;
  bytes: number;
}
