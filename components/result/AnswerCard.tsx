import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportRow } from '../../lib/report/rows';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from '../ui/createStyleHook';
import { MeasureText } from '../ui/MeasureText';
import { getRowAccessibilityProps } from '../ui/RowList';
import { Text } from '../ui/Text';

/** One or more values under one heading. */
export interface AnswerGroup {
  heading: string;
  rows: ReportRow[];
}

interface Props {
  answer: ReportRow;
  caption: string;
  groups: AnswerGroup[];
}

/** The navy card that holds a screen's one large answer. */
export function AnswerCard({ answer, caption, groups }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View {...getRowAccessibilityProps(answer)}>
        <Text variant="label" color="onSummarySecondary">
          {answer.label}
        </Text>
        <MeasureText
          measure={answer}
          variant="result"
          color="onSummary"
          unitColor="onSummarySecondary"
        />
      </View>
      <Text variant="detail" color="onSummarySecondary">
        {caption}
      </Text>
      {groups.length > 0 && (
        <View style={styles.groups}>
          {groups.map(({ heading, rows }) => (
            <View key={heading} style={styles.group}>
              <Text variant="caption" color="onSummarySecondary" aria-hidden>
                {heading}
              </Text>
              <View style={styles.values}>
                {rows.map((row) => (
                  <View key={row.label} {...getRowAccessibilityProps(row)}>
                    <MeasureText
                      measure={row}
                      variant="keyFigure"
                      color="onSummary"
                      unitColor="onSummarySecondary"
                    />
                  </View>
                ))}
              </View>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.xl,
    borderRadius: RADII.summary,
    backgroundColor: colors.summarySurface,
  },
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.summaryBorder,
  },
  group: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
}));
