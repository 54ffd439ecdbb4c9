import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_HISTORY_LIMIT } from '../../lib/history/calculations';
import type { HistorySnapshot } from '../../lib/history/historyStore';
import { LIMITED_FONT_SCALE, SPACING } from '../../lib/theme/metrics';
import { formatTrimmed } from '../../lib/units/formatNumber';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useHistory } from '../../providers/HistoryProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { useAppNavigation } from '../navigation/routes';
import { Button, TextButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { MenuButton, type MenuItem } from '../ui/Menu';
import { Screen } from '../ui/Screen';
import { Label } from '../ui/Text';
import { HistoryList } from './HistoryList';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { MoveFooter } from './MoveFooter';
import { NewProjectSheet } from './NewProjectSheet';
import { RestoreSheet } from './RestoreSheet';
import { useHistorySnapshot } from './useHistorySnapshot';
import { useRestore } from './useRestore';
import { useSelection } from './useSelection';
import { useShareRecords } from './useShareRecords';

function isSnapshotEmpty(snapshot: HistorySnapshot): boolean {
  const { entries, projects, unreadable, preservedDrafts } = snapshot;
  return [entries, projects, unreadable, preservedDrafts].every(({ length }) => length === 0);
}

function SavedCount({ recordCount }: { recordCount: number }): ReactElement {
  const { isPro } = useEntitlement();
  const format = useDisplayFormat();
  const limitText = isPro || recordCount > FREE_HISTORY_LIMIT ? '' : ` of ${FREE_HISTORY_LIMIT}`;
  return (
    <Label
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    >{`${formatTrimmed(recordCount, 0, format)}${limitText} saved`}</Label>
  );
}

export function HistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useHistory();
  const snapshot = useHistorySnapshot();
  const selection = useSelection();
  const restore = useRestore();
  const { shareBackup, progressSheet } = useShareRecords();
  const [isCreatingProject, setIsCreatingProject] = useState(false);
  const { status, entries } = snapshot;

  const menuItems: MenuItem[] = [
    { label: 'New project', icon: 'folder-plus', onPress: () => setIsCreatingProject(true) },
    {
      label: 'Move calculations',
      icon: 'folder-input',
      isDisabled: entries.length === 0,
      onPress: selection.startSelection,
    },
    { label: 'Back up', icon: 'archive', onPress: shareBackup },
    { label: 'Restore from file', icon: 'archive-restore', onPress: restore.chooseFile },
  ];

  function renderContent(): ReactElement {
    if (status === 'failed') {
      return (
        <EmptyState
          icon="circle-alert"
          title="Could not load your history"
          body="Nothing was deleted. Try again, or reopen Truebore."
        >
          <Button label="Retry" onPress={() => store.load()} style={styles.retryButton} />
        </EmptyState>
      );
    }
    if (status !== 'ready' && entries.length === 0) return <HistoryPlaceholder />;
    if (isSnapshotEmpty(snapshot)) {
      return (
        <EmptyState
          title="No saved calculations yet"
          body="Save a result and it stays on this phone, ready to reopen or re-run."
        >
          <View style={layout.tightStack}>
            <Button
              label="Open the Calculator"
              onPress={() => navigation.navigate('Tabs', { screen: 'Calculator' })}
            />
            <TextButton label="Restore from file" onPress={restore.chooseFile} />
          </View>
        </EmptyState>
      );
    }
    return <HistoryList snapshot={snapshot} selection={selection} onBackUp={shareBackup} />;
  }

  return (
    <Screen
      title="History"
      isScrollable={false}
      titleAccessory={
        <View style={[layout.row, styles.accessory]}>
          {status === 'ready' && entries.length > 0 && <SavedCount recordCount={entries.length} />}
          <MenuButton label="History actions" title="History" items={menuItems} />
        </View>
      }
      footer={selection.selectedIds && <MoveFooter selection={selection} />}
    >
      {renderContent()}
      {progressSheet}
      <RestoreSheet restore={restore} />
      {isCreatingProject && (
        <NewProjectSheet
          onCreate={({ id }) => navigation.navigate('Project', { id })}
          onClose={() => setIsCreatingProject(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  accessory: { marginRight: -SPACING.md },
  retryButton: { minWidth: 160 },
});
