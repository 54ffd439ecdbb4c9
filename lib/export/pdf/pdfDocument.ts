import type { PaperSize } from '../../units/locale';

export const PAPER_SIZES_IN: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 8.5, height: 11 },
  a4: { width: 210 / 25.4, height: 297 / 25.4 },
};

export const PAGE_MARGIN_IN = 0.5;

export interface PdfDocument {
  /** A complete HTML document with no remote assets. */
  html: string;
  /** A file name without path separators, ending in `.pdf`. */
  fileName: string;
  paperSize: PaperSize;
}

/** Resolves when `document` is shared or the user cancels. Rejects when the export fails. */
export type ExportPdf = (document: PdfDocument) => Promise<void>;
