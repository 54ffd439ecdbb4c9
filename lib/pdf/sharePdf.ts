import { File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import Share from 'react-native-share';

import type { PdfDocument } from './pdfDocument';

const POINTS_PER_INCH = 72;
const MARGIN_POINTS = 0.5 * POINTS_PER_INCH;

const US_LETTER_OPTIONS: FilePrintOptions = {
  width: 8.5 * POINTS_PER_INCH,
  height: 11 * POINTS_PER_INCH,
  // iOS only. Android reads the HTML's `@page` margin, which must have the same value. WebKit
  // either ignores that rule or substitutes it for these margins, so the two are never summed.
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
  // Android only. The WebView otherwise applies the system font scale to the document.
  textZoom: 100,
};

/** Prints `html` to a PDF named `fileName` and opens the system share sheet for it. */
export async function sharePdf({ html, fileName }: PdfDocument): Promise<void> {
  const { uri: printedUri } = await printToFileAsync({ html, ...US_LETTER_OPTIONS });

  // react-native-share's FileProvider exposes the cache directory. `fileName` is encoded here
  // because `Paths.join` leaves characters such as `[` unescaped, which java.net.URI rejects.
  const namedFile = new File(Paths.cache.uri + encodeURIComponent(fileName));
  await new File(printedUri).move(namedFile, { overwrite: true });

  // The file is not deleted afterwards: on Android, the promise resolves before the target reads it.
  await Share.open({ url: namedFile.uri, type: 'application/pdf', failOnCancel: false });
}
