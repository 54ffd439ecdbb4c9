import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistorySnapshot } from '../../lib/history/historyStore';
import { FREE_HISTORY_LIMIT } from '../../lib/storage/calculationRepository';
import { SPACING } from '../../lib/theme/metrics';
import { formatCount, formatTrimmed } from '../../lib/units/formatNumber';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useHistoryStore } from '../../providers/HistoryProvider';
import { useOpenUpgrade } from '../../providers/UpgradeProvider';
import { useAppNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { NoticeCard } from '../ui/NoticeCard';
import { Screen } from '../ui/Screen';
import { Label } from '../ui/Text';
import { HistoryList } from './HistoryList';
import { HistoryPlaceholder } from './HistoryPlaceholder';

/** Follows the store only while History is showing, so that a save elsewhere never rebuilds the list. */
function useHistorySnapshot(): HistorySnapshot {
  const store = useHistoryStore();
  const [snapshot, setSnapshot] = useState(store.getSnapshot);
  useFocusEffect(
    useCallback(() => {
      const updateSnapshot = (): void => setSnapshot(store.getSnapshot());
      void store.load();
      updateSnapshot();
      return store.subscribe(updateSnapshot);
    }, [store]),
  );
  return snapshot;
}

/** Unreadable records are still stored, so they count towards the free limit. */
function countRecords({ entries, unreadableCount }: HistorySnapshot): number {
  return entries.length + unreadableCount;
}

function HistoryNotices({ snapshot }: { snapshot: HistorySnapshot }): ReactElement {
  const { isPro } = useEntitlement();
  const openUpgrade = useOpenUpgrade();
  const { unreadableCount } = snapshot;
  return (
    <>
      {unreadableCount > 0 && (
        <View style={styles.notice}>
          <NoticeCard
            tone="warning"
            title={`${formatCount(unreadableCount, 'calculation')} could not be read`}
            body="Nothing was deleted. Updating Truebore may help."
          />
        </View>
      )}
      {!isPro && countRecords(snapshot) >= FREE_HISTORY_LIMIT && (
        <View style={styles.notice}>
          <NoticeCard
            tone="note"
            title="History is full"
            body={`The free version keeps ${FREE_HISTORY_LIMIT}. Delete some to make room, or keep every job with Pro.`}
            action={{ label: 'Upgrade to Pro', onPress: () => openUpgrade({}) }}
          />
        </View>
      )}
    </>
  );
}

function HistoryContent({ snapshot }: { snapshot: HistorySnapshot }): ReactElement {
  const navigation = useAppNavigation();
  const store = useHistoryStore();
  const { status, entries } = snapshot;

  if (status === 'failed') {
    return (
      <EmptyState
        icon="circle-alert"
        title="Could not load your history"
        body="Nothing was deleted. Try again, or reopen Truebore."
      >
        <Button label="Retry" onPress={() => store.load()} style={styles.retryButton} />
      </EmptyState>
    );
  }
  if (status !== 'ready' && entries.length === 0) return <HistoryPlaceholder />;
  if (countRecords(snapshot) === 0) {
    return (
      <EmptyState
        title="No saved calculations yet"
        body="Save a result and it stays on this phone, ready to reopen or re-run."
      >
        <Button
          label="Open the Calculator"
          onPress={() => navigation.navigate('Tabs', { screen: 'Calculator' })}
        />
      </EmptyState>
    );
  }
  const notices = <HistoryNotices snapshot={snapshot} />;
  if (entries.length === 0) return <View style={styles.noticesOnly}>{notices}</View>;
  return <HistoryList entries={entries} isLoading={status !== 'ready'} notices={notices} />;
}

export function HistoryScreen(): ReactElement {
  const snapshot = useHistorySnapshot();
  const { isPro } = useEntitlement();
  const recordCount = countRecords(snapshot);
  const limitText = isPro || recordCount > FREE_HISTORY_LIMIT ? '' : ` of ${FREE_HISTORY_LIMIT}`;

  return (
    <Screen
      title="History"
      isScrollable={false}
      titleAccessory={
        snapshot.status === 'ready' &&
        recordCount > 0 && <Label>{`${formatTrimmed(recordCount)}${limitText} saved`}</Label>
      }
    >
      <HistoryContent snapshot={snapshot} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: SPACING.sm },
  noticesOnly: { paddingHorizontal: SPACING.lg },
  retryButton: { minWidth: 160 },
});
