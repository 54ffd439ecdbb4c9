export interface Toast {
  id: number;
  message: string;
  undo?: () => void;
  dismiss: () => void;
  /** False for a toast that stays for its full duration when another is shown. */
  isReplaceable: boolean;
  /** True for a toast without a timeout. */
  isPersistent?: boolean;
  /** True between Undo and removal, while the slot absorbs the second tap of a double tap. */
  isUndone?: boolean;
}

/** A fixed position in the stack, from the bottom. Null if its toast has been removed. */
export type ToastSlot = Toast | null;

/** Without a limit, persistent toasts would accumulate until they covered the screen. */
const MAX_PERSISTENT_COUNT = 3;

function trimSlots(slots: readonly ToastSlot[]): ToastSlot[] {
  const lastIndex = slots.reduce((last, slot, index) => (slot ? index : last), -1);
  return slots.slice(0, lastIndex + 1);
}

/** Removes the replaceable toasts, then puts `toast` in the lowest empty slot. No other toast moves. */
export function addToast(slots: readonly ToastSlot[], toast: Toast): ToastSlot[] {
  const persistentIds = slots.flatMap((slot) => (slot?.isPersistent ? [slot.id] : []));
  const isFull = toast.undo !== undefined && persistentIds.length >= MAX_PERSISTENT_COUNT;
  const evictedId = isFull ? Math.min(...persistentIds) : null;
  const keptSlots = slots.map((slot) =>
    slot?.isReplaceable || slot?.id === evictedId ? null : slot,
  );
  const emptyIndex = keptSlots.indexOf(null);
  keptSlots[emptyIndex === -1 ? keptSlots.length : emptyIndex] = toast;
  return trimSlots(keptSlots);
}

export function updateToast(
  slots: readonly ToastSlot[],
  id: number,
  changes: Partial<Toast>,
): ToastSlot[] {
  return slots.map((slot) => (slot?.id === id ? { ...slot, ...changes } : slot));
}

export function removeToast(slots: readonly ToastSlot[], id: number): ToastSlot[] {
  return trimSlots(slots.map((slot) => (slot?.id === id ? null : slot)));
}
