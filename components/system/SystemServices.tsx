import { useEffect } from 'react';

import { useServices } from '@/core/services';
import { startSnapshotPublisher } from '@/domains/system/snapshotPublisher';
import { startInvocationHandler } from '@/domains/system/taskRequests';

import { showTaskRequestResult } from './showTaskRequestResult';

/** Always mounted: the widget's and the assistant's snapshots, and Siri's tasks. */
export function SystemServices(): null {
  const services = useServices();
  useEffect(() => startSnapshotPublisher(services), [services]);
  useEffect(
    () =>
      startInvocationHandler(services, (result) =>
        showTaskRequestResult(services.database, result),
      ),
    [services],
  );
  return null;
}
