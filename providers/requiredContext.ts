import { createContext, useContext, type Context } from 'react';

/** A context, and a hook for it that throws outside its provider. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`This hook must be called inside ${providerName}`);
    return value;
  }

  return [context, useRequiredContext];
}
