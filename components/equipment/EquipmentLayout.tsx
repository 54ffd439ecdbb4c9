import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EQUIPMENT_FIELD_NAMES, type EquipmentKind } from '../../lib/equipment/equipment';
import { findErrorMessage } from '../../lib/form/fieldReader';
import { isBlank } from '../../lib/form/quantity';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { EQUIPMENT_TITLES } from '../../lib/report/equipmentReport';
import { createTextRow } from '../../lib/report/rows';
import { findSizingReport } from '../../lib/report/sizingReport';
import { SPACING } from '../../lib/theme/metrics';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { useAppNavigation } from '../navigation/routes';
import { AnswerCard } from '../result/AnswerCard';
import { Button, TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { NoticeCard } from '../ui/NoticeCard';
import { RowList } from '../ui/RowList';
import { Screen } from '../ui/Screen';
import { EQUIPMENT_FIELDS } from './EquipmentField';
import type { EquipmentState } from './useEquipment';

interface Props extends PropsWithChildren {
  kind: EquipmentKind;
  result: CalculationResult;
  state: EquipmentState;
  chart?: ReactNode;
}

function describeNextStep(kind: EquipmentKind, { values, parsed }: EquipmentState): string {
  const name = EQUIPMENT_FIELD_NAMES.find((fieldName) => findErrorMessage(parsed[kind], fieldName));
  if (!name) return '';
  return `${isBlank(values.fields[name]) ? 'Enter' : 'Correct'} the ${EQUIPMENT_FIELDS[name].label.toLowerCase()} to see the answer.`;
}

/**
 * The shape of every equipment screen: the fields, which are `children`, then the live answer and its
 * working. The fields come first so that they do not move while the answer changes.
 */
export function EquipmentLayout({ kind, result, state, chart, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { form } = useCalculatorForm();
  const report = findSizingReport(kind, state.parsed, result, useUnitSystem());

  function excludeEquipment(): void {
    form.setValue(
      'equipment.includedKinds',
      state.values.includedKinds.filter((includedKind) => includedKind !== kind),
    );
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <View style={layout.spread}>
          <TextButton
            label="Leave out of report"
            onPress={excludeEquipment}
            style={styles.excludeButton}
          />
          <Button label="Done" onPress={navigation.goBack} style={styles.doneButton} />
        </View>
      }
    >
      <Card>{children}</Card>
      {report ? (
        <>
          <AnswerCard
            answer={report.answer}
            caption={report.explanation}
            groups={report.keyRows.map((row) => ({ heading: row.label, rows: [row] }))}
          />
          {report.notices.map((notice) => (
            <NoticeCard key={notice.title} {...notice} />
          ))}
          {chart}
          <Card title="Working">
            <RowList rows={report.workingRows} />
          </Card>
        </>
      ) : (
        <AnswerCard
          answer={createTextRow(EQUIPMENT_TITLES[kind], '—')}
          caption={describeNextStep(kind, state)}
          groups={[]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  excludeButton: { paddingHorizontal: SPACING.xs },
  doneButton: { flexGrow: 1 },
});
