import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from './createStyleHook';
import { layout } from './layout';
import { Caption, Heading } from './Text';

interface Props extends PropsWithChildren {
  title?: string;
  /** Shown opposite the title. */
  caption?: string;
  /** Tighter spacing, for cards of controls. */
  isCompact?: boolean;
}

function CardHeader({ title, caption }: { title: string; caption?: string }): ReactElement {
  return (
    <View style={layout.spread}>
      <Heading>{title}</Heading>
      {caption !== undefined && <Caption>{caption}</Caption>}
    </View>
  );
}

export function Card({ title, isCompact, children }: Omit<Props, 'caption'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, isCompact && styles.compact]}>
      {title !== undefined && <CardHeader title={title} />}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of full-width rows, with a divider between them. */
export function ListCard({ title, caption, children }: Omit<Props, 'isCompact'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list]}>
      {title !== undefined && (
        <View style={styles.listHeader}>
          <CardHeader title={title} caption={caption} />
        </View>
      )}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {(index > 0 || title !== undefined) && <View style={[styles.divider, styles.inset]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADII.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  compact: { paddingVertical: SPACING.md, gap: SPACING.sm },
  list: { overflow: 'hidden' },
  listHeader: { padding: SPACING.lg, paddingBottom: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.lg },
}));
