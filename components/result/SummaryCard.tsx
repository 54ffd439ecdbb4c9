import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { formatRow } from '../../lib/report/formatRow';
import type { PrimaryReport, StatusReport } from '../../lib/report/model';
import { RADII, SPACING } from '../../lib/theme/metrics';
import type { DisplayFormat } from '../../lib/units/amount';
import { attachUnits } from '../../lib/units/formatNumber';
import { formatPhrase } from '../../lib/units/phrase';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout, useIsNarrow } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { getRowAccessibilityProps } from '../ui/RowList';
import { StatusBadge } from '../ui/StatusBadge';
import { Caption, Label, Text } from '../ui/Text';

interface Props extends PropsWithChildren {
  primary: PrimaryReport;
  status: (Omit<StatusReport, 'caveat'> & Partial<StatusReport>) | null;
  format: DisplayFormat;
  style?: StyleProp<ViewStyle>;
}

/** On a narrow screen, a longer value at the next larger size pushes its unit to a second line. */
const MAX_NARROW_VALUE_LENGTH = 9;

const MEASURE_COLORS = { color: 'onSummary', unitColor: 'onSummarySecondary' } as const;

/** The navy card with a screen's primary figure and status. `children` are its last row. */
export function SummaryCard({ primary, status, format, style, children }: Props): ReactElement {
  const styles = useStyles();
  const row = formatRow(primary.row, format);
  const isLong = useIsNarrow() && row.value.length > MAX_NARROW_VALUE_LENGTH;
  const keyRows = primary.keyRows.map((keyRow) => formatRow(keyRow, format));
  return (
    <View style={[styles.card, style]}>
      <View style={layout.spread}>
        <Label color="onSummarySecondary" style={layout.shrink} aria-hidden>
          {row.label}
        </Label>
        {status && <StatusBadge tone={status.tone} label={formatPhrase(status.label, format)} />}
      </View>
      <View {...getRowAccessibilityProps(row)}>
        <MeasureText measure={row} variant={isLong ? 'title' : 'result'} {...MEASURE_COLORS} />
      </View>
      <Text variant="detail" color="onSummarySecondary">
        {attachUnits(formatPhrase(primary.caption, format))}
      </Text>
      {status?.caveat && (
        <View style={[layout.row, styles.caveat]}>
          <Icon name="info" color="summaryAccent" size={15} />
          <Caption color="summaryAccent" style={layout.fill}>
            {status.caveat}
          </Caption>
        </View>
      )}
      {keyRows.length > 0 && (
        <View style={styles.keyRows}>
          {keyRows.map((keyRow, index) => (
            <View key={index} style={styles.keyRow} {...getRowAccessibilityProps(keyRow)}>
              <Caption color="onSummarySecondary">{keyRow.label}</Caption>
              <MeasureText measure={keyRow} variant="keyFigure" {...MEASURE_COLORS} />
            </View>
          ))}
        </View>
      )}
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.xl,
    paddingTop: SPACING.lg,
    borderRadius: RADII.summary,
    backgroundColor: colors.summarySurface,
  },
  caveat: { marginTop: SPACING.xs, gap: SPACING.xs + 2 },
  keyRows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.summaryBorder,
  },
  keyRow: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  action: { marginTop: SPACING.lg },
}));
