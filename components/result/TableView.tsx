import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';

import { formatTable } from '../../lib/report/formatTable';
import type { ReportTable } from '../../lib/report/model';
import { LIMITED_FONT_SCALE, SPACING } from '../../lib/theme/metrics';
import { joinUnit, type DisplayFormat } from '../../lib/units/amount';
import { createStyleHook } from '../ui/createStyleHook';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { usePaging } from './usePaging';

const INITIAL_ROW_COUNT = 20;
/** In characters. A longer cell wraps. */
const MAX_COLUMN_LENGTH = 16;
const COLUMN_GAP_LENGTH = 2;

interface Props {
  table: ReportTable;
  format: DisplayFormat;
}

/** A column's relative width: the length of its longest cell or header word, and a gap. */
function measureColumn(label: string, cells: readonly string[]): number {
  const textLength = Math.max(...[...label.split(' '), ...cells].map(({ length }) => length));
  return Math.min(textLength, MAX_COLUMN_LENGTH) + COLUMN_GAP_LENGTH;
}

/** A table of up to five columns. A screen reader reads each row as one item, with its headers. */
export function TableView({ table, format }: Props): ReactElement {
  const styles = useStyles();
  const { title, columns, rows, footnotes } = formatTable(table, format);
  const { visibleItems, moreButton } = usePaging(rows, INITIAL_ROW_COUNT, 'rows');
  const cellStyles = columns.map(({ label, unit }, index): TextStyle => ({
    flex: measureColumn(
      `${label} ${unit}`,
      rows.map(({ cells }) => cells[index] ?? ''),
    ),
    textAlign: index === 0 ? 'left' : 'right',
  }));

  function describeCells(cells: string[]): string {
    return columns
      .flatMap(({ label, unit }, index) => {
        const cell = cells[index];
        return cell ? `${label}: ${joinUnit(cell, unit)}` : [];
      })
      .join(', ');
  }

  return (
    <View style={layout.tightStack}>
      <Text variant="labelStrong" role="heading">
        {title}
      </Text>
      <View>
        <View style={[styles.row, styles.header]} aria-hidden>
          {columns.map(({ id, label, unit }, index) => (
            <Caption key={id} maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={cellStyles[index]}>
              {unit === '' ? label : `${label}\n${unit}`}
            </Caption>
          ))}
        </View>
        {visibleItems.map(({ id, cells, tone }) => (
          <View
            key={id}
            accessible
            role="group"
            aria-label={describeCells(cells)}
            style={styles.row}
          >
            {cells.map((cell, index) => (
              <Text
                key={index}
                variant={index === 0 ? 'labelStrong' : 'detail'}
                color={tone === 'danger' || tone === 'warning' ? tone : 'text'}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                style={cellStyles[index]}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
      {moreButton}
      {footnotes.map((footnote) => (
        <Caption key={footnote}>{footnote}</Caption>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs + 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  header: { alignItems: 'flex-end' },
}));
