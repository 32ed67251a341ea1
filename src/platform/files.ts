export interface FileEntry {
  name: string;
  byteCount: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** One flat directory of text files that the app can download again. */
export interface FileDirectory {
  /** Resolves to null when the file does not exist. */
  readText(name: string): Promise<string | null>;
  /** Replaces the file atomically. */
  writeText(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<FileEntry[]>;
}
