import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clearDocument } from '../../lib/calculation/createDocument';
import { SPACING } from '../../lib/theme/metrics';
import { useDocumentActions, useDocumentState } from '../../providers/DocumentProvider';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { useAppNavigation } from '../navigation/routes';
import { announce } from '../ui/announce';
import { IconButton, TextButton } from '../ui/Button';
import { useIsNarrow } from '../ui/layout';
import { MenuButton, type MenuItem } from '../ui/Menu';
import { UndoButton } from './UndoButton';
import { UndoHistorySheet } from './UndoHistorySheet';
import { useUndoActions } from './useUndoActions';

interface Props {
  /** Listed first in the menu. */
  items: readonly MenuItem[];
  /** False keeps Clear in the menu, where a whole building is not one stray tap from empty. */
  hasClearButton: boolean;
}

/** The buttons beside the Calculator's title. */
export function CalculatorActions({ items, hasClearButton }: Props): ReactElement {
  const navigation = useAppNavigation();
  const unitSystem = useUnitSystem();
  const isNarrow = useIsNarrow();
  const { getState, replaceDocument } = useDocumentActions();
  const { redoEdit } = useUndoActions();
  const canUndo = useDocumentState(({ past }) => past.length > 0);
  const canRedo = useDocumentState(({ future }) => future.length > 0);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  function clearCalculation(): void {
    replaceDocument('Clear', clearDocument(getState().document, unitSystem), null);
    announce('Cleared. Undo brings it back.');
  }

  const menuItems: MenuItem[] = [
    ...items,
    { label: 'Redo', icon: 'redo-2', isDisabled: !canRedo, onPress: redoEdit },
    {
      label: 'Undo history',
      icon: 'history',
      isDisabled: !canUndo && !canRedo,
      onPress: () => setIsHistoryOpen(true),
    },
    {
      label: 'Templates',
      icon: 'layout-template',
      onPress: () => navigation.navigate('Templates'),
    },
  ];
  if (!hasClearButton)
    menuItems.push({
      label: 'Clear',
      icon: 'trash-2',
      isDestructive: true,
      onPress: clearCalculation,
    });

  return (
    <View style={styles.actions}>
      {/* Redo is left of Undo, so that Undo does not move when Redo appears. */}
      {canRedo && !(isNarrow && hasClearButton) && (
        <IconButton label="Redo" icon="redo-2" onPress={redoEdit} />
      )}
      <UndoButton />
      {hasClearButton && <TextButton label="Clear" isGuarded onPress={clearCalculation} />}
      <MenuButton label="More" title="Calculator" items={menuItems} />
      {isHistoryOpen && <UndoHistorySheet onClose={() => setIsHistoryOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
});
