/** One user's durable files. Callers store file names, because the iOS container path changes on update. */
export interface FileStorage {
  /** Copies a picker's or the camera's temporary file. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  writeBytes(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readBytes(fileName: string): Promise<Uint8Array<ArrayBuffer>>;
  readBase64(fileName: string): Promise<string>;
  /** Returns a URI to display or share, or null if the file does not exist. */
  findUri(fileName: string): Promise<string | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
