import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SavedCalculation } from '../../lib/calculation/record';
import { updateCalculations, type SaveOutcome } from '../../lib/history/calculations';
import {
  createRecordDetails,
  createTypedDetails,
  type TypedDetails,
} from '../../lib/history/details';
import { getCalculationKey, getProjectKey } from '../../lib/history/historyKeys';
import { getProjectTitle, type Project } from '../../lib/history/project';
import { recalculateRecord } from '../../lib/history/recalculation';
import { getEntryTitle } from '../../lib/history/search';
import { formatDateTime } from '../../lib/report/dates';
import { useHistory } from '../../providers/HistoryProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { useAppNavigation, useCloseScreen } from '../navigation/routes';
import { ActionBar, type BarAction } from '../result/ActionBar';
import { CsvButton } from '../result/CsvButton';
import { ResultContent } from '../result/ResultContent';
import { useExportActions } from '../result/useExportActions';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Deferred } from '../ui/Deferred';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Label, Text } from '../ui/Text';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { DetailsSheet } from './DetailsSheet';
import { RecalculationNotice } from './RecalculationNotice';
import { TitleRow } from './TitleRow';
import { useLoadDocument } from './useLoadDocument';
import { useRemoveWithUndo } from './useRemoveWithUndo';
import { useShareRecords } from './useShareRecords';

interface Props {
  calculation: SavedCalculation;
  project: Project | null;
}

export function DetailView({ calculation, project }: Props): ReactElement {
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const { store } = useHistory();
  const { runTask } = useExclusiveTask();
  const removeWithUndo = useRemoveWithUndo();
  const loadDocument = useLoadDocument();
  const { sendRecords, isSharing } = useShareRecords();
  const { isOutdated, outcome } = useMemo(() => recalculateRecord(calculation), [calculation]);
  const subject = { ...calculation, isOutdated };
  const exportActions = useExportActions(subject, project);
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);

  const { id, document, result, summary, notes } = calculation;
  const format = useDisplayFormat(document.units);
  const title = getEntryTitle(calculation, format);
  const key = getCalculationKey(id);
  const sendAction: BarAction = {
    label: 'Send',
    icon: 'send',
    isBusy: isSharing,
    onPress: () => sendRecords(title, project ? [getProjectKey(project.id), key] : [key]),
  };

  async function saveDetails(details: TypedDetails): Promise<SaveOutcome> {
    const updatedCount = await updateCalculations(store, [id], (current) => ({
      ...current,
      ...createRecordDetails(details, current.projectId),
      updatedAt: new Date().toISOString(),
    }));
    return updatedCount === 1 ? 'saved' : 'failed';
  }

  async function confirmDelete(): Promise<void> {
    setOpenSheet(null);
    if (await removeWithUndo(title, store.removeItems([key]))) closeScreen();
  }

  /** The record does not change until the user selects Update on Result. */
  function openRecalculation(): void {
    loadDocument(title, document, id);
    if (outcome !== null) navigation.navigate('Result');
  }

  return (
    <Screen
      footer={
        <ActionBar actions={[sendAction, ...exportActions]}>
          <Button
            label="Load into calculator"
            isGuarded
            onPress={() => loadDocument(title, document, id)}
          />
        </ActionBar>
      }
    >
      <Card isCompact>
        <TitleRow title={title} caption={formatDateTime(new Date(calculation.createdAt))}>
          <IconButton label="Edit" icon="pencil" isGuarded onPress={() => setOpenSheet('edit')} />
          <IconButton
            label="Delete"
            icon="trash-2"
            color="danger"
            isGuarded
            onPress={() => setOpenSheet('delete')}
          />
        </TitleRow>
        {project && (
          <View style={layout.row}>
            <Icon name="folder" size={16} color="textSecondary" />
            <Label style={layout.shrink}>{getProjectTitle(project)}</Label>
          </View>
        )}
        {notes !== null && <Text selectable>{notes}</Text>}
      </Card>
      {isOutdated && (
        <RecalculationNotice outcome={outcome} format={format} onRecalculate={openRecalculation} />
      )}
      <ResultContent document={document} result={result} isOutdated={isOutdated} />
      <Deferred>
        <CsvButton subject={subject} />
      </Deferred>
      {openSheet === 'edit' && (
        <DetailsSheet
          title="Edit name and notes"
          namePlaceholder={getEntryTitle({ name: null, summary }, format)}
          initialDetails={createTypedDetails(calculation)}
          currentProject={project}
          actions={[{ label: 'Save', save: saveDetails }]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this calculation?"
          body={`“${title}” will be removed from this phone.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => runTask(confirmDelete)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
