/**
 * A path below one of the app's two directories. The system may empty `cache`.
 * Store paths, not URIs: the directories move when iOS updates the app.
 */
export type FilePath = `${RootDirectory}/${string}`;

export type RootDirectory = 'documents' | 'cache';
export type DirectoryPath = RootDirectory | FilePath;

export interface StoredFile {
  path: FilePath;
  sizeBytes: number;
}

export interface TransferOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1, and 0 while the total size is unknown. */
  onProgress?(fraction: number): void;
}

export interface DownloadRequest extends TransferOptions {
  url: string;
  path: FilePath;
  headers?: Record<string, string>;
}

export interface UploadRequest extends DownloadRequest {
  /** The text parts of the multipart body. The file is the part `file`. */
  parameters: Record<string, string>;
}

/** Functions that write create missing directories and replace an existing file. */
export interface FileService {
  getUri(path: FilePath): string;
  /** Resolves to null when there is no file at `path`. */
  findFile(path: FilePath): Promise<StoredFile | null>;
  /** Includes subdirectories. A missing directory has no files. */
  listFiles(directoryPath: DirectoryPath): Promise<StoredFile[]>;
  /** Moves a temporary file, such as a picker's result, to `path`. */
  moveFile(sourceUri: string, path: FilePath): Promise<StoredFile>;
  /** Removes a file or a whole directory, if it exists. */
  removePath(path: FilePath): Promise<void>;
  /**
   * Writes `path` only when the whole body of a 2xx response has arrived.
   * Rejects when the connection fails or `signal` aborts.
   */
  downloadFile(request: DownloadRequest): Promise<{status: number}>;
  /** Rejects when the connection fails or `signal` aborts. */
  uploadFile(request: UploadRequest): Promise<{status: number; body: string}>;
}

export interface SharingService {
  /** Opens the system's share sheet, which shows the last segment of `path` as the name. The default `mime` follows its extension. */
  shareFile(path: FilePath, mime?: string): Promise<void>;
}
