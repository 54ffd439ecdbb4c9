import { setStringAsync } from 'expo-clipboard';

import { buildClipboardText } from '../../lib/export/clipboardText';
import type { ExportSubject } from '../../lib/export/subject';
import { useShowToast } from '../../providers/ToastProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import type { BarAction } from './ActionBar';
import { useExportPdf, type PdfProject } from './useExportPdf';

/** A null `createdAt` marks an unsaved calculation, which is dated when it is exported. */
export type UndatedSubject = Omit<ExportSubject, 'createdAt'> & { createdAt: string | null };

export function dateSubject(subject: UndatedSubject): ExportSubject {
  return { ...subject, createdAt: subject.createdAt ?? new Date().toISOString() };
}

/** Copy and Export PDF, for Result and Detail. */
export function useExportActions(subject: UndatedSubject, project: PdfProject = null): BarAction[] {
  const format = useDisplayFormat(subject.document.units);
  const showToast = useShowToast();
  const { isExporting, exportPdf } = useExportPdf();

  async function copyText(): Promise<void> {
    const text = buildClipboardText(dateSubject(subject), format);
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(isCopied ? 'Copied' : 'Could not copy');
  }

  return [
    { label: 'Copy', icon: 'copy', onPress: copyText },
    {
      label: 'Export PDF',
      shortLabel: 'PDF',
      icon: 'file-text',
      isBusy: isExporting,
      onPress: () => exportPdf(() => [dateSubject(subject)], project),
    },
  ];
}
