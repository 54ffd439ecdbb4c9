import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HIGH_VELOCITY_NOTICE_ID, type Notice, type UncheckedReport } from '../../lib/report/model';
import { RADII, SPACING } from '../../lib/theme/metrics';
import type { DisplayFormat } from '../../lib/units/amount';
import { attachUnits } from '../../lib/units/formatNumber';
import { formatPhrase } from '../../lib/units/phrase';
import { Announcement } from '../ui/Announcement';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RowContent } from '../ui/ListRow';
import { NoticeCard, type NoticeAction } from '../ui/NoticeCard';
import { StatusIcon } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { RunAction } from './reportProps';

interface BaseProps {
  format: DisplayFormat;
  /** Without it, no action is offered. */
  onAction?: RunAction;
}

interface BannerProps {
  title: string;
  body: string;
  action?: NoticeAction;
}

function VelocityBanner({ title, body, action }: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <Announcement message={`${title}. ${body}`}>
      <View style={styles.banner}>
        <View style={styles.bannerText}>
          <Icon name="triangle-alert" color="onDangerFill" size={24} />
          <View style={layout.fill}>
            <Text variant="heading" color="onDangerFill">
              {title}
            </Text>
            <Text variant="detail" color="onDangerFill">
              {attachUnits(body)}
            </Text>
          </View>
        </View>
        {action && <Button {...action} variant="onDanger" style={styles.bannerButton} />}
      </View>
    </Announcement>
  );
}

export function Notices({
  notices,
  format,
  onAction,
}: BaseProps & { notices: readonly Notice[] }): ReactElement[] {
  return notices.map(({ id, tone, title, body, action }) => {
    const props = {
      title: formatPhrase(title, format),
      body: formatPhrase(body, format),
      action:
        action && onAction
          ? {
              label: formatPhrase(action.label, format),
              isGuarded: true,
              onPress: () => onAction(action),
            }
          : undefined,
    };
    return id === HIGH_VELOCITY_NOTICE_ID ? (
      <VelocityBanner key={id} {...props} />
    ) : (
      <NoticeCard key={id} tone={tone} {...props} />
    );
  });
}

/** The checks that lack an input. A row opens the screen that holds it. */
export function UncheckedCard({
  checks,
  format,
  onAction,
}: BaseProps & { checks: readonly UncheckedReport[] }): ReactElement | null {
  const styles = useStyles();
  if (checks.length === 0) return null;
  return (
    <ListCard>
      {checks.map(({ id, title, body, action }) => {
        const subtitle = formatPhrase(body, format);
        const actionLabel = formatPhrase(action.label, format);
        const content = (
          <RowContent
            title={title}
            subtitle={subtitle}
            leading={<StatusIcon tone="neutral" size={22} />}
            trailing={onAction && <Icon name="chevron-right" />}
          />
        );
        return onAction ? (
          <Touchable
            key={id}
            label={`${title}. ${subtitle} ${actionLabel}`}
            isGuarded
            onPress={() => onAction(action)}
            style={styles.uncheckedRow}
          >
            {content}
            <Text variant="label" color="primary" style={styles.uncheckedAction}>
              {actionLabel}
            </Text>
          </Touchable>
        ) : (
          <View key={id} style={styles.uncheckedRow}>
            {content}
          </View>
        );
      })}
    </ListCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerFill,
  },
  bannerText: { flexDirection: 'row', gap: SPACING.md },
  bannerButton: { minHeight: 46 },
  uncheckedRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  uncheckedAction: { marginTop: SPACING.xs, marginStart: 22 + SPACING.md },
}));
