import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { PixelRatio, Platform, TextInput, View, type TextInputProps } from 'react-native';

import { RADII, SPACING, TYPOGRAPHY, type TextVariant } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { createStyleHook } from './createStyleHook';
import { FieldErrorText } from './FieldErrorText';
import { layout, useIsNarrow } from './layout';
import { Caption, Label } from './Text';

interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** The `nativeID` of the visible label. TalkBack ignores `aria-label` once the input has text. */
  labelId?: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame. */
export function Input({
  label,
  labelId,
  variant = 'body',
  style,
  ...props
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  // A line height shifts single-line text off center on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      aria-labelledby={labelId}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[
        styles.input,
        { fontFamily: props.value ? fontFamily : TYPOGRAPHY.body.fontFamily, fontSize },
        style,
      ]}
      {...props}
    />
  );
}

export interface TextFieldProps extends InputProps {
  error?: string;
  /** Shown under the field while it has no error. */
  helperText?: string;
  /** Shown opposite the label. */
  labelAccessory?: ReactNode;
  /** Shown inside the frame, after the text. */
  suffix?: ReactNode;
  /** Puts the label beside the field where there is room. */
  isInline?: boolean;
}

const INLINE_FRAME_WIDTH = 172;

export function TextField({
  error,
  helperText,
  labelAccessory,
  suffix,
  isInline,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const labelId = useId();
  const isBeside = !useIsNarrow() && isInline;
  return (
    <View style={layout.tightStack}>
      <View style={isBeside ? layout.row : layout.tightStack}>
        <View style={[layout.spread, isBeside && layout.fill]}>
          {/* TalkBack follows `labelId` only to a view that is in the accessibility tree. */}
          <Label nativeID={labelId} aria-hidden={Platform.OS !== 'android'} style={layout.shrink}>
            {props.label}
          </Label>
          {labelAccessory}
        </View>
        <View
          style={[
            styles.frame,
            isBeside && { width: INLINE_FRAME_WIDTH * PixelRatio.getFontScale() },
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
          ]}
        >
          <Input
            labelId={labelId}
            accessibilityHint={error ?? helperText}
            {...props}
            style={[
              styles.framedInput,
              Boolean(suffix) && styles.inputBeforeSuffix,
              props.multiline && styles.multiline,
            ]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
          {suffix}
        </View>
      </View>
      <FieldErrorText message={error} />
      {error === undefined && helperText !== undefined && <Caption>{helperText}</Caption>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: { padding: 0, color: colors.text },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  framedInput: {
    flex: 1,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  inputBeforeSuffix: { paddingRight: 0 },
  multiline: {
    minHeight: 88,
    maxHeight: 160,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
}));
