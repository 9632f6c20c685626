/** A file being written. Nothing appears under its path until `finish` resolves. */
export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  finish(): Promise<void>;
  abandon(): Promise<void>;
}

/** The app's private files. Paths are relative to its document directory, as `directory/name`. */
export interface FileStore {
  freeBytes(): Promise<number>;
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** Fewer than `length` bytes come back only at the end of the file. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** The same range for the engine, encoded by the platform: in script that would hold up the interface. */
  readBase64(path: string, offset: number, length: number): Promise<string>;
  create(path: string): Promise<FileWriter>;
  copy(fromPath: string, toPath: string): Promise<void>;
  /** Also removes an unfinished write to the path. A missing file is no error. */
  remove(path: string): Promise<void>;
  /** The paths of the files in a directory. */
  list(directory: string): Promise<string[]>;
  /** An address that an image view can show, valid until it is released. */
  display(path: string): Promise<{ uri: string; release(): void }>;
}

export async function writeFile(files: FileStore, path: string, bytes: Uint8Array): Promise<void> {
  const writer = await files.create(path);
  try {
    await writer.write(bytes);
    await writer.finish();
  } catch (error) {
    await writer.abandon();
    throw error;
  }
}
