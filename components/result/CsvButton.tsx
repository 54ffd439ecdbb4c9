import type { ReactElement } from 'react';

import { buildScheduleCsv } from '../../lib/export/scheduleCsv';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { Button } from '../ui/Button';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { dateSubject, type UndatedSubject } from './useExportActions';

/** Shares the pipe schedule as a CSV file. */
export function CsvButton({ subject }: { subject: UndatedSubject }): ReactElement {
  const services = useServices();
  const format = useDisplayFormat(subject.document.units);
  const showToast = useShowToast();
  const { isRunning, runTask } = useExclusiveTask();

  async function exportCsv(): Promise<void> {
    try {
      await services.shareFile(buildScheduleCsv(dateSubject(subject), format));
    } catch {
      showToast('Could not export the CSV. Try again.');
    }
  }

  return (
    <Button
      label="Export CSV"
      icon="sheet"
      variant="secondary"
      isBusy={isRunning}
      isGuarded
      onPress={() => void runTask(exportCsv)}
    />
  );
}
