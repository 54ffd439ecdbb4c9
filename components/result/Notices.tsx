import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HIGH_VELOCITY_NOTICE_ID, type Notice } from '../../lib/report/model';
import { RADII, SPACING } from '../../lib/theme/metrics';
import type { DisplayFormat } from '../../lib/units/amount';
import { attachUnits } from '../../lib/units/formatNumber';
import { formatPhrase } from '../../lib/units/phrase';
import { Announcement } from '../ui/Announcement';
import { Button } from '../ui/Button';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { NoticeCard, type NoticeAction } from '../ui/NoticeCard';
import { Text } from '../ui/Text';
import type { RunAction } from './reportProps';

interface Props {
  notices: readonly Notice[];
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

export function Notices({ notices, format, onAction }: Props): ReactElement[] {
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

const useStyles = createStyleHook((colors) => ({
  banner: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerFill,
  },
  bannerText: { flexDirection: 'row', gap: SPACING.md },
  bannerButton: { minHeight: 46 },
}));
