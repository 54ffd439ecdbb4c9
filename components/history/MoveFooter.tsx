import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProjectTitle, type Project } from '../../lib/history/project';
import { moveCalculations } from '../../lib/history/projects';
import { SPACING } from '../../lib/theme/metrics';
import { formatCount } from '../../lib/units/formatNumber';
import { useHistory } from '../../providers/HistoryProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { Button, TextButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { ProjectPicker } from './ProjectPicker';
import type { Selection } from './useSelection';

interface Props {
  selection: Selection;
  /** The destination. Without it, the user picks one. */
  targetProject?: Project;
}

/** The footer of selection mode, which moves the selected calculations to a project. */
export function MoveFooter({ selection, targetProject }: Props): ReactElement {
  const { store } = useHistory();
  const showToast = useShowToast();
  const { isRunning, runTask } = useExclusiveTask();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ids = Array.from(selection.selectedIds ?? []);

  async function moveSelection(project: Project | null): Promise<void> {
    const movedCount = await moveCalculations(store, ids, project?.id ?? null, new Date());
    if (movedCount < ids.length)
      return void showToast(
        `Could not move ${formatCount(ids.length - movedCount, 'calculation')}`,
      );
    const destination = project ? `“${getProjectTitle(project)}”` : 'no project';
    showToast(`Moved ${formatCount(movedCount, 'calculation')} to ${destination}`);
    selection.endSelection();
  }

  return (
    <View style={layout.row}>
      <TextButton label="Cancel" onPress={selection.endSelection} style={styles.cancel} />
      <Button
        label={
          ids.length === 0
            ? 'Select calculations'
            : `${targetProject ? 'Add' : 'Move'} ${formatCount(ids.length, 'calculation')}`
        }
        isDisabled={ids.length === 0}
        isBusy={isRunning}
        isGuarded
        style={layout.fill}
        onPress={() =>
          targetProject ? runTask(() => moveSelection(targetProject)) : setIsPickerOpen(true)
        }
      />
      {isPickerOpen && (
        <ProjectPicker
          title="Move to"
          onSelect={(project) => runTask(() => moveSelection(project))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cancel: { paddingHorizontal: SPACING.md } });
