import Constants from 'expo-constants';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { RestoreOutcome } from '../../lib/billing/billing';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { BackupCard } from '../history/BackupCard';
import { useAppNavigation } from '../navigation/routes';
import { ListCard } from '../ui/Card';
import { layout } from '../ui/layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { StatusNotice } from '../ui/NoticeCard';
import { Screen, type ScreenScrollView } from '../ui/Screen';
import { Caption } from '../ui/Text';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { describeStoreOutcome, type StoreMessage } from '../upgrade/storeMessages';
import { PreferenceCards } from './PreferenceCards';
import { ProCard } from './ProCard';

/** Null once a later purchase or refund has invalidated `outcome`. */
function describeRestoreOutcome(outcome: RestoreOutcome, isPro: boolean): StoreMessage | null {
  if (outcome.status === 'purchased')
    return isPro ? { tone: 'success', title: 'Pro is restored' } : null;
  return isPro && outcome.status !== 'unavailable' ? null : describeStoreOutcome(outcome);
}

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { isPro, restore } = useEntitlement();
  const { name, company, licenseNumber } = useSettings().settings.preparedBy;
  const { isRunning: isRestoring, runTask } = useExclusiveTask();
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);
  const message = outcome && describeRestoreOutcome(outcome, isPro);

  const scrollView = useRef<ScreenScrollView>(null);

  async function restorePurchase(): Promise<void> {
    setOutcome(null);
    setOutcome(await restore());
  }

  return (
    <Screen title="Settings" scrollRef={scrollView}>
      <ProCard />
      <PreferenceCards />
      <BackupCard />
      <ListCard>
        <ListRow
          title="Prepared by"
          subtitle={
            name.trim() ||
            company.trim() ||
            licenseNumber.trim() ||
            'Your name and license on PDF reports'
          }
          leading={<IconTile name="user-round" />}
          onPress={() => navigation.navigate('Preparer')}
        />
        <ListRow
          title="About formulas"
          leading={<IconTile name="sigma" />}
          onPress={() => navigation.navigate('Formulas')}
        />
        <ListRow
          title="Privacy policy"
          leading={<IconTile name="shield-check" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title="Restore purchase"
          subtitle={isRestoring ? 'Asking the store…' : undefined}
          leading={<IconTile name="rotate-ccw" />}
          trailing={
            isRestoring ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined
          }
          disabled={isRestoring}
          onPress={() => runTask(restorePurchase)}
        />
      </ListCard>
      {message && (
        <View onLayout={() => scrollView.current?.scrollToEnd()}>
          <StatusNotice {...message} />
        </View>
      )}
      <Caption style={layout.centeredText}>
        Works offline. Your results stay on this phone.{'\n'}Truebore{' '}
        {Constants.expoConfig?.version}
      </Caption>
    </Screen>
  );
}
