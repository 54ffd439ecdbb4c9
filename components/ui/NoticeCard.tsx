import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { attachUnits } from '../../lib/units/formatNumber';
import { useTheme } from '../../providers/ThemeProvider';
import { Announcement } from './Announcement';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type NoticeTone = 'danger' | 'warning' | 'note' | 'success';

export interface NoticeAction {
  label: string;
  isGuarded?: boolean;
  onPress: () => void;
}

interface Props {
  tone: NoticeTone;
  title: string;
  body?: string;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
}

const TONES: Record<NoticeTone, { icon: IconName; fill: ColorName; content: ColorName }> = {
  danger: { icon: 'circle-alert', fill: 'dangerSurface', content: 'danger' },
  warning: { icon: 'triangle-alert', fill: 'warningSurface', content: 'warning' },
  note: { icon: 'info', fill: 'primarySurface', content: 'primary' },
  success: { icon: 'check', fill: 'successSurface', content: 'success' },
};

export function NoticeCard({ tone, title, body, action, secondaryAction }: Props): ReactElement {
  const { colors } = useTheme();
  const { icon, fill, content } = TONES[tone];
  const actions = [action, secondaryAction].filter((candidate) => candidate !== undefined);
  return (
    <View style={[styles.card, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} size={22} />
      <View style={layout.fill}>
        <Text variant="bodyStrong" color={tone === 'note' ? 'text' : content}>
          {title}
        </Text>
        {body !== undefined && <Text variant="detail">{attachUnits(body)}</Text>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, ...pressProps }) => (
              <Touchable key={label} label={label} {...pressProps} style={styles.action}>
                <Text variant="bodyMedium" color="primary">
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

/** A `NoticeCard` whose title is announced to screen readers. */
export function StatusNotice(props: Props): ReactElement {
  return (
    <Announcement message={props.title}>
      <NoticeCard {...props} />
    </Announcement>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingVertical: SPACING.md + 2,
    borderRadius: RADII.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.sm,
  },
  action: { flexShrink: 1, paddingVertical: SPACING.sm },
});
