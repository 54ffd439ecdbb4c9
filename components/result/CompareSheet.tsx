import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getOtherMethod } from '../../lib/hydraulics/methodComparison';
import type { Method } from '../../lib/hydraulics/pipeLoss';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { buildComparisonReport } from '../../lib/report/comparisonReport';
import { METHOD_NAMES } from '../../lib/report/descriptions';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { Button } from '../ui/Button';
import { createStyleHook } from '../ui/createStyleHook';
import { MeasureText } from '../ui/MeasureText';
import { NoticeCard } from '../ui/NoticeCard';
import { getRowAccessibilityProps } from '../ui/RowList';
import { Sheet } from '../ui/Sheet';
import { Caption, Text } from '../ui/Text';

interface Props {
  result: CalculationResult;
  onApplyMethod: (method: Method) => void;
  onClose: () => void;
}

export function CompareSheet({ result, onApplyMethod, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { columns, conclusion } = buildComparisonReport(result, useUnitSystem());
  const otherMethod = getOtherMethod(result.method);

  function applyOtherMethod(): void {
    onApplyMethod(otherMethod);
    onClose();
  }

  return (
    <Sheet
      title="Compare methods"
      onClose={onClose}
      footer={
        <Button
          label={`Use ${METHOD_NAMES[otherMethod]}`}
          variant="secondary"
          onPress={applyOtherMethod}
        />
      }
    >
      <View style={styles.columns}>
        {columns.map(({ method, loss, rows }) => (
          <View key={method} style={[styles.column, method === result.method && styles.current]}>
            <View>
              <Text variant="labelStrong" role="heading">
                {METHOD_NAMES[method]}
              </Text>
              <Caption color={method === result.method ? 'primary' : 'textSecondary'}>
                {method === result.method ? 'In use' : 'For comparison'}
              </Caption>
            </View>
            {[loss, ...rows].map((row) => (
              <View key={row.label} {...getRowAccessibilityProps(row)}>
                <Caption>{row.label}</Caption>
                <MeasureText measure={row} variant={row === loss ? 'input' : 'bodyStrong'} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <NoticeCard {...conclusion} />
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: {
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  current: { borderColor: colors.primary },
}));
