import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EQUIPMENT_FIELD_NAMES, type EquipmentKind } from '../../lib/equipment/equipment';
import { findErrorMessage } from '../../lib/form/fieldReader';
import { isBlank } from '../../lib/form/quantity';
import type { EquipmentReport } from '../../lib/report/equipmentReport';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { AnswerCard } from '../result/AnswerCard';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { EQUIPMENT_FIELDS } from './EquipmentField';
import { EQUIPMENT_ICONS } from './equipmentIcons';
import type { EquipmentState } from './useEquipment';

interface Props {
  kind: EquipmentKind;
  state: EquipmentState;
  /** Undefined while a field is missing or invalid. */
  report: EquipmentReport | undefined;
}

function describeNextStep(kind: EquipmentKind, { values, parsed }: EquipmentState): string {
  const name = EQUIPMENT_FIELD_NAMES.find((fieldName) => findErrorMessage(parsed[kind], fieldName));
  if (!name) return '';
  return `${isBlank(values.fields[name]) ? 'Enter' : 'Correct'} the ${EQUIPMENT_FIELDS[name].label.toLowerCase()} to see the answer.`;
}

export function EquipmentAnswer({ kind, state, report }: Props): ReactElement {
  const styles = useStyles();
  // The prompt takes the answer's height, so that a field under it does not jump while being typed in.
  const [answerHeight, setAnswerHeight] = useState(0);

  if (!report) {
    return (
      <View key="prompt" style={[styles.prompt, { minHeight: answerHeight }]}>
        <Icon name={EQUIPMENT_ICONS[kind]} color="summaryAccent" size={36} />
        <Text variant="bodyMedium" color="onSummary" style={layout.centeredText}>
          {describeNextStep(kind, state)}
        </Text>
      </View>
    );
  }
  return (
    <View key="answer" onLayout={({ nativeEvent }) => setAnswerHeight(nativeEvent.layout.height)}>
      <AnswerCard
        answer={report.answer}
        caption={report.explanation}
        groups={report.keyRows.map((row) => ({ heading: row.label, rows: [row] }))}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  prompt: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
    borderRadius: RADII.summary,
    backgroundColor: colors.summarySurface,
  },
}));
