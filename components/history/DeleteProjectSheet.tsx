import type { ReactElement } from 'react';

import { getProjectTitle, type Project } from '../../lib/history/project';
import { removeProject } from '../../lib/history/projects';
import { formatCount } from '../../lib/units/formatNumber';
import { useHistory } from '../../providers/HistoryProvider';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { useRemoveWithUndo } from './useRemoveWithUndo';

interface Props {
  project: Project;
  calculationIds: readonly string[];
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteProjectSheet({
  project,
  calculationIds,
  onDeleted,
  onClose,
}: Props): ReactElement {
  const { store } = useHistory();
  const removeWithUndo = useRemoveWithUndo();
  const { isRunning, runTask } = useExclusiveTask();
  const title = getProjectTitle(project);
  const hasCalculations = calculationIds.length > 0;
  const countText = formatCount(calculationIds.length, 'calculation');

  function deleteProject(deletedIds: readonly string[]): void {
    void runTask(async () => {
      const isDeleted = await removeWithUndo(title, removeProject(store, project.id, deletedIds));
      onClose();
      if (isDeleted) onDeleted();
    });
  }

  return (
    <ConfirmSheet
      title="Delete this project?"
      body={
        hasCalculations
          ? `“${title}” has ${countText}. Keep that work in History, or delete it with the project.`
          : `“${title}” will be removed from this phone.`
      }
      confirmLabel={hasCalculations ? `Delete with ${countText}` : 'Delete'}
      isDestructive
      isBusy={isRunning}
      onConfirm={() => deleteProject(calculationIds)}
      alternative={
        hasCalculations
          ? { label: 'Delete project only', onPress: () => deleteProject([]) }
          : undefined
      }
      onClose={onClose}
    />
  );
}
