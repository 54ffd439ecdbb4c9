import {
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../lib/theme/metrics';
import { createRequiredContext } from './requiredContext';
import { addToast, removeToast, updateToast, type ToastSlot } from './toastSlots';

type DismissToast = () => void;

/** The returned function removes the toast: call it once `onUndo` no longer applies. */
type ShowToast = (message: string, onUndo?: () => void, durationMs?: number) => DismissToast;

interface ToastController {
  showToast: ShowToast;
  /** Shows a toast that no later toast replaces. */
  showConfirmation: (message: string) => void;
  clearTimers: () => void;
}

interface ToastOptions {
  onUndo?: () => void;
  durationMs?: number;
  isReplaceable: boolean;
}

const TOAST_DURATION_MS = 5000;

const [ControllerContext, useController] = createRequiredContext<ToastController>('ToastProvider');
const [ToastsContext, useToasts] = createRequiredContext<ToastSlot[]>('ToastProvider');
export { useToasts };

export function useShowToast(): ShowToast {
  return useController().showToast;
}

export function useShowConfirmation(): ToastController['showConfirmation'] {
  return useController().showConfirmation;
}

function createToastController(setSlots: Dispatch<SetStateAction<ToastSlot[]>>): ToastController {
  const timers = new Map<number, ReturnType<typeof setTimeout>>();
  let nextId = 0;

  function show(
    message: string,
    { onUndo, durationMs = TOAST_DURATION_MS, isReplaceable }: ToastOptions,
  ): DismissToast {
    const id = nextId++;
    let isUndone = false;
    const clearTimer = (): void => {
      clearTimeout(timers.get(id));
      timers.delete(id);
    };
    const remove = (): void => {
      clearTimer();
      setSlots((slots) => removeToast(slots, id));
    };
    const dismiss = (): void => {
      if (!isUndone) remove();
    };
    const undo = (): void => {
      // A second tap can arrive before the next render.
      if (isUndone) return;
      isUndone = true;
      clearTimer();
      timers.set(id, setTimeout(remove, DOUBLE_TAP_INTERVAL_MS));
      setSlots((slots) => updateToast(slots, id, { isUndone }));
      onUndo?.();
    };
    // A screen reader user may need longer than any timeout to reach Undo.
    const persistForScreenReader = async (): Promise<void> => {
      if (!(await AccessibilityInfo.isScreenReaderEnabled()) || isUndone) return;
      clearTimer();
      setSlots((slots) => updateToast(slots, id, { isPersistent: true }));
    };

    timers.set(id, setTimeout(remove, durationMs));
    setSlots((slots) =>
      addToast(slots, { id, message, undo: onUndo && undo, dismiss, isReplaceable }),
    );
    AccessibilityInfo.announceForAccessibility(onUndo ? `${message}. Undo is available.` : message);
    if (onUndo) persistForScreenReader().catch(() => undefined);
    return dismiss;
  }

  return {
    showToast: (message, onUndo, durationMs) =>
      show(message, { onUndo, durationMs, isReplaceable: !onUndo }),
    showConfirmation: (message) => void show(message, { isReplaceable: false }),
    clearTimers: () => timers.forEach((timer) => clearTimeout(timer)),
  };
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [slots, setSlots] = useState<ToastSlot[]>([]);
  const [controller] = useState(() => createToastController(setSlots));
  useEffect(() => controller.clearTimers, [controller]);
  return (
    <ControllerContext value={controller}>
      <ToastsContext value={slots}>{children}</ToastsContext>
    </ControllerContext>
  );
}
