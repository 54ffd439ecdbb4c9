import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useWindowDimensions } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { MAX_CONTENT_WIDTH } from '../../lib/theme/metrics';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

const BUTTON_WIDTH = 76;
/** A swipe past this fraction of the row's width deletes without a further tap. */
const FULL_SWIPE_FRACTION = 0.5;

interface ActionProps {
  translation: SharedValue<number>;
  translationRef: Ref<SharedValue<number>>;
  onPress: () => void;
}

function DeleteAction({ translation, translationRef, onPress }: ActionProps): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({ width: Math.max(0, -translation.get()) }));
  useImperativeHandle(translationRef, () => translation);
  return (
    // Screen readers use the row's delete action instead.
    <Touchable
      label="Delete"
      testID="swipe-delete"
      aria-hidden
      focusable={false}
      isGuarded
      onPress={onPress}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon name="trash-2" color="onDangerFill" size={22} />
    </Touchable>
  );
}

/** Keeps at most one row of a list open. */
export interface OpenRowTracker {
  /** Closes the row that was open, unless `closeRow` belongs to it. */
  setOpenRow: (closeRow: () => void) => void;
  closeOpenRow: () => void;
}

export function createOpenRowTracker(): OpenRowTracker {
  let closeCurrentRow: (() => void) | null = null;
  return {
    setOpenRow(closeRow) {
      if (closeRow !== closeCurrentRow) closeCurrentRow?.();
      closeCurrentRow = closeRow;
    },
    closeOpenRow() {
      closeCurrentRow?.();
      closeCurrentRow = null;
    },
  };
}

interface Props extends Omit<TouchableProps, 'onPress'> {
  /** The list recycles rows, so a row closes when this changes. */
  itemId: string;
  openRowTracker: OpenRowTracker;
  onPress: () => void;
  /** Resolves to false if the item was not deleted. */
  onDelete: () => Promise<boolean>;
}

/** A tappable row. A short swipe reveals its delete button, and a long one deletes. */
export function SwipeToDelete({
  itemId,
  openRowTracker,
  onPress,
  onDelete,
  ...props
}: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const translation = useRef<SharedValue<number>>(null);
  const state = useRef<'closed' | 'swiped' | 'deleting'>('closed');
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);

  // `onSwipeableClose` comes only when the spring settles, over a second after the row looks closed.
  const closeRow = useCallback(() => {
    state.current = 'closed';
    swipeable.current?.close();
  }, []);

  useEffect(() => {
    if (state.current === 'closed') return;
    // `reset` removes the offset at once. Only `close` disables the tap gesture of an open row.
    swipeable.current?.reset();
    closeRow();
  }, [itemId, closeRow]);

  async function deleteItem(): Promise<void> {
    if (state.current === 'deleting') return;
    state.current = 'deleting';
    if (!(await onDelete())) closeRow();
  }

  return (
    <Swipeable
      ref={swipeable}
      testID={`swipe-${itemId}`}
      renderRightActions={(_, value) => (
        <DeleteAction translation={value} translationRef={translation} onPress={deleteItem} />
      )}
      onSwipeableOpenStartDrag={() => {
        state.current = 'swiped';
        openRowTracker.setOpenRow(closeRow);
      }}
      onSwipeableClose={() => (state.current = 'closed')}
      onSwipeableWillOpen={() => {
        if (-(translation.current?.get() ?? 0) > rowWidth * FULL_SWIPE_FRACTION) void deleteItem();
      }}
    >
      <Touchable
        {...props}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={deleteItem}
        onPress={() => {
          if (state.current !== 'closed') return;
          openRowTracker.closeOpenRow();
          onPress();
        }}
      />
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { width: BUTTON_WIDTH, alignItems: 'center' },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    zIndex: -1,
    backgroundColor: colors.dangerFill,
  },
}));
