import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { announce } from './announce';
import { createStyleHook } from './createStyleHook';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';

export interface ListOption<Id> {
  id: Id;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface Props<Id> {
  title: string;
  options: readonly ListOption<Id>[];
  /** Undefined selects no option, also where null is an option's id. */
  selectedId: Id | null | undefined;
  onSelect: (id: Id) => void;
  onClose: () => void;
}

/** The rows of a sheet. One tap calls `onClose` and then `onSelect`. */
export function OptionList<Id extends string | null>({
  title,
  options,
  selectedId,
  onSelect,
  onClose,
}: Props<Id>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={title} style={styles.list}>
      {options.map(({ id, ...content }) => (
        <ListRow
          key={id}
          {...content}
          role="radio"
          aria-checked={id === selectedId}
          trailing={id === selectedId && <Icon name="check" />}
          isGuarded
          style={[styles.row, id === selectedId && styles.selected]}
          onPress={() => {
            playSelectionHaptic();
            onClose();
            onSelect(id);
            announce(`${content.title} selected`);
          }}
        />
      ))}
    </View>
  );
}

export function OptionSheet<Id extends string>(props: Props<Id>): ReactElement {
  return (
    <Overlay>
      <Sheet title={props.title} onClose={props.onClose}>
        <OptionList {...props} />
      </Sheet>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { marginHorizontal: -SPACING.md },
  row: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: colors.primarySurface },
}));
