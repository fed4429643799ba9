export interface InboxFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  delete(): Promise<void>;
  /** Moves the file out of the inbox, and keeps it. */
  moveFileToInvalidDirectory(): Promise<void>;
}

/** The directory in which native code puts each file that the watch sends. */
export interface WatchInbox {
  /** Returns the complete files. */
  listFiles(): Promise<InboxFile[]>;
  /** Calls `listener` when a file arrives and when the app returns to the foreground. */
  onChange(listener: () => void): void;
  /** Also deletes the files that were moved to the invalid directory. */
  deleteAllFiles(): Promise<void>;
}
