import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_VELOCITY_FPS } from '../../lib/hydraulics/pipeLoss';
import type { VelocityReport } from '../../lib/report/model';
import { LIMITED_FONT_SCALE, RADII, SPACING } from '../../lib/theme/metrics';
import {
  createAmount,
  createDisplayFormat,
  createMeasure,
  formatAmount,
  formatAmountValue,
  type DisplayFormat,
} from '../../lib/units/amount';
import { useTheme } from '../../providers/ThemeProvider';
import { createStyleHook } from '../ui/createStyleHook';
import { layout } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { getRowAccessibilityProps } from '../ui/RowList';
import { StatusIcon } from '../ui/StatusBadge';
import { Caption, Label } from '../ui/Text';

const SCALE_MAX_FPS = 12;
const MARKER_SIZE = 22;
const LIMIT_LABEL_WIDTH = 120;
/** The limit's label stays to the right of this point, clear of the scale's zero. */
const MIN_LABEL_POSITION_FPS = 3;

function formatPosition(velocityFps: number): `${number}%` {
  return `${Math.min(velocityFps / SCALE_MAX_FPS, 1) * 100}%`;
}

/** A pipe's velocity, in both unit systems, against the limit that applies to it. */
export function VelocityGauge({
  report: { velocity, limit, tone },
  format,
}: {
  report: VelocityReport;
  format: DisplayFormat;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { value, unit, secondary } = createMeasure(velocity, format);
  const otherText = secondary ?? formatAmount(velocity, createDisplayFormat('si', format));
  const limitText = formatAmount(limit, format);
  const zones = [
    { color: colors.success, spanFps: limit.value },
    { color: colors.warning, spanFps: MAX_VELOCITY_FPS - limit.value },
    { color: colors.danger, spanFps: SCALE_MAX_FPS - MAX_VELOCITY_FPS },
  ].filter((zone) => zone.spanFps > 0);

  return (
    <View style={styles.gauge}>
      <View style={layout.row}>
        <View
          style={layout.fill}
          {...getRowAccessibilityProps({ label: 'Velocity', value, unit, secondary: otherText })}
        >
          <Label>Velocity</Label>
          <MeasureText
            measure={{ value, unit: `${unit} · ${otherText}`, secondary: null }}
            variant="input"
          />
        </View>
        <StatusIcon tone={tone} size={22} />
      </View>
      <View accessible role="img" aria-label={`The limit is ${limitText}`}>
        <View style={styles.track}>
          {zones.map(({ color, spanFps }) => (
            <View key={color} style={[styles.zone, { flex: spanFps, backgroundColor: color }]} />
          ))}
          <View
            style={[
              styles.marker,
              {
                start: formatPosition(velocity.value),
                backgroundColor: tone === 'neutral' ? colors.textSecondary : colors[tone],
              },
            ]}
          />
        </View>
        <View style={styles.labels}>
          <Caption maxFontSizeMultiplier={LIMITED_FONT_SCALE}>0</Caption>
          <Caption
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={[
              styles.limitLabel,
              { start: formatPosition(Math.max(limit.value, MIN_LABEL_POSITION_FPS)) },
            ]}
          >
            {limitText} limit
          </Caption>
          <Caption maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {formatAmountValue(createAmount('velocityLimit', SCALE_MAX_FPS), format)}
            {velocity.value > SCALE_MAX_FPS && '+'}
          </Caption>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  gauge: { gap: SPACING.sm },
  track: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 3 },
  zone: { height: 8, borderRadius: RADII.pill, opacity: 0.35 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  limitLabel: {
    position: 'absolute',
    width: LIMIT_LABEL_WIDTH,
    marginStart: -LIMIT_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
}));
