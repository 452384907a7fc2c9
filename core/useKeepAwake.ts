import { useEffect, useId } from 'react';

import { useServices } from './services';

export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices();
  const tag = useId();
  useEffect(() => (isActive ? keepAwake.activate(tag) : undefined), [keepAwake, tag, isActive]);
}
