import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { ChipStrip } from './ChipStrip';
import { createStyleHook } from './createStyleHook';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { layout, useIsNarrow, useIsSingleColumn } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  hint?: string;
}

interface Props<Value> {
  /** The name of the group. Phones do not speak it, so it is also each option's default hint. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** For a control outside a card, where the usual track has too little contrast. */
  isOnBackground?: boolean;
}

function useMaxSegmentCount(): number {
  const isNarrow = useIsNarrow();
  const isSingleColumn = useIsSingleColumn();
  if (isSingleColumn) return 3;
  return isNarrow ? 4 : 5;
}

/** With more options than fit, it renders a `ChipStrip`, which scrolls. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isOnBackground,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const maxSegmentCount = useMaxSegmentCount();
  if (options.length > maxSegmentCount) {
    const chips = options.map((option) => ({ hint: label, ...option }));
    return <ChipStrip label={label} options={chips} value={value} onChange={onChange} />;
  }
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnBackground && styles.backgroundTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            accessibilityHint={option.hint ?? label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                style={[layout.shrink, layout.centeredText]}
              >
                {option.label}
              </Text>
              {option.icon && <Icon name={option.icon} color="textSecondary" size={14} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Segments wrap onto a second line when large text leaves no room for them.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
  backgroundTrack: { backgroundColor: colors.border },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.control - 3,
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    boxShadow: '0 1px 3px rgba(10, 18, 27, 0.18)',
  },
}));
