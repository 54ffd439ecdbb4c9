import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { Icon } from '../ui/Icon';
import { layout, useIsSingleColumn } from '../ui/layout';
import { RowContent } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

interface Props {
  title: string;
  subtitle: string;
  /** The accessible name. Defaults to the title and subtitle. */
  label?: string;
  /** A full-width line under the title row. */
  detail?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInitiallyExpanded?: boolean;
  /** Mounted only while the row is expanded. */
  children: ReactNode;
}

/** A list row that expands in place. */
export function Disclosure({
  title,
  subtitle,
  label = `${title}, ${subtitle}`,
  detail,
  leading,
  trailing,
  isInitiallyExpanded = false,
  children,
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isStacked = useIsSingleColumn();
  return (
    <View>
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <RowContent
          title={title}
          subtitle={subtitle}
          leading={leading}
          trailing={
            <View style={styles.trailing}>
              {!isStacked && trailing}
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
            </View>
          }
        />
        {isStacked && trailing}
        {detail}
      </Touchable>
      {isExpanded && <View style={[layout.stack, styles.content]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  trailing: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
