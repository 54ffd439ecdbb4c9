export interface SharedFile {
  /** Without path separators. */
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

/** Opens the share sheet. Rejects if the file cannot be written or shared. */
export type ShareFile = (file: SharedFile) => Promise<'shared' | 'canceled'>;

/** Receives the completed fraction of a task, from 0 to 1. */
export type ReportProgress = (fraction: number) => void;

export interface PickedFile {
  sizeBytes: number;
  /** Resolves to null if the file is not UTF-8 text. Rejects if it cannot be read. */
  readText: (onProgress: ReportProgress) => Promise<string | null>;
}

/** Opens the file picker. Resolves to null if the user cancels. */
export type PickFile = () => Promise<PickedFile | null>;
