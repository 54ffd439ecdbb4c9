import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts and updates `children` in a second, interruptible render, so that the rest of the screen
 * does not wait for them. Until then, they are absent or keep their previous props.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
