import { createContext, useContext } from 'react';

/** Returns a context, and a hook for it that throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} has no value in this part of the tree`);
    }
    return value;
  }

  return [Context, useRequiredContext] as const;
}
