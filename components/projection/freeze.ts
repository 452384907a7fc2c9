import { createContext, use } from 'react';

import type { FrozenValues } from '@/domains/projection/audienceStore';

/** Set under a frozen projector, and null everywhere else. */
export const FreezeContext = createContext<FrozenValues | null>(null);

export function useIsFrozen(): boolean {
  return use(FreezeContext) !== null;
}

/**
 * Returns `value` or, under a frozen projector, the value that `key` had when the freeze began.
 * Every component of the display that passes the same `key` gets the same value.
 */
export function useFreezable<Value>(key: string, value: Value): Value {
  const frozenValues = use(FreezeContext);
  if (!frozenValues) return value;
  if (!frozenValues.has(key)) frozenValues.set(key, value);
  return frozenValues.get(key) as Value;
}
