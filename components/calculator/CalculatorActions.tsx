import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clearDocument, isDocumentEmpty } from '../../lib/calculation/createDocument';
import { SPACING } from '../../lib/theme/metrics';
import {
  useDocument,
  useDocumentActions,
  useDocumentState,
} from '../../providers/DocumentProvider';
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
}

/** The buttons beside the Calculator's title. */
export function CalculatorActions({ items }: Props): ReactElement {
  const navigation = useAppNavigation();
  const unitSystem = useUnitSystem();
  const isNarrow = useIsNarrow();
  const { getState, replaceDocument } = useDocumentActions();
  const { redoEdit } = useUndoActions();
  const canUndo = useDocumentState(({ past }) => past.length > 0);
  const canRedo = useDocumentState(({ future }) => future.length > 0);
  const isEmpty = useDocument(isDocumentEmpty);
  // With more pipes, Clear is in the menu, which prevents an accidental tap on it.
  const hasClearButton = useDocument(({ pipes }) => pipes.length === 1) && !isEmpty;
  const openTemplates = (): void => navigation.navigate('Templates');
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
      onPress: openTemplates,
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
      {hasClearButton && (
        <TextButton label="Clear" isGuarded onPress={clearCalculation} style={styles.text} />
      )}
      {isEmpty && !isNarrow && (
        <TextButton label="Templates" isGuarded onPress={openTemplates} style={styles.text} />
      )}
      {isEmpty && isNarrow && (
        <IconButton label="Templates" icon="layout-template" isGuarded onPress={openTemplates} />
      )}
      {canRedo && !isNarrow && !isEmpty && (
        <IconButton label="Redo" icon="redo-2" onPress={redoEdit} />
      )}
      {/* Undo is anchored beside the menu, so that it does not move under repeated taps. */}
      <UndoButton />
      <MenuButton label="More" title="Calculator" items={menuItems} />
      {isHistoryOpen && <UndoHistorySheet onClose={() => setIsHistoryOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  text: { marginRight: SPACING.xs },
});
