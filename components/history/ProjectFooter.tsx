import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExportSubject } from '../../lib/export/subject';
import { readCalculation } from '../../lib/history/calculations';
import { getCalculationKey, getProjectKey } from '../../lib/history/historyKeys';
import { getProjectTitle, type Project } from '../../lib/history/project';
import { recalculateRecord } from '../../lib/history/recalculation';
import { useHistory } from '../../providers/HistoryProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useExportPdf } from '../result/useExportPdf';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { useShareRecords } from './useShareRecords';

interface Props {
  project: Project;
  /** Newest first. */
  calculationIds: readonly string[];
}

/** Bounds the HTML that the print WebView has to lay out. */
const MAX_PDF_CALCULATION_COUNT = 100;

export function ProjectFooter({ project, calculationIds }: Props): ReactElement {
  const { store } = useHistory();
  const showToast = useShowToast();
  const { sendRecords, isSharing, progressSheet } = useShareRecords();
  const { exportPdf, isExporting } = useExportPdf();

  /** Oldest first. It rejects rather than leave a calculation out of the PDF. */
  function readSubjects(): Promise<ExportSubject[]> {
    return Promise.all(
      [...calculationIds].reverse().map(async (id) => {
        const calculation = await readCalculation(store, id);
        if (!calculation) throw new Error(`Calculation ${id} is absent or unreadable`);
        return { ...calculation, isOutdated: recalculateRecord(calculation).isOutdated };
      }),
    );
  }

  function exportProject(): void {
    if (calculationIds.length <= MAX_PDF_CALCULATION_COUNT) exportPdf(readSubjects, project);
    else showToast(`A PDF holds at most ${MAX_PDF_CALCULATION_COUNT} calculations. Move some out.`);
  }

  function sendProject(): void {
    const keys = [getProjectKey(project.id), ...calculationIds.map(getCalculationKey)];
    sendRecords(getProjectTitle(project), keys);
  }

  return (
    <View style={layout.row}>
      <Button
        label="Send"
        icon="send"
        variant="secondary"
        isBusy={isSharing}
        isGuarded
        onPress={sendProject}
      />
      <Button
        label="Export PDF"
        icon="file-text"
        isBusy={isExporting}
        isGuarded
        onPress={exportProject}
        style={layout.fill}
      />
      {progressSheet}
    </View>
  );
}
