/** Every path in this file is absolute, with no `file://` scheme and no percent-encoding. */

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type FileSystem = {
  /** Private and excluded from OS backups. Its path can change between launches. */
  dataDirectory: string;
  /** The only directory that Android shares files from. */
  cacheDirectory: string;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns entry names, or an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns the size in bytes, or null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  readText(path: string, onProgress?: ProgressListener): Promise<string>;
  /** Decodes at most the first `byteCount` bytes. The file must not be empty. */
  readTextPrefix(path: string, byteCount: number): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** `targetPath` must not exist, and its parent directory must. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Also moves a directory. `targetPath` must not exist, and its parent directory must. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Empties `cacheDirectory` and the platform's temporary directory. */
  clearTemporaryFiles(): Promise<void>;
};

export type ArchiveEntry = {
  /** The path as stored in the archive. */
  path: string;
  uncompressedBytes: number;
  isDirectory: boolean;
};

export type Archiver = {
  /** Zips the contents of `sourceDirectory`. `archivePath` must not exist. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Rejects when the file is not a readable zip archive. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void>;
};

export type ExportFile = {
  /** A file under `cacheDirectory`. The user sees its base name. */
  path: string;
  mimeType: string;
};

export type Sharing = {
  /** Opens the share sheet. The platforms do not report whether the file was delivered. */
  shareFile(file: ExportFile): Promise<void>;
  /** Opens the system's save dialog and leaves the source file in place. */
  saveFile(file: ExportFile): Promise<'saved' | 'cancelled'>;
};

export type DocumentPicker = {
  /** Returns the path of a temporary copy that the caller deletes, or null on cancel. */
  pickDocument(): Promise<string | null>;
};

export type PdfRequest = {
  html: string;
  pageWidthPt: number;
  pageHeightPt: number;
  /** Applied on iOS. Android reads the same margin from the HTML's `@page` rule. */
  marginPt: number;
};

export type PdfConverter = {
  /** Returns the path of a temporary PDF. On iOS the promise may never settle. */
  convertHtml(request: PdfRequest): Promise<string>;
};
