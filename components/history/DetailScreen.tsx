import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFormValues } from '../../lib/form/createFormValues';
import type { SaveOutcome } from '../../lib/history/historyStore';
import { formatDateTime } from '../../lib/report/dates';
import { createDefaultTitle, getCalculationTitle } from '../../lib/report/descriptions';
import type { CalculationDetails, SavedCalculation } from '../../lib/storage/calculationSchema';
import { SPACING } from '../../lib/theme/metrics';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useHistoryStore } from '../../providers/HistoryProvider';
import { SavedEquipment } from '../equipment/SavedEquipment';
import { useAppNavigation, useCloseScreen, type StackParams } from '../navigation/routes';
import { ActionBar } from '../result/ActionBar';
import { DetailsSheet } from '../result/DetailsSheet';
import { ResultContent } from '../result/ResultContent';
import { useReportActions } from '../result/useReportActions';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Overlay } from '../ui/Overlay';
import { Screen } from '../ui/Screen';
import { Caption, Text } from '../ui/Text';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { DeleteSheet } from './DeleteSheet';
import { useDeleteCalculation } from './useDeleteCalculation';

function DetailView({
  initialCalculation,
}: {
  initialCalculation: SavedCalculation;
}): ReactElement {
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const { runTask } = useExclusiveTask();
  const historyStore = useHistoryStore();
  const deleteCalculation = useDeleteCalculation();
  const { editFormWithUndo, decimalSeparator } = useCalculatorForm();
  const [calculation, setCalculation] = useState(initialCalculation);
  const [typedDetails, setTypedDetails] = useState<CalculationDetails>(calculation);
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const reportActions = useReportActions(calculation);
  const title = getCalculationTitle(calculation);

  async function saveDetails(details: CalculationDetails): Promise<SaveOutcome> {
    const edited = { ...calculation, ...details, updatedAt: new Date().toISOString() };
    const outcome = await historyStore.save(edited, null);
    if (outcome === 'saved') setCalculation(edited);
    return outcome;
  }

  async function confirmDelete(): Promise<void> {
    setOpenSheet(null);
    if (await deleteCalculation(calculation)) closeScreen();
  }

  function loadIntoCalculator(): void {
    editFormWithUndo(`Loaded “${title}”`, () =>
      createFormValues(calculation, calculation.equipment, decimalSeparator),
    );
    navigation.popTo('Tabs', { screen: 'Calculator' });
  }

  return (
    <Screen
      footer={
        <ActionBar actions={reportActions}>
          <Button label="Load into calculator" onPress={loadIntoCalculator} />
        </ActionBar>
      }
    >
      <Card isCompact>
        <View style={styles.titleRow}>
          <View style={layout.fill}>
            <Text variant="keyFigure" role="heading">
              {title}
            </Text>
            <Caption>{formatDateTime(new Date(calculation.createdAt))}</Caption>
          </View>
          <IconButton label="Edit" icon="pencil" onPress={() => setOpenSheet('edit')} />
          <IconButton
            label="Delete"
            icon="trash-2"
            color="danger"
            onPress={() => setOpenSheet('delete')}
          />
        </View>
        {calculation.notes !== null && <Text selectable>{calculation.notes}</Text>}
      </Card>
      <ResultContent
        result={calculation}
        equipment={<SavedEquipment calculation={calculation} />}
      />
      {openSheet === 'edit' && (
        <Overlay>
          <DetailsSheet
            title="Edit name and notes"
            namePlaceholder={createDefaultTitle(calculation)}
            initialDetails={typedDetails}
            onSave={saveDetails}
            onClose={(details) => {
              setTypedDetails(details);
              setOpenSheet(null);
            }}
          />
        </Overlay>
      )}
      {openSheet === 'delete' && (
        <Overlay>
          <DeleteSheet
            title={title}
            onConfirm={() => runTask(confirmDelete)}
            onClose={() => setOpenSheet(null)}
          />
        </Overlay>
      )}
    </Screen>
  );
}

export function DetailScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Detail'>): ReactElement | null {
  const historyStore = useHistoryStore();
  // Read once, so that the screen keeps its content while it slides away after a delete.
  const [calculation] = useState(() => historyStore.findCalculation(route.params.id));
  return calculation ? <DetailView initialCalculation={calculation} /> : null;
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.sm },
});
