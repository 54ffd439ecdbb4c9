import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from '../ui/createStyleHook';
import { layout } from '../ui/layout';

const TITLE_WIDTHS = ['45%', '60%', '35%', '50%'] as const;

/** A skeleton of the list, shown while its first records load. */
export function HistoryPlaceholder(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading saved calculations" style={styles.card}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={layout.row}>
          <View style={[layout.fill, styles.lines]}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.caption]} />
          </View>
          <View style={[styles.line, styles.value]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACING.xxl,
    margin: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  lines: { gap: SPACING.sm },
  line: { height: 14, borderRadius: RADII.pill, backgroundColor: colors.field },
  caption: { width: '80%', height: 10 },
  value: { width: 60 },
}));
