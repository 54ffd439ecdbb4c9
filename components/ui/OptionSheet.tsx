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

interface Props<Id> {
  title: string;
  options: readonly { id: Id; title: string; subtitle?: string; leading?: ReactNode }[];
  selectedId: Id | null;
  onSelect: (id: Id) => void;
  onClose: () => void;
}

/** A list from which one tap selects and closes. */
export function OptionSheet<Id extends string>({
  title,
  options,
  selectedId,
  onSelect,
  onClose,
}: Props<Id>): ReactElement {
  const styles = useStyles();
  return (
    <Overlay>
      <Sheet title={title} onClose={onClose}>
        <View role="radiogroup" aria-label={title} style={styles.list}>
          {options.map(({ id, ...content }) => (
            <ListRow
              key={id}
              {...content}
              role="radio"
              aria-checked={id === selectedId}
              trailing={id === selectedId && <Icon name="check" />}
              style={[styles.row, id === selectedId && styles.selected]}
              onPress={() => {
                playSelectionHaptic();
                onSelect(id);
                onClose();
                announce(`${content.title} selected`);
              }}
            />
          ))}
        </View>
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
