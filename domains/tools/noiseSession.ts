import { create } from 'zustand';

import type { AudioSamples } from '@/core/ports/tools';
import type { Services } from '@/core/services';
import { getGroup } from '@/domains/school/queries';

import {
  advanceChallenge,
  finishChallenge,
  saveChallengeRun,
  useChallengeStore,
} from './challengeRun';
import { addMarbles } from './jar';
import { superviseMicrophone, type MicrophoneSupervisor } from './microphoneSupervisor';
import type { NoiseZone } from './noiseLevel';
import { INITIAL_MEASUREMENT, measureBuffer, type Measurement } from './noiseMeasurement';
import { getThresholds, sensitivityPreference } from './noiseRepository';
import { noiseSessions } from './schema';

/** The record is rewritten this often, which bounds what a killed app loses. */
const SAVE_INTERVAL_MS = 10_000;
/** A shorter session leaves no record. */
const MIN_RECORDED_MS = 5000;

export type NoiseServices = Pick<
  Services,
  'clock' | 'database' | 'haptics' | 'lifecycle' | 'microphone' | 'preferences' | 'random'
>;

interface NoiseState {
  status: 'off' | 'listening' | 'paused';
  /** Null while off, and for a session without a group, which has no jar and no record. */
  groupId: string | null;
  /** Changes ten times a second: select one rounded value from it. */
  measurement: Measurement;
}

export const useNoiseStore = create<NoiseState>(() => ({
  status: 'off',
  groupId: null,
  measurement: INITIAL_MEASUREMENT,
}));

/** Null unless the microphone is listening. */
export function selectLiveZone({ status, measurement }: NoiseState): NoiseZone | null {
  return status === 'listening' ? measurement.zone : null;
}

let activeSession: MicrophoneSupervisor | null = null;

function createSession(
  services: NoiseServices,
  groupId: string | null,
  onError: (error: unknown) => void,
): MicrophoneSupervisor {
  const { clock, database, haptics, preferences, random } = services;
  const sessionId = random.createUuid();
  const startedAt = clock.now();
  let thresholds = getThresholds(database, groupId);
  let savedDurationMs = 0;
  let unsavedMarbleCount = 0;

  /** A failed write is reported and does not end the session. */
  function runWrite(write: () => void): void {
    try {
      write();
    } catch (error) {
      onError(error);
    }
  }

  /** After a failed write, the marbles are added with the next save of the record. */
  function saveMarbles(): void {
    if (!groupId || unsavedMarbleCount === 0) return;
    runWrite(() => {
      addMarbles(database, groupId, unsavedMarbleCount);
      unsavedMarbleCount = 0;
    });
  }

  function saveRecord(): void {
    saveMarbles();
    const { durationMs, redMs } = useNoiseStore.getState().measurement;
    if (!groupId || durationMs < MIN_RECORDED_MS || durationMs === savedDurationMs) return;
    savedDurationMs = durationMs;
    const values = {
      groupId,
      startedAt,
      ...thresholds,
      durationSec: Math.round(durationMs / 1000),
      redSeconds: Math.round(redMs / 1000),
    };
    runWrite(() =>
      database.runTransaction((transaction) => {
        transaction.upsert(noiseSessions, sessionId, values);
        if (useChallengeStore.getState().run) saveChallengeRun(database);
      }),
    );
  }

  function processSamples(buffer: AudioSamples): void {
    const previous = useNoiseStore.getState().measurement;
    const measurement = measureBuffer(
      previous,
      buffer,
      thresholds,
      preferences.get(sensitivityPreference),
    );
    useNoiseStore.setState({ status: 'listening', measurement });
    if (groupId && measurement.quietMinuteCount > previous.quietMinuteCount) {
      unsavedMarbleCount++;
      saveMarbles();
      haptics.play('impact');
    }
    runWrite(() =>
      advanceChallenge(database, measurement.zone, measurement.durationMs - previous.durationMs),
    );
    if (measurement.durationMs - savedDurationMs >= SAVE_INTERVAL_MS) saveRecord();
  }

  const unsubscribe = database.subscribe((tableNames) => {
    if (tableNames.has('noise_thresholds')) thresholds = getThresholds(database, groupId);
    if (groupId && tableNames.has('groups') && !getGroup(database, groupId)) stopNoiseSession();
  });
  // A restored challenge continues only with its own group's noise.
  if (useChallengeStore.getState().run?.groupId !== groupId)
    runWrite(() => finishChallenge(database));
  const supervisor = superviseMicrophone(services, {
    onSamples: processSamples,
    onPause() {
      saveRecord();
      useNoiseStore.setState(({ measurement }) => ({
        status: 'paused',
        measurement: { ...measurement, windowEntries: [] },
      }));
    },
    onEnd: stopNoiseSession,
  });

  return {
    suspend: supervisor.suspend,
    stop() {
      supervisor.stop();
      unsubscribe();
      saveRecord();
      runWrite(() => finishChallenge(database));
    },
  };
}

/** Starts listening for `groupId`, ending any other group's session. The permission must be granted. */
export function startNoiseSession(
  services: NoiseServices,
  groupId: string | null,
  onError: (error: unknown) => void,
): void {
  if (activeSession && useNoiseStore.getState().groupId === groupId) return;
  stopNoiseSession();
  useNoiseStore.setState({ status: 'listening', groupId });
  activeSession = createSession(services, groupId, onError);
}

export function stopNoiseSession(): void {
  activeSession?.stop();
  activeSession = null;
  useNoiseStore.setState(useNoiseStore.getInitialState());
}

/** Pauses the session, if there is one, while the app plays a sound of its own. */
export function suspendNoiseSession(durationMs: number): void {
  activeSession?.suspend(durationMs);
}
