import { setStringAsync } from 'expo-clipboard';

import { buildClipboardText } from '../../lib/report/clipboardText';
import { buildPdfDocument } from '../../lib/report/pdf/buildPdfDocument';
import type { ReportSubject } from '../../lib/report/reportSections';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useOpenUpgrade } from '../../providers/UpgradeProvider';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import type { BarAction } from './ActionBar';

/** Copy and Export PDF, for Result and Detail. */
export function useReportActions(subject: ReportSubject): BarAction[] {
  const services = useServices();
  const { unitSystem, preparedBy } = useSettings().settings;
  const { isPro } = useEntitlement();
  const openUpgrade = useOpenUpgrade();
  const showToast = useShowToast();
  const { isRunning: isExporting, runTask } = useExclusiveTask();

  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(buildClipboardText(subject, unitSystem)).catch(
      () => false,
    );
    showToast(isCopied ? 'Copied' : 'Could not copy');
  }

  async function exportPdf(): Promise<void> {
    try {
      await services.exportPdf(
        buildPdfDocument(subject, { unitSystem, preparedBy, now: new Date() }),
      );
    } catch {
      showToast('Could not export the PDF. Try again.');
    }
  }

  function requestExport(): void {
    const startExport = (): void => void runTask(exportPdf);
    if (isPro) startExport();
    else openUpgrade({ reason: 'PDF export is part of Pro.', onUnlock: startExport });
  }

  return [
    { label: 'Copy', icon: 'copy', onPress: copyText },
    {
      label: 'Export PDF',
      shortLabel: 'PDF',
      icon: 'file-text',
      isBusy: isExporting,
      onPress: requestExport,
    },
  ];
}
