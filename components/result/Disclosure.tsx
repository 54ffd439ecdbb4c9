import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

type RowProps = Pick<
  ComponentProps<typeof ListRow>,
  'label' | 'title' | 'subtitle' | 'leading' | 'trailing'
>;

interface Props extends RowProps {
  isInitiallyExpanded?: boolean;
  /** Mounted only while the row is expanded. */
  children: ReactNode;
}

/** A list row that expands in place. */
export function Disclosure({
  isInitiallyExpanded = false,
  trailing,
  children,
  ...rowProps
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <View style={styles.trailing}>
            {trailing}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          </View>
        }
      />
      {isExpanded && <View style={[layout.stack, styles.content]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
