import { addToast, removeToast, type Toast, type ToastSlot } from './toastSlots';

function createToast(id: number, overrides: Partial<Toast> = {}): Toast {
  return { id, message: `Toast ${id}`, dismiss: jest.fn(), isReplaceable: false, ...overrides };
}

function listIds(slots: readonly ToastSlot[]): (number | null)[] {
  return slots.map((slot) => slot && slot.id);
}

const [FIRST, SECOND, THIRD] = [1, 2, 3].map((id) => createToast(id));

it('adds a toast above the existing ones', () => {
  expect(listIds(addToast([FIRST], SECOND))).toEqual([1, 2]);
});

it('replaces a replaceable toast in its slot', () => {
  expect(listIds(addToast([createToast(1, { isReplaceable: true }), SECOND], THIRD))).toEqual([
    3, 2,
  ]);
});

it('keeps the index of the toasts above a removed one', () => {
  expect(listIds(removeToast([FIRST, SECOND], 1))).toEqual([null, 2]);
});

it('reuses an empty slot', () => {
  expect(listIds(addToast([null, SECOND], THIRD))).toEqual([3, 2]);
});

it('drops empty slots at the top', () => {
  expect(removeToast([null, SECOND], 2)).toEqual([]);
});

it('evicts the oldest of three persistent toasts for a fourth Undo', () => {
  const slots = [2, 1, 3].map((id) => createToast(id, { isPersistent: true }));
  expect(listIds(addToast(slots, createToast(4, { undo: jest.fn() })))).toEqual([2, 4, 3]);
});
