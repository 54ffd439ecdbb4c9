import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { useAdBanner } from '../../providers/AdProvider';

/** Takes no space until an ad has loaded. */
export function AdBanner(): ReactElement | null {
  const banner = useAdBanner();
  return banner && <View style={styles.frame}>{banner}</View>;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingVertical: SPACING.sm },
});
