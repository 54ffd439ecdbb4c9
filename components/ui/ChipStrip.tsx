import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import type { MaterialId } from '../../lib/catalog/materials';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from './createStyleHook';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { MaterialRing } from './MaterialRing';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  hint?: string;
  materialId?: MaterialId;
  hasError?: boolean;
}

interface ChipProps extends Omit<ChipOption<never>, 'value'> {
  isSelected: boolean;
  onSelect: () => void;
  /** Called with the chip's frame while it is the selected one. */
  onReveal: (frame: LayoutRectangle) => void;
}

function Chip({
  label,
  hint,
  materialId,
  hasError,
  isSelected,
  onSelect,
  onReveal,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const frame = useRef<LayoutRectangle>(null);
  useEffect(() => {
    if (isSelected && frame.current) onReveal(frame.current);
  }, [isSelected, onReveal]);

  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={hasError ? 'Has an error' : hint}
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
      {materialId && (
        <View style={styles.ring}>
          <MaterialRing materialId={materialId} size={16} />
        </View>
      )}
      <Text variant="bodyMedium" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
      {hasError && (
        <Icon name="circle-alert" color={isSelected ? 'onPrimary' : 'danger'} size={16} />
      )}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Keeps a blue ring visible on the selected chip.
  ring: { padding: 1.5, borderRadius: RADII.pill, backgroundColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
