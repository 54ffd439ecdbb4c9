import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS, MIN_TOUCH_SIZE } from '../../lib/theme/metrics';

/** Records a press, and returns false if it is the second tap of a double tap. */
type AcceptPress = (event: GestureResponderEvent | undefined) => boolean;

const PressGuardContext = createContext<AcceptPress>(() => true);

export function usePressGuard(): AcceptPress {
  return useContext(PressGuardContext);
}

/**
 * Detects a double tap by screen position, not by control, because the first tap may remove a row
 * and move another row's control to the same position.
 */
export function PressGuardProvider({ children }: PropsWithChildren): ReactElement {
  const lastPress = useRef<{ pageX: number; pageY: number; timeMs: number }>(null);
  const acceptPress = useCallback<AcceptPress>((event) => {
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    // A screen reader or a keyboard activates a control without a position.
    if (pageX === 0 && pageY === 0) return true;

    const previous = lastPress.current;
    // The time of the touch, since a slow render after the first tap delays the second handler.
    const timeMs = event?.nativeEvent.timestamp ?? event?.timeStamp ?? Date.now();
    const isDoubleTap =
      previous !== null &&
      Math.abs(timeMs - previous.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - previous.pageX, pageY - previous.pageY) < MIN_TOUCH_SIZE;
    if (!isDoubleTap) lastPress.current = { pageX, pageY, timeMs };
    return !isDoubleTap;
  }, []);
  return <PressGuardContext value={acceptPress}>{children}</PressGuardContext>;
}
