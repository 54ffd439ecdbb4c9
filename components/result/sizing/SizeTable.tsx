import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatPipeTypeName } from '../../../lib/catalog/pipeNames';
import { listSizeOptions } from '../../../lib/hydraulics/sizing/sizeOptions';
import { describeSizeOption } from '../../../lib/report/sizeOptions';
import { SPACING } from '../../../lib/theme/metrics';
import { createMeasure, formatMeasure, type DisplayFormat } from '../../../lib/units/amount';
import { formatPhrase } from '../../../lib/units/phrase';
import { ListCard } from '../../ui/Card';
import { createStyleHook } from '../../ui/createStyleHook';
import { layout } from '../../ui/layout';
import { MeasureText } from '../../ui/MeasureText';
import { StatusIcon } from '../../ui/StatusBadge';
import { Caption, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { ReportProps } from '../reportProps';

interface RowProps {
  option: ReturnType<typeof describeSizeOption>;
  format: DisplayFormat;
  onPress: () => void;
}

function SizeRow({ option, format, onPress }: RowProps): ReactElement {
  const styles = useStyles();
  const { label, isCurrent, status } = option;
  const velocity = { ...createMeasure(option.velocity, format), secondary: null };
  const figure = { ...createMeasure(option.figure, format), secondary: null };
  const statusLabel = formatPhrase(status.label, format);
  const hasProblem = status.tone === 'danger' || status.tone === 'warning';
  const parts = [
    label,
    formatMeasure(velocity),
    hasProblem && statusLabel,
    formatMeasure(figure),
    !hasProblem && statusLabel,
    isCurrent && 'current size',
  ];

  return (
    <Touchable
      label={parts.filter(Boolean).join(', ')}
      isGuarded
      onPress={onPress}
      style={[styles.row, isCurrent && styles.current]}
    >
      <View style={layout.spread}>
        <Text variant="bodyStrong" style={styles.size}>
          {label}
        </Text>
        <View style={[layout.row, styles.velocity]}>
          <StatusIcon tone={status.tone} />
          <View>
            <MeasureText measure={velocity} variant="body" />
            {hasProblem && (
              <Caption color={status.tone === 'danger' ? 'danger' : 'warning'}>
                {statusLabel}
              </Caption>
            )}
          </View>
        </View>
        <MeasureText measure={figure} align="right" />
      </View>
    </Touchable>
  );
}

interface Props extends ReportProps {
  pipeId: string;
  onSelect: (pipeId: string, sizeId: string) => void;
}

/** The system solved with one pipe at nearby sizes. Pressing a row applies that size. */
export function SizeTable({ source, format, pipeId, onSelect }: Props): ReactElement | null {
  const { result } = source;
  const options = useMemo(
    () => listSizeOptions(result, pipeId).map((option) => describeSizeOption(option, pipeId)),
    [result, pipeId],
  );
  const pipe = result.input.pipes.find(({ id }) => id === pipeId);
  const figureLabel = options[0]?.figureLabel.toLowerCase();
  if (!pipe || figureLabel === undefined) return null;

  return (
    <ListCard title="Other sizes" caption={`${formatPipeTypeName(pipe)} · ${figureLabel}`}>
      {options.map((option) => (
        <SizeRow
          key={option.sizeId}
          option={option}
          format={format}
          onPress={() => onSelect(pipeId, option.sizeId)}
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
