import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import type { MaterialId } from '../../lib/catalog/materials';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from './createStyleHook';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { MaterialRing } from './MaterialRing';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipOption {
  value: number;
  label: string;
  hint?: string;
  materialId?: MaterialId;
  hasError?: boolean;
}

interface Props {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption[];
  value: number | null;
  onChange: (value: number) => void;
  /** The parent's horizontal padding, into which the chips scroll. */
  bleed: number;
}

/** A scrolling row of choices that keeps the selected one in view. */
export const ChipStrip = memo(function ChipStrip({
  label,
  options,
  value,
  onChange,
  bleed,
}: Props): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const frames = useRef(new Map<number | null, LayoutRectangle>());
  const stripWidth = useRef(0);

  function scrollToChip(chipValue: number | null): void {
    const frame = frames.current.get(chipValue);
    if (!frame || stripWidth.current === 0) return;
    scrollView.current?.scrollTo({
      x: Math.max(0, frame.x + (frame.width - stripWidth.current) / 2),
    });
  }

  useEffect(() => scrollToChip(value), [value]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={{ flexGrow: 0, marginHorizontal: -bleed }}
      onLayout={({ nativeEvent }) => {
        stripWidth.current = nativeEvent.layout.width;
        scrollToChip(value);
      }}
    >
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.strip, { paddingHorizontal: bleed }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              accessibilityHint={option.hasError ? 'Has an error' : option.hint}
              aria-checked={isSelected}
              style={[styles.chip, isSelected && styles.selected]}
              onPress={() => {
                playSelectionHaptic();
                onChange(option.value);
              }}
              onLayout={({ nativeEvent }) => {
                frames.current.set(option.value, nativeEvent.layout);
                if (isSelected) scrollToChip(value);
              }}
            >
              {option.materialId && !isSelected && (
                <MaterialRing materialId={option.materialId} size={16} />
              )}
              <Text variant="bodyMedium" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Text>
              {option.hasError && (
                <Icon name="circle-alert" color={isSelected ? 'onPrimary' : 'danger'} size={16} />
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
});

const useStyles = createStyleHook((colors) => ({
  strip: { flexDirection: 'row', gap: SPACING.sm },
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
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
