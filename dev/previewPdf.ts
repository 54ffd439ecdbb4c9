import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { ExportPdf } from '../lib/export/pdf/pdfDocument';

/** Shows the report without react-native-share, which neither a browser nor Expo Go has. */
export const previewPdf: ExportPdf = async ({ html }) => {
  if (Platform.OS !== 'web') {
    // iOS rejects when the print dialog is closed without printing, which is not a failure.
    await printAsync({ html }).catch((error: { code?: string }) => {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
    return;
  }
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
  if (!window.open(url))
    throw new Error('window.open returned null: the browser blocked the new tab');
};
