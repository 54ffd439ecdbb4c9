import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { findProjectTitle } from '../../lib/history/historyIndex';
import type { HistorySnapshot } from '../../lib/history/historyStore';
import { createSearch } from '../../lib/history/search';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { BackupReminder } from './BackupReminder';
import { HistoryNotices } from './HistoryNotices';
import { RecordList } from './RecordList';
import { SearchField } from './SearchField';
import type { Selection } from './useSelection';

interface Props {
  snapshot: HistorySnapshot;
  selection: Selection;
  onBackUp: () => void;
}

/** Under a longer list the backup reminder would not be seen, so it goes above it. */
const MAX_ROW_COUNT_ABOVE_REMINDER = 6;

export function HistoryList({ snapshot, selection, onBackUp }: Props): ReactElement {
  const format = useDisplayFormat();
  const [query, setQuery] = useState('');
  // `matches` uses `deferredQuery`, so filtering does not block input.
  const deferredQuery = useDeferredValue(query).trim();
  const isSearching = deferredQuery !== '';
  const search = useMemo(
    () => (isSearching ? createSearch(snapshot, format) : null),
    [isSearching, snapshot, format],
  );
  const matches = useMemo(
    () => search?.(deferredQuery) ?? snapshot,
    [search, deferredQuery, snapshot],
  );

  const isLoading = snapshot.status === 'loading';
  const hasNotices = !isSearching && selection.selectedIds === null;
  const reminder = hasNotices && !isLoading && (
    <BackupReminder content={snapshot} onBackUp={onBackUp} />
  );
  const isReminderAbove = snapshot.entries.length > MAX_ROW_COUNT_ABOVE_REMINDER;

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      {isSearching && !isLoading && matches.entries.length + matches.projects.length === 0 ? (
        <EmptyState
          icon="search"
          title="No matches"
          body={`No name, note or project has “${deferredQuery}”. Try fewer words.`}
        />
      ) : (
        <RecordList
          entries={matches.entries}
          projects={matches.projects}
          findProjectTitle={(entry) => findProjectTitle(snapshot, entry)}
          selection={selection}
          query={deferredQuery}
          header={
            <>
              {hasNotices && <HistoryNotices content={snapshot} />}
              {isReminderAbove && reminder}
            </>
          }
          footer={
            isLoading ? (
              <Caption style={layout.centeredText}>Loading older calculations…</Caption>
            ) : (
              !isReminderAbove && reminder
            )
          }
        />
      )}
    </>
  );
}
