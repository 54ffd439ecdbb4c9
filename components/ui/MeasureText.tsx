import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { TYPOGRAPHY, type TextVariant } from '../../lib/theme/metrics';
import { joinUnit, type Measure } from '../../lib/units/amount';
import { Text } from './Text';

interface Props {
  measure: Measure;
  variant?: TextVariant;
  color?: ColorName;
  unitColor?: ColorName;
  align?: 'left' | 'right';
}

/** The longest value that fits a 320 pt screen at the `result` size. */
const MAX_RESULT_LENGTH = 7;
/** The longest that fits at the `figure` size. */
const MAX_FIGURE_LENGTH = 11;

function fitVariant(variant: TextVariant, text: string): TextVariant {
  if (variant !== 'result' && variant !== 'figure') return variant;
  if (text.length > MAX_FIGURE_LENGTH) return 'title';
  return text.length > MAX_RESULT_LENGTH ? 'figure' : variant;
}

/** A value with its smaller unit, and its secondary value under it when there is one. */
export function MeasureText({
  measure,
  variant = 'bodyStrong',
  color = 'text',
  unitColor = 'textSecondary',
  align = 'left',
}: Props): ReactElement {
  const { value, unit, secondary } = measure;
  const isLarge = TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.title.fontSize;
  const unitVariant = isLarge ? 'bodyMedium' : 'caption';
  return (
    <View style={styles.container}>
      <Text variant={fitVariant(variant, value)} color={color} style={{ textAlign: align }}>
        {value}
        {unit !== '' && (
          <Text variant={unitVariant} color={unitColor} style={styles.unit}>
            {joinUnit('', unit)}
          </Text>
        )}
      </Text>
      {secondary !== null && (
        <Text variant={unitVariant} color={unitColor} style={{ textAlign: align }}>
          {secondary}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  // iOS applies a nested line height to the whole line, which would clip the value.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
