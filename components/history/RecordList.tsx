import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry, ProjectEntry } from '../../lib/history/historyIndex';
import { getProjectTitle } from '../../lib/history/project';
import { formatDayHeading } from '../../lib/report/dates';
import { SPACING } from '../../lib/theme/metrics';
import { formatCount } from '../../lib/units/formatNumber';
import { useAppNavigation } from '../navigation/routes';
import { TextButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { Label } from '../ui/Text';
import { CardCell } from './CardCell';
import { HistoryRow } from './HistoryRow';
import { buildListItems, type ListItem } from './listItems';
import { createOpenRowTracker } from './SwipeToDelete';
import type { Selection } from './useSelection';
import { useToday } from './useToday';

interface Props {
  entries: readonly HistoryEntry[];
  projects?: readonly ProjectEntry[];
  findProjectTitle?: (entry: HistoryEntry) => string | null;
  selection: Selection;
  /** The list scrolls to the top when this changes. */
  query?: string;
  header?: ReactNode;
  footer?: ReactNode;
}

const NO_PROJECTS: readonly ProjectEntry[] = [];
const COLLAPSED_PROJECT_COUNT = 3;

export function RecordList({
  entries,
  projects = NO_PROJECTS,
  findProjectTitle,
  selection,
  query,
  header,
  footer,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const list = useRef<FlashListRef<ListItem>>(null);
  const [openRowTracker] = useState(createOpenRowTracker);
  const [isExpanded, setIsExpanded] = useState(false);
  const { selectedIds, toggleId } = selection;
  const isSelecting = selectedIds !== null;

  const items = useMemo(() => {
    const shownProjects = isExpanded ? projects : projects.slice(0, COLLAPSED_PROJECT_COUNT);
    return buildListItems(isSelecting ? [] : shownProjects, entries);
  }, [projects, entries, isExpanded, isSelecting]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'projects-heading':
        return (
          <View style={layout.spread}>
            <Label role="heading" style={styles.heading}>
              Projects
            </Label>
            {projects.length > COLLAPSED_PROJECT_COUNT && (
              <TextButton
                label={isExpanded ? 'Show fewer' : `Show all ${projects.length}`}
                onPress={() => setIsExpanded(!isExpanded)}
                style={styles.headingButton}
              />
            )}
          </View>
        );
      case 'day-heading':
        return (
          <Label role="heading" style={styles.heading}>
            {formatDayHeading(item.date, today)}
          </Label>
        );
      case 'project': {
        const { project, calculationCount, updatedAt } = item.projectEntry;
        return (
          <CardCell isFirst={item.isFirst} isLast={item.isLast}>
            <ListRow
              title={getProjectTitle(project)}
              subtitle={`${formatCount(calculationCount, 'calculation')} · ${formatDayHeading(new Date(updatedAt), today)}`}
              leading={<IconTile name="folder" />}
              onPress={() => navigation.navigate('Project', { id: project.id })}
            />
          </CardCell>
        );
      }
      case 'entry':
        return (
          <CardCell isFirst={item.isFirst} isLast={item.isLast}>
            <HistoryRow
              entry={item.entry}
              projectTitle={findProjectTitle?.(item.entry) ?? null}
              isSelected={selectedIds?.has(item.entry.id) ?? null}
              onToggle={toggleId}
              openRowTracker={openRowTracker}
            />
          </CardCell>
        );
    }
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      // A new or restored record at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScrollBeginDrag={openRowTracker.closeOpenRow}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: 2 * SPACING.xxl },
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  headingButton: { paddingHorizontal: SPACING.xs },
  footer: { paddingTop: SPACING.md },
});
