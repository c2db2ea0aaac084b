/** Bytes under keys such as `ab/name.jpg`. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. If it is interrupted, part of them may stay under the key. */
  put: (key: string, bytes: Buffer) => Promise<void>;
  get: (key: string) => Promise<Buffer | null>;
  /** A key that holds nothing is no error. */
  remove: (key: string) => Promise<void>;
}
