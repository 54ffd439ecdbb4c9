import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UncheckedReport } from '../../lib/report/model';
import { SPACING } from '../../lib/theme/metrics';
import type { DisplayFormat } from '../../lib/units/amount';
import { groupBy } from '../../lib/units/groupBy';
import { formatPhrase } from '../../lib/units/phrase';
import { ListCard } from '../ui/Card';
import { ListRow, RowContent } from '../ui/ListRow';
import { StatusIcon } from '../ui/StatusBadge';
import type { RunAction } from './reportProps';

interface Props {
  checks: readonly UncheckedReport[];
  format: DisplayFormat;
  onAction?: RunAction;
}

/** The checks that lack an input. With `onAction`, one row for each input opens its screen. */
export function UncheckedCard({ checks, format, onAction }: Props): ReactElement | null {
  if (checks.length === 0) return null;
  const icon = <StatusIcon tone="neutral" size={22} />;

  if (!onAction) {
    return (
      <ListCard>
        {checks.map(({ id, title, body }) => (
          <View key={id} style={styles.row}>
            <RowContent title={title} subtitle={formatPhrase(body, format)} leading={icon} />
          </View>
        ))}
      </ListCard>
    );
  }

  const checksByLabel = groupBy(checks, ({ action }) => formatPhrase(action.label, format));
  return (
    <ListCard>
      {[...checksByLabel].map(([label, group]) => (
        <ListRow
          key={label}
          title={label}
          titleColor="primary"
          subtitle={group.map(({ title }) => title).join('\n')}
          leading={icon}
          isGuarded
          onPress={() => group[0] && onAction(group[0].action)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
