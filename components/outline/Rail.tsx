import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { SPACING } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon, type IconName } from '../ui/Icon';

/** The part of the tree that one row draws. */
export interface RailShape {
  lane: number;
  /** How the line reaches the marker: not at all, from above, or out of the previous lane. */
  inlet: 'none' | 'straight' | 'branch';
  isInletHot: boolean;
  /** For each lane left of the marker, whether it carries hot water. */
  passingLanes: readonly boolean[];
  hasLineBelow: boolean;
  isHot: boolean;
  /** An outlet or the end of a run is a ring. A junction is a dot. */
  isEnd: boolean;
  icon: IconName | null;
  foldState: 'none' | 'folded' | 'unfolded';
}

const FIRST_LANE_X = 28;
const LANE_WIDTH = 22;
const ICON_DISC_SIZE = 28;
const FOLD_DISC_SIZE = 20;
const FOLD_BADGE_SIZE = 16;
const RING_SIZE = 16;
const DOT_SIZE = 12;
const CURVE_HEIGHT = 22;

export function getLaneX(lane: number): number {
  return FIRST_LANE_X + lane * LANE_WIDTH;
}

function getLineWidth(lane: number): number {
  return lane === 0 ? 5 : 3;
}

function getWaterColor(isHot: boolean): ColorName {
  return isHot ? 'accent' : 'primary';
}

interface LineProps {
  lane: number;
  isHot: boolean;
  span: 'upper' | 'lower' | 'full';
}

function Line({ lane, isHot, span }: LineProps): ReactElement {
  const { colors } = useTheme();
  const width = getLineWidth(lane);
  const backgroundColor = colors[getWaterColor(isHot)];
  return (
    <View style={[styles[span], { left: getLaneX(lane) - width / 2, width, backgroundColor }]} />
  );
}

function Curve({ lane, isHot }: Omit<LineProps, 'span'>): ReactElement {
  const { colors } = useTheme();
  const left = getLaneX(lane - 1) - getLineWidth(lane) / 2;
  return <View style={[styles.curve, { left, borderColor: colors[getWaterColor(isHot)] }]} />;
}

function getMarkerSize({ icon, foldState, isEnd }: RailShape): number {
  if (icon) return ICON_DISC_SIZE;
  if (foldState !== 'none') return FOLD_DISC_SIZE;
  return isEnd ? RING_SIZE : DOT_SIZE;
}

function Marker({ shape }: { shape: RailShape }): ReactElement {
  const { colors } = useTheme();
  const { lane, icon, foldState, isEnd, isHot } = shape;
  const colorName = getWaterColor(isHot);
  const color = colors[colorName];
  const size = getMarkerSize(shape);
  const isRing = isEnd && !icon && foldState === 'none';
  const foldIcon = foldState === 'folded' ? 'chevron-right' : 'chevron-down';

  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, marginLeft: getLaneX(lane) - size / 2 },
        isRing
          ? { borderWidth: 3.5, borderColor: color, backgroundColor: colors.surface }
          : { backgroundColor: color },
      ]}
    >
      {icon && <Icon name={icon} color="surface" size={16} />}
      {foldState !== 'none' && !icon && <Icon name={foldIcon} color="surface" size={14} />}
      {foldState !== 'none' && icon && (
        <View
          style={[
            styles.disc,
            styles.badge,
            { borderColor: color, backgroundColor: colors.surface },
          ]}
        >
          <Icon name={foldIcon} color={colorName} size={12} />
        </View>
      )}
    </View>
  );
}

/** Decorative, and built from views so that it stretches with the row at any text size. */
export function Rail({ shape }: { shape: RailShape }): ReactElement {
  const { lane, inlet, isInletHot, passingLanes, hasLineBelow, isHot } = shape;
  const width = getLaneX(lane) + ICON_DISC_SIZE / 2 + SPACING.sm;
  return (
    <View style={[styles.rail, { width }]} aria-hidden>
      {passingLanes.map((isLaneHot, index) => (
        <Line key={index} lane={index} isHot={isLaneHot} span="full" />
      ))}
      {inlet === 'straight' && <Line lane={lane} isHot={isInletHot} span="upper" />}
      {inlet === 'branch' && <Curve lane={lane} isHot={isInletHot} />}
      {hasLineBelow && <Line lane={lane} isHot={isHot} span="lower" />}
      <Marker shape={shape} />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignSelf: 'stretch', justifyContent: 'center' },
  // The lines overlap the neighboring rows by 1 pt, which hides the seams of fractional heights.
  upper: { position: 'absolute', top: -1, bottom: '50%' },
  lower: { position: 'absolute', top: '50%', bottom: -1 },
  full: { position: 'absolute', top: -1, bottom: -1 },
  curve: {
    position: 'absolute',
    bottom: '50%',
    marginBottom: -1.5,
    width: LANE_WIDTH,
    height: CURVE_HEIGHT,
    borderLeftWidth: 3,
    borderBottomWidth: 3,
    borderBottomLeftRadius: LANE_WIDTH - 2,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: ICON_DISC_SIZE / 2 },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: FOLD_BADGE_SIZE,
    height: FOLD_BADGE_SIZE,
    borderWidth: 1.5,
  },
});
