import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { attachUnits } from '../../lib/units/formatNumber';
import { layout } from '../ui/layout';
import { getStatusColor, StatusIcon, type StatusTone } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

interface Props extends PropsWithChildren {
  /** The accessible name of `children`, which are read as one element. */
  label: string;
  button: ReactNode;
  /** Reserves the height of three lines, so that `button` does not move when the third appears. */
  hasThirdLine?: boolean;
}

/** Figures that follow each edit, beside the screen's main button. */
export function LiveFooter({ label, button, hasThirdLine, children }: Props): ReactElement {
  return (
    <View style={styles.footer}>
      <View
        style={[styles.figures, hasThirdLine && styles.threeLines]}
        accessible
        role="group"
        aria-label={label}
      >
        {children}
      </View>
      <View style={styles.button}>{button}</View>
    </View>
  );
}

interface StatusLineProps {
  tone: StatusTone;
  text: string;
  isLarge?: boolean;
}

export function StatusLine({ tone, text, isLarge }: StatusLineProps): ReactElement {
  return (
    <View style={styles.status}>
      <StatusIcon tone={tone} size={isLarge ? 18 : 14} />
      <Text
        variant={isLarge ? 'heading' : 'captionStrong'}
        color={getStatusColor(tone)}
        style={layout.shrink}
      >
        {attachUnits(text)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // It does not wrap, because a second row above the keyboard would cover the focused field.
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  figures: { flexBasis: 152, flexGrow: 1, flexShrink: 1 },
  threeLines: { minHeight: 64, justifyContent: 'center' },
  button: { minWidth: 116, maxWidth: '60%', flexGrow: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
