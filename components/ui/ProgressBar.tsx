import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from './createStyleHook';
import { Caption } from './Text';

interface Props {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  caption?: string;
}

export function ProgressBar({ label, progress, caption }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      {caption !== undefined && <Caption>{caption}</Caption>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: SPACING.sm },
  track: {
    height: 8,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
