import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInchSize, formatPipeTypeName } from '../../lib/catalog/pipeNames';
import { hasOverride } from '../../lib/hydraulics/methodComparison';
import { listNearbySizeOptions, type SizeOption } from '../../lib/hydraulics/sizeOptions';
import type { SegmentResult, WaterConditions } from '../../lib/hydraulics/types';
import { SPACING } from '../../lib/theme/metrics';
import { createMeasure, formatMeasure } from '../../lib/units/measure';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { ListCard } from '../ui/Card';
import { createStyleHook } from '../ui/createStyleHook';
import { layout } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { StatusIcon } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VELOCITY_STATUSES } from './velocityStatuses';

interface Props {
  segment: SegmentResult;
  conditions: WaterConditions;
  onSelect: (nominalSizeIn: number) => void;
}

function SizeRow({
  option,
  isCurrent,
  onPress,
}: {
  option: SizeOption;
  isCurrent: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const size = formatInchSize(option.nominalSizeIn);
  const velocity = createMeasure('velocity', option.velocityFps, unitSystem);
  const loss = createMeasure('pressure', option.pressureLossPsi, unitSystem);
  const { tone, label } = VELOCITY_STATUSES[option.velocityStatus];

  return (
    <Touchable
      label={`${size}, ${formatMeasure(velocity)}, ${formatMeasure(loss)}, ${label}${isCurrent ? ', current size' : ''}`}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.current]}
    >
      <View style={layout.spread}>
        <Text variant="bodyStrong" style={styles.size}>
          {size}
        </Text>
        <View style={[layout.row, styles.velocity]}>
          <StatusIcon tone={tone} />
          <MeasureText
            measure={velocity}
            variant="body"
            color={tone === 'success' ? 'text' : tone}
          />
        </View>
        <MeasureText measure={loss} align="right" />
      </View>
    </Touchable>
  );
}

/** The same pipe at nearby sizes. Tapping one applies it. */
export function SizeTable({ segment, conditions, onSelect }: Props): ReactElement {
  return (
    <ListCard
      title="Other sizes"
      caption={formatPipeTypeName(segment) + (hasOverride(segment) ? ', with your override' : '')}
    >
      {listNearbySizeOptions(segment, conditions).map((option) => (
        <SizeRow
          key={option.nominalSizeIn}
          option={option}
          isCurrent={option.nominalSizeIn === segment.nominalSizeIn}
          onPress={() => onSelect(option.nominalSizeIn)}
        />
      ))}
    </ListCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  current: { backgroundColor: colors.primarySurface },
  size: { minWidth: 58 },
  velocity: { flexGrow: 1 },
}));
