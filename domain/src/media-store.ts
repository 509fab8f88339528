export interface MediaFile {
  bytes: Uint8Array;
  contentType: 'image/jpeg' | 'image/png';
}

/** Private storage for photos and signatures. The company supplies the implementation. */
export interface MediaStore {
  /** Stores `file` atomically and returns its object key. Must be idempotent. */
  put(id: string, file: MediaFile): Promise<string>;
  /** Returns null if no object has `key`. */
  get(key: string): Promise<MediaFile | null>;
  /** Succeeds if no object has `key`. */
  remove(key: string): Promise<void>;
}
