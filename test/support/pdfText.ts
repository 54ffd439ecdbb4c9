import { buildPdfDocument, type PdfOptions } from '../../lib/export/pdf/buildPdfDocument';
import type { ExportSubject } from '../../lib/export/subject';
import { US_FORMAT } from './exportSubjects';

export const PDF_OPTIONS: PdfOptions = {
  format: US_FORMAT,
  paperSize: 'letter',
  preparer: { name: '', company: '', licenseNumber: '' },
  project: null,
};

export function buildPdfHtml(subject: ExportSubject, options: Partial<PdfOptions> = {}): string {
  return buildPdfDocument([subject], { ...PDF_OPTIONS, ...options }).html;
}

/** The visible text of `html`, with each run of tags and whitespace as one space. */
export function extractText(html: string): string {
  return html
    .replace(/^.*<body>/s, '')
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
    .trim();
}

export function buildPdfText(subject: ExportSubject, options?: Partial<PdfOptions>): string {
  return extractText(buildPdfHtml(subject, options));
}

/** The rows of the table under the heading `title`, each as cell text by header text, without notes. */
export function readPdfTable(html: string, title: string): Record<string, string>[] {
  const table = html.split(`<h2>${title}</h2>`)[1]?.split('</table>')[0] ?? '';
  const [headers = [], ...rows] = (table.match(/<tr>.*?<\/tr>/gs) ?? []).map((row) =>
    (row.match(/<t[hd].*?<\/t[hd]>/gs) ?? []).map(extractText),
  );
  return rows.map((cells) =>
    Object.fromEntries(headers.map((header, index) => [header, cells[index] ?? ''])),
  );
}
