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
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { StatusIcon } from '../ui/StatusBadge';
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
  const statusColor = tone === 'neutral' ? 'textSecondary' : tone;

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
        <View style={styles.status}>
          <StatusIcon tone={tone} size={14} />
          <Text variant="captionStrong" color={statusColor} style={layout.shrink}>
            {attachUnits(statusText)}
          </Text>
        </View>
      </View>
      <View style={styles.figure}>
        <MeasureText measure={measure} variant="heading" align="right" />
        <Caption style={styles.caption}>{caption}</Caption>
      </View>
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
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: 2 },
  figure: { maxWidth: '45%' },
  caption: { textAlign: 'right' },
}));
