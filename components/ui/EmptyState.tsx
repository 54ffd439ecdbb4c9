import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { PipeIllustration } from './PipeIllustration';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  /** Replaces the pipe illustration. */
  icon?: IconName;
  title: string;
  body: string;
}

/** Fills a screen that has nothing else to show. `children` are what to do next. */
export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: colors.primarySurface }]}>
          <Icon name={icon} size={40} />
        </View>
      ) : (
        <PipeIllustration />
      )}
      <View style={styles.texts}>
        <Text variant="input" role="heading" style={layout.centeredText}>
          {title}
        </Text>
        <Text color="textSecondary" style={layout.centeredText}>
          {body}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xxl,
    paddingBottom: 72,
  },
  iconCircle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  texts: { maxWidth: 340, width: '100%', gap: SPACING.sm },
});
