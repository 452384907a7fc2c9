import { createContext, use } from 'react';

import type { FrozenValues } from '@/domains/projection/audienceStore';

/** Set under a frozen projector, and null everywhere else. */
export const FreezeContext = createContext<FrozenValues | null>(null);

export function useIsFrozen(): boolean {
  return use(FreezeContext) !== null;
}

/**
 * Returns `value` or, under a frozen projector, the value that `key` had when the freeze began.
 * `key` is shared by the whole display, so it names both the value and its record.
 */
export function useFreezable<Value>(key: string, value: Value): Value {
  const frozenValues = use(FreezeContext);
  if (!frozenValues) return value;
  if (!frozenValues.has(key)) frozenValues.set(key, value);
  return frozenValues.get(key) as Value;
}
