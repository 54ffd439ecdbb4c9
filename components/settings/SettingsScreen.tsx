import Constants from 'expo-constants';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useEntitlement } from '../../providers/EntitlementProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { useAppNavigation } from '../navigation/routes';
import { ListCard } from '../ui/Card';
import { layout } from '../ui/layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { StatusNotice } from '../ui/NoticeCard';
import { Screen, type ScreenScrollView } from '../ui/Screen';
import { Caption } from '../ui/Text';
import { describeStoreOutcome, type StoreMessage } from '../upgrade/storeMessages';
import { PreferenceCards } from './PreferenceCards';
import { ProCard } from './ProCard';

const RESTORED_MESSAGE: StoreMessage = { tone: 'note', title: 'Pro is restored' };

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { restore } = useEntitlement();
  const { name, company } = useSettings().settings.preparedBy;
  const [isRestoring, setIsRestoring] = useState(false);
  const [message, setMessage] = useState<StoreMessage | null>(null);

  const scrollView = useRef<ScreenScrollView>(null);

  async function restorePurchase(): Promise<void> {
    setIsRestoring(true);
    setMessage(null);
    const outcome = await restore();
    setMessage(outcome.status === 'purchased' ? RESTORED_MESSAGE : describeStoreOutcome(outcome));
    setIsRestoring(false);
  }

  return (
    <Screen title="Settings" scrollRef={scrollView}>
      <ProCard />
      <PreferenceCards />
      <ListCard>
        <ListRow
          title="Prepared by"
          subtitle={name || company || 'Your name and license on PDF reports'}
          leading={<IconTile name="user-round" />}
          onPress={() => navigation.navigate('Preparer')}
        />
        <ListRow
          title="About formulas"
          leading={<IconTile name="sigma" />}
          onPress={() => navigation.navigate('Formulas')}
        />
        <ListRow
          title="Restore purchase"
          subtitle={isRestoring ? 'Asking the store…' : undefined}
          leading={<IconTile name="rotate-ccw" />}
          trailing={
            isRestoring ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined
          }
          disabled={isRestoring}
          onPress={restorePurchase}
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
