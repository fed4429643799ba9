export interface InputFile {
  sizeBytes: number;
  /** Returns the name that the user knows the file by. Never rejects. */
  readName(): Promise<string>;
  /** Returns at most `byteCount` bytes from `offset`; fewer at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** The app's own copy of a file, in the cache. */
export interface CachedFile extends InputFile {
  /** Call it when the file has been read. Never throws. */
  deleteCopy(): void;
}

export interface FilePicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { isMultiple: boolean }): Promise<CachedFile[]>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  /** Produces the content by calling `append` for each chunk. A rejection cancels the share. */
  writeContent(append: (chunk: string | Uint8Array) => Promise<void>): Promise<void>;
}

export interface FileSharing {
  /** Writes `file` to the cache and opens the share sheet. Also resolves when the user cancels. */
  shareFile(file: OutputFile): Promise<void>;
  /** Opens the share sheet with `text` as a message. Also resolves when the user cancels. */
  shareText(text: string): Promise<void>;
  /** Deletes every cached copy of the user's data: shared files, captures and picked files. */
  deleteCachedFiles(): Promise<void>;
}
