import type { EntitlementListener, EntitlementStatus } from './billing';

export interface EntitlementEmitter {
  addListener(listener: EntitlementListener): () => void;
  /** Drops `unknown`, which carries no information for a listener. */
  emitStatus(status: EntitlementStatus): void;
}

export function createEntitlementEmitter(): EntitlementEmitter {
  const listeners = new Set<EntitlementListener>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitStatus(status) {
      if (status.status !== 'unknown') {
        listeners.forEach((listener) => listener(status));
      }
    },
  };
}
