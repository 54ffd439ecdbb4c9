import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { createRequiredContext } from './requiredContext';

export interface Toast {
  id: number;
  message: string;
  undo?: () => void;
}

type ShowToast = (message: string, onUndo?: () => void, durationMs?: number) => void;

const TOAST_DURATION_MS = 5000;

const [ShowToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastProvider');
const [ToastsContext, useToasts] = createRequiredContext<Toast[]>('ToastProvider');
export { useShowToast, useToasts };

/** A new toast replaces earlier plain ones. Those with Undo stay for their full time. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [timers] = useState(() => new Map<number, ReturnType<typeof setTimeout>>());
  const nextId = useRef(0);

  const showToast = useCallback<ShowToast>(
    (message, onUndo, durationMs = TOAST_DURATION_MS) => {
      const id = nextId.current++;
      const dismiss = (): void => {
        clearTimeout(timers.get(id));
        timers.delete(id);
        setToasts((current) => current.filter((toast) => toast.id !== id));
      };
      const undo = (): void => {
        // A second tap can arrive before the toast has left the screen.
        if (timers.has(id)) onUndo?.();
        dismiss();
      };
      timers.set(id, setTimeout(dismiss, durationMs));
      setToasts((current) => [
        ...current.filter((toast) => toast.undo),
        { id, message, undo: onUndo && undo },
      ]);
      AccessibilityInfo.announceForAccessibility(
        onUndo ? `${message}. Undo is available.` : message,
      );
    },
    [timers],
  );

  useEffect(() => () => timers.forEach((timer) => clearTimeout(timer)), [timers]);

  return (
    <ShowToastContext value={showToast}>
      <ToastsContext value={toasts}>{children}</ToastsContext>
    </ShowToastContext>
  );
}
