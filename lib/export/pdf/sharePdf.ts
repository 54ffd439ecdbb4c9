import { File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import Share from 'react-native-share';

import { PAGE_MARGIN_IN, PAPER_SIZES_IN, type PdfDocument } from './pdfDocument';

const POINTS_PER_INCH = 72;
const MARGIN_POINTS = PAGE_MARGIN_IN * POINTS_PER_INCH;

const PRINT_OPTIONS: FilePrintOptions = {
  // iOS only. Android reads the HTML's `@page` margin, which must have the same value. WebKit
  // either ignores that rule or substitutes it for these margins, so the two are never summed.
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
  // Android only. The WebView otherwise applies the system font scale to the document.
  textZoom: 100,
};

/** Prints `html` to a PDF named `fileName` and opens the system share sheet for it. */
export async function sharePdf({ html, fileName, paperSize }: PdfDocument): Promise<void> {
  const { width, height } = PAPER_SIZES_IN[paperSize];
  const { uri: printedUri } = await printToFileAsync({
    html,
    width: Math.round(width * POINTS_PER_INCH),
    height: Math.round(height * POINTS_PER_INCH),
    ...PRINT_OPTIONS,
  });

  // react-native-share's FileProvider exposes the cache directory. `fileName` is encoded here
  // because `Paths.join` leaves characters such as `[` unescaped, which java.net.URI rejects.
  const namedFile = new File(Paths.cache.uri + encodeURIComponent(fileName));
  await new File(printedUri).move(namedFile, { overwrite: true });

  // The file is not deleted afterwards: on Android, the promise resolves before the target reads it.
  await Share.open({ url: namedFile.uri, type: 'application/pdf', failOnCancel: false });
}
