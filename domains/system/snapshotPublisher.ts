import { reportError } from '@/core/errorReporting';
import { i18n } from '@/core/i18n';
import type { Services } from '@/core/services';
import { getLockController, type LockServices } from '@/domains/lock/lockController';

import { buildClassAnswers } from './classAnswers';
import { buildWidgetTimeline } from './widgetTimeline';

export const PUBLISH_DELAY_MS = 1000;

type PublisherServices = LockServices & Pick<Services, 'database' | 'taskWidget' | 'voiceActions'>;

/** Publishes `build()` after each change of its inputs, unless the result is unchanged. */
function watchSnapshot<Snapshot>(
  services: PublisherServices,
  build: () => Snapshot,
  publish: (snapshot: Snapshot) => Promise<void>,
): () => void {
  const { database, lifecycle } = services;
  let readTableNames: string[] = [];
  let publishedJson: string | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function publishSnapshot(): void {
    clearTimeout(timeoutId);
    const { result, tableNames } = database.trackReads(build);
    readTableNames = tableNames;
    const json = JSON.stringify(result);
    if (json === publishedJson) return;
    publishedJson = json;
    publish(result).catch((error: unknown) => {
      publishedJson = null;
      reportError(error);
    });
  }

  function schedulePublication(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(publishSnapshot, PUBLISH_DELAY_MS);
  }

  const unsubscribers = [
    database.subscribe((tableNames) => {
      if (!readTableNames.some((name) => tableNames.has(name))) return;
      // Timers stop in the background, where Siri and sync also write.
      if (lifecycle.getState() === 'background') publishSnapshot();
      else schedulePublication();
    }),
    lifecycle.subscribe((state) =>
      state === 'background' ? publishSnapshot() : schedulePublication(),
    ),
    getLockController(services).store.subscribe((state, previous) => {
      if (state.isEnabled !== previous.isEnabled) publishSnapshot();
    }),
  ];
  i18n.on('languageChanged', schedulePublication);
  if (lifecycle.getState() === 'background') publishSnapshot();
  else schedulePublication();

  return () => {
    clearTimeout(timeoutId);
    i18n.off('languageChanged', schedulePublication);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}

/** Keeps the widget's timeline and the assistant's answers current. Returns the stop function. */
export function startSnapshotPublisher(services: PublisherServices): () => void {
  const { clock, database, taskWidget, voiceActions } = services;
  const lockStore = getLockController(services).store;
  const stopFunctions = [
    watchSnapshot(
      services,
      () => buildWidgetTimeline(database, clock.now(), lockStore.getState().isEnabled),
      taskWidget.publish,
    ),
    watchSnapshot(
      services,
      () => buildClassAnswers(database, clock.now()),
      voiceActions.publishClassAnswers,
    ),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
