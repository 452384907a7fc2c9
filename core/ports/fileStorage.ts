/**
 * The app's file system. Every `uri` is an absolute, percent-encoded `file://` URI. Writing creates
 * missing parent directories and is not atomic: a failed write can leave a partial file.
 */
export interface FileStorage {
  /** Persistent directory, with a trailing slash. Its location can change between launches. */
  readonly documentDirectoryUri: string;
  /** Directory that the system may clear, with a trailing slash. */
  readonly cacheDirectoryUri: string;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Reads up to `length` bytes from `offset`, without loading the rest of the file. */
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** `sourceUri` may also be a `content://` URI. `destinationUri` must not exist. */
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  /** `destinationUri` must not exist. */
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file, or a directory (trailing slash) with its contents. It may be missing. */
  remove(uri: string): Promise<void>;
  /** Size in bytes, or null when the file is missing. */
  getSize(uri: string): number | null;
  /** URIs of the files in the directory and its subdirectories; empty when it is missing. */
  listFiles(directoryUri: string): Promise<string[]>;
  getAvailableBytes(): number;
  /** URI from which an image or video view loads the file. */
  getSourceUri(uri: string): string;
}
