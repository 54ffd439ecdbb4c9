import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useOpenUpgrade } from '../../providers/UpgradeProvider';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const UPGRADE_TEXT = {
  title: 'Upgrade to Pro',
  subtitle: 'PDF reports, unlimited history and more',
};

function ProSummary({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <>
      <Icon name="badge-check" color="summaryAccent" size={28} />
      <View style={layout.fill}>
        <Text variant="heading" color="onSummary">
          {title}
        </Text>
        <Text variant="caption" color="onSummarySecondary">
          {subtitle}
        </Text>
      </View>
    </>
  );
}

export function ProCard(): ReactElement {
  const styles = useStyles();
  const openUpgrade = useOpenUpgrade();
  if (useEntitlement().isPro) {
    return (
      <View style={styles.card}>
        <ProSummary title="Truebore Pro" subtitle="Everything is unlocked. Thank you." />
      </View>
    );
  }
  return (
    <Touchable
      label={`${UPGRADE_TEXT.title}, ${UPGRADE_TEXT.subtitle}`}
      onPress={() => openUpgrade({})}
      style={styles.card}
    >
      <ProSummary {...UPGRADE_TEXT} />
      <Icon name="chevron-right" color="onSummary" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.summary,
    backgroundColor: colors.summarySurface,
  },
}));
