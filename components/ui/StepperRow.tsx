import { useId, type ReactElement, type Ref } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { IconButton } from './Button';
import { createStyleHook } from './createStyleHook';
import { FieldErrorText } from './FieldErrorText';
import { playSelectionHaptic } from './haptics';
import { layout } from './layout';
import { Caption, Text } from './Text';
import { Input } from './TextField';

interface Props {
  label: string;
  caption?: string;
  /** The count as typed. */
  text: string;
  /** The parsed value of `text`, or `minCount` while it is empty or invalid. */
  count: number;
  /** The count that empty text stands for. */
  minCount?: number;
  maxCount: number;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  error?: string;
  ref?: Ref<TextInput>;
}

const COUNT_WIDTH = 46;
/** With less room than this, the stepper moves under its label. */
const MIN_LABEL_WIDTH = 110;

/** A count that can be stepped or typed. */
export function StepperRow({
  label,
  caption,
  text,
  count,
  minCount = 0,
  maxCount,
  onChangeText,
  onBlur,
  error,
  ref,
}: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const labelId = useId();
  const setCount = (nextCount: number): void => {
    playSelectionHaptic();
    onChangeText(nextCount === minCount ? '' : String(nextCount));
  };
  return (
    <View style={styles.row}>
      <View style={layout.spread}>
        <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <Text nativeID={labelId}>{label}</Text>
          {caption !== undefined && <Caption>{caption}</Caption>}
        </View>
        <View
          style={[
            styles.stepper,
            text !== '' && styles.counted,
            error !== undefined && styles.invalid,
          ]}
        >
          <IconButton
            label={`Remove one ${label}`}
            icon="minus"
            isDisabled={count <= minCount}
            onPress={() => setCount(count - 1)}
          />
          <Input
            ref={ref}
            label={label}
            labelId={labelId}
            accessibilityHint={error}
            variant="heading"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            placeholder={String(minCount)}
            value={text}
            onChangeText={onChangeText}
            onBlur={onBlur}
            style={[layout.centeredText, { width: COUNT_WIDTH * fontScale }]}
          />
          <IconButton
            label={`Add one ${label}`}
            icon="plus"
            isDisabled={count >= maxCount}
            onPress={() => setCount(count + 1)}
          />
        </View>
      </View>
      <FieldErrorText message={error} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm + 2 },
  labels: { flexGrow: 1, flexShrink: 1 },
  stepper: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: colors.field },
  invalid: { backgroundColor: colors.dangerSurface },
  counted: { backgroundColor: colors.primarySurface },
}));
