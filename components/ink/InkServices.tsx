import { useEffect } from 'react';

import { useServices } from '@/core/services';
import { getSurfaceStore } from '@/domains/ink/surfaceStore';
import { startStrokeRetries } from '@/domains/ink/unsavedStroke';

/** Retries an unsaved stroke, also after its canvas has closed. */
export function InkServices(): null {
  const services = useServices();
  useEffect(
    () => startStrokeRetries(services, getSurfaceStore(services.database).unsaved),
    [services],
  );
  return null;
}
