import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDocumentState } from '../../providers/DocumentProvider';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { UndoHistorySheet } from './UndoHistorySheet';
import { useUndoActions } from './useUndoActions';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Undo history' }];

/** Undoes the last edit. A long press lists the earlier ones, and Redo. */
export function UndoButton(): ReactElement {
  const { undoEdits } = useUndoActions();
  const lastLabel = useDocumentState(({ past }) => past.at(-1)?.label);
  const canRedo = useDocumentState(({ future }) => future.length > 0);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const canUndo = lastLabel !== undefined;
  const openHistory = (): void => setIsHistoryOpen(true);

  return (
    <>
      <Touchable
        label="Undo"
        accessibilityHint={lastLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openHistory}
        disabled={!canUndo && !canRedo}
        onPress={() => undoEdits(1)}
        onLongPress={openHistory}
        style={[styles.button, !canUndo && styles.faded]}
      >
        <Icon name="undo-2" color={canUndo ? 'primary' : 'textSecondary'} size={22} />
      </Touchable>
      {isHistoryOpen && <UndoHistorySheet onClose={() => setIsHistoryOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  faded: { opacity: 0.4 },
});
