import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { useDocumentState } from '../../providers/DocumentProvider';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Overlay } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';
import { Caption } from '../ui/Text';
import { useUndoActions } from './useUndoActions';

export function UndoHistorySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { undoEdits, redoEdit } = useUndoActions();
  const past = useDocumentState((state) => state.past);
  const redoLabel = useDocumentState(({ future }) => future.at(-1)?.label);

  function renderRow(
    title: string,
    subtitle: string,
    icon: IconName,
    onPress: () => void,
  ): ReactElement {
    return (
      <ListRow
        key={subtitle}
        title={title}
        subtitle={subtitle}
        leading={<Icon name={icon} />}
        trailing={null}
        isGuarded
        style={styles.row}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    );
  }

  return (
    <Overlay>
      <Sheet title="Undo history" onClose={onClose}>
        <Caption>Newest first. Tap an edit to go back to just before it.</Caption>
        <View style={styles.list}>
          {redoLabel !== undefined && renderRow(redoLabel, 'Redo', 'redo-2', redoEdit)}
          {[...past]
            .reverse()
            .map(({ label }, index) =>
              renderRow(label, index === 0 ? 'Undo' : `Undo ${index + 1} edits`, 'undo-2', () =>
                undoEdits(index + 1),
              ),
            )}
        </View>
      </Sheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.xl },
  row: { minHeight: 52, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
