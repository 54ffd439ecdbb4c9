import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from './createStyleHook';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipOption<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface ChipProps extends Omit<ChipOption<never>, 'value'> {
  isSelected: boolean;
  onSelect: () => void;
  /** Called with the chip's frame while it is the selected one. */
  onReveal: (frame: LayoutRectangle) => void;
}

function Chip({ label, hint, isSelected, onSelect, onReveal }: ChipProps): ReactElement {
  const styles = useStyles();
  const frame = useRef<LayoutRectangle>(null);
  useEffect(() => {
    if (isSelected && frame.current) onReveal(frame.current);
  }, [isSelected, onReveal]);

  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={hint}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      onLayout={({ nativeEvent }) => {
        frame.current = nativeEvent.layout;
        if (isSelected) onReveal(nativeEvent.layout);
      }}
    >
      <Text variant="bodyMedium" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A row of choices that scrolls into its parent's padding and keeps the selected one centered. */
export function ChipStrip<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const scrollToFrame = useCallback(
    (frame: LayoutRectangle) => {
      if (width > 0)
        scrollView.current?.scrollTo({ x: Math.max(0, frame.x + (frame.width - width) / 2) });
    },
    [width],
  );

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View role="radiogroup" aria-label={label} style={styles.strip}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            isSelected={option.value === value}
            onSelect={() => onChange(option.value)}
            onReveal={scrollToFrame}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  strip: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    minWidth: 54,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
