import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

/** A sheet of actions. One tap closes it and runs the action. */
export function Menu({ title, items, onClose }: Props): ReactElement {
  const hasRun = useRef(false);
  return (
    <Overlay>
      <Sheet title={title} onClose={onClose}>
        <View style={styles.list}>
          {items.map(({ label, subtitle, icon, isDestructive, isDisabled, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={subtitle}
              titleColor={isDestructive ? 'danger' : 'text'}
              leading={
                icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} size={22} />
              }
              trailing={null}
              disabled={isDisabled}
              isGuarded
              style={[styles.row, isDisabled && styles.disabled]}
              onPress={() => {
                // A second press can arrive before the render that closes the menu.
                if (hasRun.current) return;
                hasRun.current = true;
                onClose();
                onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </Overlay>
  );
}

/** The "…" button and its menu. `title` defaults to `label`, the button's accessible name. */
export function MenuButton({
  label,
  title = label,
  items,
}: Pick<Props, 'items'> & { label: string; title?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon="ellipsis" isGuarded onPress={() => setIsOpen(true)} />
      {isOpen && <Menu title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.xl },
  row: { minHeight: 52, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  disabled: { opacity: 0.4 },
});
