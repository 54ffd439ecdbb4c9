import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchEntries, type HistoryEntry } from '../../lib/history/historyEntries';
import { formatDayHeading } from '../../lib/report/dates';
import { SPACING } from '../../lib/theme/metrics';
import { useAppStateChange } from '../../providers/useAppStateChange';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { HistoryRow } from './HistoryRow';
import { SearchField } from './SearchField';

interface Props {
  entries: readonly HistoryEntry[];
  /** True while older records are still being read. */
  isLoading: boolean;
  notices: ReactNode;
}

export function HistoryList({ entries, isLoading, notices }: Props): ReactElement {
  // "Today" changes while the app is in the background overnight.
  const [now, setNow] = useState(() => new Date());
  useAppStateChange(() => setNow(new Date()));
  const [query, setQuery] = useState('');
  // The typed letter shows at once, and the list follows when there is time.
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchEntries(entries, deferredQuery), [entries, deferredQuery]);

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      {matches.length === 0 && !isLoading ? (
        <EmptyState
          icon="search"
          title="No matches"
          body={`No saved calculation has “${deferredQuery.trim()}” in its name.`}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={(entry) => entry.calculation.id}
          renderItem={({ item, index }) => (
            <HistoryRow
              entry={item}
              heading={
                matches[index - 1]?.dayKey === item.dayKey
                  ? null
                  : formatDayHeading(new Date(item.calculation.createdAt), now)
              }
              isLastOfDay={matches[index + 1]?.dayKey !== item.dayKey}
            />
          )}
          // A new or restored record at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          ListHeaderComponent={<View>{notices}</View>}
          ListFooterComponent={
            isLoading ? (
              <Caption style={[layout.centeredText, styles.footer]}>
                Loading older calculations…
              </Caption>
            ) : null
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
  footer: { padding: SPACING.lg },
});
