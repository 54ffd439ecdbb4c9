export interface PdfDocument {
  /** A complete HTML document with no remote assets. */
  html: string;
  /** A file name without path separators, ending in `.pdf`. */
  fileName: string;
}

/** Resolves when `document` is shared or the user cancels. Rejects when the export fails. */
export type ExportPdf = (document: PdfDocument) => Promise<void>;
