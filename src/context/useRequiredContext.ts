import { type Context, useContext } from 'react';

/** Reads `context`, and throws when no provider is mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no value above this component.`);
  return value;
}
