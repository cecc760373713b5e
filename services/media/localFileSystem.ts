/** Files on this device. A uri comes from a picker or from getPersistedUri. */
export interface LocalFileSystem {
  /** Throws file_missing when uri does not exist. */
  getSizeBytes(uri: string): Promise<number>;
  /** Loads only the given range. Throws file_missing when uri does not exist. */
  readBytes(uri: string, offsetBytes: number, sizeBytes: number): Promise<Uint8Array<ArrayBuffer>>;
  /**
   * Moves a picked file out of the cache that the system may purge, and returns its file name.
   * Store the name, not the uri: iOS changes the app's directory on each update.
   */
  persistFile(uri: string): Promise<string>;
  /** Throws file_missing when fileName does not exist. */
  getPersistedUri(fileName: string): Promise<string>;
  /** Succeeds when fileName does not exist. */
  deletePersistedFile(fileName: string): Promise<void>;
}
