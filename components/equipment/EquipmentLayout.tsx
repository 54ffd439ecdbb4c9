import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EquipmentKind } from '../../lib/equipment/equipment';

import { SPACING } from '../../lib/theme/metrics';

import { useUnitSystem } from '../../providers/SettingsProvider';
import { useCloseScreen } from '../navigation/routes';
import { Button, TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { NoticeCard } from '../ui/NoticeCard';
import { RowList } from '../ui/RowList';
import { Screen } from '../ui/Screen';
import { EquipmentAnswer } from './EquipmentAnswer';
import type { EquipmentState } from './useEquipment';
import { useIncludeEquipment } from './useIncludeEquipment';

interface Props {
  kind: EquipmentKind;

  state: EquipmentState;
  /** What the run does not say. Shown above the answer. */
  questions: ReactNode;
  /** Fields with a default. Shown under the answer. */
  adjustments: ReactNode;
  chart?: ReactNode;
}

/**
 * The shape of every equipment screen: one live answer, then its warnings and working. Done or any
 * edit puts the equipment in the report. Looking and going back does not.
 */
export function EquipmentLayout({
  kind,
  state,
  questions,
  adjustments,
  chart,
}: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const setIncluded = useIncludeEquipment(kind);
  const report = state.findReport(kind, useUnitSystem());

  function finishSizing(isIncluded: boolean): void {
    setIncluded(isIncluded);
    closeScreen();
  }

  return (
    <Screen
      footer={
        <View style={layout.spread}>
          <TextButton
            label="Leave out of report"
            onPress={() => finishSizing(false)}
            style={styles.excludeButton}
          />
          <Button label="Done" onPress={() => finishSizing(true)} style={styles.doneButton} />
        </View>
      }
    >
      {questions && <Card isCompact>{questions}</Card>}
      <EquipmentAnswer kind={kind} state={state} report={report} />
      {adjustments && <Card isCompact>{adjustments}</Card>}
      {report?.notices.map((notice) => (
        <NoticeCard key={notice.title} {...notice} />
      ))}
      {chart}
      {report && (
        <Card title="Working">
          <RowList rows={report.workingRows} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  excludeButton: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  doneButton: { flexGrow: 8 },
});
