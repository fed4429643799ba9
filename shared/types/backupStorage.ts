import type { InputFile } from './files';
import type { SqlConnection, SqlExecutor } from './sqlConnection';

export interface StoredFile {
  name: string;
  sizeBytes: number;
}

export interface SnapshotConnection extends SqlExecutor {
  closeAsync(): Promise<void>;
}

/** Database files in the app's private storage, by name. The live database is not one of them. */
export interface SnapshotStore {
  /** Precedes any other call. Has no effect if the store exists. */
  createDirectory(): Promise<void>;
  listFiles(): Promise<StoredFile[]>;
  /** Copies the last commit of the live database, without blocking its reads or writes. */
  copyLiveDatabase(name: string): Promise<void>;
  /** Makes `name` the content of the open live database, in one commit, or rejects. */
  overwriteLiveDatabase(name: string): Promise<void>;
  /** Closes the live database, renames its file to `displacedName`, and moves `name` to its path. */
  replaceLiveFile(name: string, displacedName: string): Promise<void>;
  /** Closes the live database, and returns its file. */
  readLiveFile(): Promise<Pick<InputFile, 'readBytes'>>;
  /** Opens the file, or creates an empty database with that name. */
  openDatabase(name: string): Promise<SnapshotConnection>;
  importFile(file: InputFile, name: string): Promise<void>;
  copyFile(name: string, newName: string): Promise<void>;
  renameFile(name: string, newName: string): Promise<void>;
  /** Resolves to the file's SHA-256 digest, in lower-case hexadecimal. */
  computeDigest(name: string): Promise<string>;
  /** Has no effect if the file does not exist. */
  deleteFile(name: string): Promise<void>;
}

/**
 * The directory that the user chose for automatic backups. Access survives restarts. A method
 * rejects with a `BackupDirectoryError` if the directory is missing, denied or full.
 */
export interface BackupDirectory {
  /** Replaces the directory, and resolves to its display name, or to null if the user cancels. */
  pickDirectory(): Promise<string | null>;
  releaseDirectory(): Promise<void>;
  listFiles(): Promise<StoredFile[]>;
  /** Creates `name` from a file of the `SnapshotStore`. Never replaces an existing file. */
  writeFile(name: string, snapshotName: string): Promise<void>;
  /** Copies `name` to a new file of the `SnapshotStore`. */
  readFile(name: string, snapshotName: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

/** One text outside the database, so that no snapshot holds it and no restore replaces it. */
export interface BackupStateStorage {
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
}

/** The adapters that share the database file. */
export interface StorageAdapters {
  openConnection: () => Promise<SqlConnection>;
  snapshots: SnapshotStore;
  backupDirectory: BackupDirectory;
  backupStateStorage: BackupStateStorage;
}
