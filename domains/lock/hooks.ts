import { useStore } from 'zustand';

import { useServices } from '@/core/services';

import { getLockController, type LockController, type LockState } from './lockController';

export function useLockController(): LockController {
  return getLockController(useServices());
}

export function useLockState<Value>(selector: (state: LockState) => Value): Value {
  return useStore(useLockController().store, selector);
}
