import { buildPdfDocument } from '../../lib/export/pdf/buildPdfDocument';
import type { ExportSubject } from '../../lib/export/subject';
import { createDisplayFormat } from '../../lib/units/amount';
import { getNumberLocale, getPaperSize } from '../../lib/units/locale';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useOpenUpgrade } from '../../providers/UpgradeProvider';
import { useExclusiveTask } from '../ui/useExclusiveTask';

export type PdfProject = Parameters<typeof buildPdfDocument>[1]['project'];

type GetSubjects = () => ExportSubject[] | Promise<ExportSubject[]>;

interface PdfExport {
  isExporting: boolean;
  /** Without Pro, opens the upgrade sheet and exports after the purchase. */
  exportPdf: (getSubjects: GetSubjects, project: PdfProject) => void;
}

export function useExportPdf(): PdfExport {
  const services = useServices();
  const { unitSystem, preparedBy } = useSettings().settings;
  const { isPro } = useEntitlement();
  const openUpgrade = useOpenUpgrade();
  const showToast = useShowToast();
  const { isRunning, runTask } = useExclusiveTask();

  async function sharePdf(getSubjects: GetSubjects, project: PdfProject): Promise<void> {
    try {
      const subjects = await getSubjects();
      await services.exportPdf(
        buildPdfDocument(subjects, {
          format: createDisplayFormat(unitSystem, getNumberLocale(), subjects[0]?.document.units),
          paperSize: getPaperSize(),
          preparer: preparedBy,
          project,
        }),
      );
    } catch {
      showToast('Could not export the PDF. Try again.');
    }
  }

  return {
    isExporting: isRunning,
    exportPdf(getSubjects, project) {
      const startExport = (): void => void runTask(() => sharePdf(getSubjects, project));
      if (isPro) startExport();
      else openUpgrade({ reason: 'PDF export is part of Pro.', onUnlock: startExport });
    },
  };
}
