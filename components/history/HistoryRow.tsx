import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { HistoryEntry } from '../../lib/history/historyIndex';
import { getCalculationKey } from '../../lib/history/historyKeys';
import { describeSavedStatus } from '../../lib/history/recalculation';
import { getEntryTitle } from '../../lib/history/search';
import { describePrimaryFigure } from '../../lib/report/primary';
import { describeSummary } from '../../lib/report/summaries';
import { SPACING } from '../../lib/theme/metrics';
import { createAmount, createMeasure, formatAmount } from '../../lib/units/amount';
import { attachUnits } from '../../lib/units/formatNumber';
import { formatPhrase } from '../../lib/units/phrase';
import { useHistory } from '../../providers/HistoryProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { useAppNavigation } from '../navigation/routes';
import { StatusText } from '../result/StatusLine';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout, useIsSingleColumn } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SwipeToDelete, type OpenRowTracker } from './SwipeToDelete';
import { useRemoveWithUndo } from './useRemoveWithUndo';

interface Props {
  entry: HistoryEntry;
  projectTitle: string | null;
  /** Null outside selection mode. */
  isSelected: boolean | null;
  onToggle: (id: string) => void;
  openRowTracker: OpenRowTracker;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  projectTitle,
  isSelected,
  onToggle,
  openRowTracker,
}: Props): ReactElement {
  const styles = useStyles();
  const isStacked = useIsSingleColumn();
  const navigation = useAppNavigation();
  const { store } = useHistory();
  const removeWithUndo = useRemoveWithUndo();
  const format = useDisplayFormat(entry.units);

  const { id, summary } = entry;
  const title = getEntryTitle(entry, format);
  // The default title already names the pipe and its length.
  const description = formatPhrase(
    entry.name === null ? createAmount('flow', summary.flowGpm) : describeSummary(summary),
    format,
  );
  const subtitle = projectTitle === null ? description : `${projectTitle} · ${description}`;
  const figure = describePrimaryFigure(summary.figure);
  const caption = formatPhrase(figure.caption, format);
  const { tone, label: statusLabel } = describeSavedStatus(summary);
  const statusText = formatPhrase(statusLabel, format);
  const measure = createMeasure(figure.amount, format);
  const figureText = [formatAmount(figure.amount, format), measure.secondary, caption]
    .filter(Boolean)
    .join(' ');
  const label = [title, subtitle, statusText, figureText].join(', ');

  const align = isStacked ? 'left' : 'right';
  const figureContent = (
    <>
      <MeasureText measure={measure} variant="heading" align={align} />
      <Caption style={{ textAlign: align }}>{caption}</Caption>
    </>
  );

  const content = (
    <View style={styles.content}>
      {isSelected !== null && (
        <Icon
          name={isSelected ? 'circle-check' : 'circle'}
          color={isSelected ? 'primary' : 'textSecondary'}
          size={24}
        />
      )}
      <View style={layout.fill}>
        <Text variant="bodyStrong">{title}</Text>
        <Caption>{attachUnits(subtitle)}</Caption>
        {isStacked && <View style={styles.stackedFigure}>{figureContent}</View>}
        <View style={styles.status}>
          <StatusText tone={tone} label={statusText} />
        </View>
      </View>
      {!isStacked && <View style={styles.figure}>{figureContent}</View>}
    </View>
  );

  return isSelected === null ? (
    <SwipeToDelete
      itemId={id}
      label={label}
      openRowTracker={openRowTracker}
      onPress={() => navigation.navigate('Detail', { id })}
      onDelete={() => removeWithUndo(title, store.removeItems([getCalculationKey(id)]))}
      style={styles.row}
    >
      {content}
    </SwipeToDelete>
  ) : (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={label}
      onPress={() => onToggle(id)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { paddingTop: 2 },
  figure: { maxWidth: '45%' },
  stackedFigure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
}));
