import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/report/rows';
import type { ColorName } from '../../lib/theme/colors';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { attachUnits } from '../../lib/units/formatNumber';
import { useTheme } from '../../providers/ThemeProvider';
import { Announcement } from './Announcement';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface Props {
  tone: Tone;
  title: string;
  body?: string;
  action?: NoticeAction;
}

const TONES: Record<Tone, { icon: IconName; fill: ColorName; content: ColorName }> = {
  danger: { icon: 'circle-alert', fill: 'dangerSurface', content: 'danger' },
  warning: { icon: 'triangle-alert', fill: 'warningSurface', content: 'warning' },
  note: { icon: 'info', fill: 'primarySurface', content: 'primary' },
};

export function NoticeCard({ tone, title, body, action }: Props): ReactElement {
  const { colors } = useTheme();
  const { icon, fill, content } = TONES[tone];
  return (
    <View style={[styles.card, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} size={22} />
      <View style={layout.fill}>
        <Text variant="bodyStrong" color={tone === 'note' ? 'text' : content}>
          {title}
        </Text>
        {body !== undefined && <Text variant="detail">{attachUnits(body)}</Text>}
        {action && (
          <Touchable {...action} style={styles.action}>
            <Text variant="bodyMedium" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** A notice about something that has just happened. */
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
  action: { paddingVertical: SPACING.sm, marginBottom: -SPACING.sm },
});
