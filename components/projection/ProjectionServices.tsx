import { useEffect } from 'react';

import { ColorSchemeContext } from '@/components/ui';
import { useDisplayStore } from '@/core/projectionMode';
import { ServicesContext, useServices } from '@/core/services';

import { Audience } from './Audience';
import { useMirroredScreenGuard } from './useMirroredScreenGuard';

/** Takes over every external display, and publishes the display status. */
export function ProjectionServices(): null {
  const services = useServices();
  useMirroredScreenGuard();
  useEffect(() => {
    // The second surface shares the stores with this one, but no React context.
    function AudienceRoot() {
      return (
        <ServicesContext value={services}>
          <ColorSchemeContext value="dark">
            <Audience />
          </ColorSchemeContext>
        </ServicesContext>
      );
    }
    return services.externalDisplay.present(AudienceRoot, (status) =>
      useDisplayStore.setState(status),
    );
  }, [services]);
  return null;
}
