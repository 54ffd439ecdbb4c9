import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import type { MaterialId } from '../../lib/catalog/materials';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from './createStyleHook';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { MaterialRing } from './MaterialRing';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipOption {
  value: number;
  label: string;
  hint?: string;
  materialId?: MaterialId;
  hasError?: boolean;
}

interface ChipProps extends ChipOption {
  isSelected: boolean;
  onSelect: (value: number) => void;
  /** Called with the chip's frame while it is the selected one. */
  onReveal: (frame: LayoutRectangle) => void;
}

const Chip = memo(function Chip({
  value,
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
        onSelect(value);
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
});

interface Props {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption[];
  value: number | null;
  onChange: (value: number) => void;
}

/** A row of choices that scrolls into its parent's padding and keeps the selected one centred. */
export function ChipStrip({ label, options, value, onChange }: Props): ReactElement {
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
            key={option.value}
            {...option}
            isSelected={option.value === value}
            onSelect={onChange}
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
