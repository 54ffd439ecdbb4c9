import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_VELOCITY_FPS } from '../../lib/hydraulics/pipeLoss';
import type { SegmentResult } from '../../lib/hydraulics/types';
import { getVelocityStatus } from '../../lib/hydraulics/velocityLimit';
import { buildSegmentRows } from '../../lib/report/resultRows';
import { LIMITED_FONT_SCALE, RADII, SPACING } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { createStyleHook } from '../ui/createStyleHook';
import { layout } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { getRowAccessibilityProps } from '../ui/RowList';
import { StatusBadge } from '../ui/StatusBadge';
import { Caption, Label } from '../ui/Text';
import { VELOCITY_STATUSES } from './velocityStatuses';

const SCALE_MAX_FPS = 12;
const MARKER_SIZE = 22;
const LIMIT_LABEL_WIDTH = 120;

function toPercent(velocityFps: number): `${number}%` {
  return `${Math.min(velocityFps / SCALE_MAX_FPS, 1) * 100}%`;
}

/** A pipe's velocity against the limit that applies to it. */
export function VelocityGauge({ segment }: { segment: SegmentResult }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { velocityFps, velocityLimitFps } = segment;
  const { tone, label } = VELOCITY_STATUSES[getVelocityStatus(velocityFps, velocityLimitFps)];
  const { velocity } = buildSegmentRows(segment, 'us');
  const zones = [
    { color: colors.success, spanFps: velocityLimitFps },
    { color: colors.warning, spanFps: MAX_VELOCITY_FPS - velocityLimitFps },
    { color: colors.danger, spanFps: SCALE_MAX_FPS - MAX_VELOCITY_FPS },
  ].filter((zone) => zone.spanFps > 0);

  return (
    <View style={styles.gauge}>
      <View style={layout.spread}>
        <View style={layout.shrink} {...getRowAccessibilityProps(velocity)}>
          <Label>{velocity.label}</Label>
          <MeasureText
            measure={{ value: velocity.value, unit: `${velocity.unit} · ${velocity.si}`, si: null }}
            variant="input"
          />
        </View>
        <StatusBadge tone={tone} label={label} />
      </View>
      <View accessible role="img" aria-label={`The limit is ${velocityLimitFps} ft/s`}>
        <View style={styles.track}>
          {zones.map(({ color, spanFps }) => (
            <View key={color} style={[styles.zone, { flex: spanFps, backgroundColor: color }]} />
          ))}
          <View
            style={[styles.marker, { left: toPercent(velocityFps), backgroundColor: colors[tone] }]}
          />
        </View>
        <View style={styles.scale}>
          <Caption maxFontSizeMultiplier={LIMITED_FONT_SCALE}>0</Caption>
          <Caption
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={[styles.limitLabel, { left: toPercent(velocityLimitFps) }]}
          >
            {velocityLimitFps} ft/s limit
          </Caption>
          <Caption maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {SCALE_MAX_FPS}
            {velocityFps > SCALE_MAX_FPS && '+'}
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
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
  limitLabel: {
    position: 'absolute',
    width: LIMIT_LABEL_WIDTH,
    marginLeft: -LIMIT_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
}));
