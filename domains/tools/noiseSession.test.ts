import { groups } from '@/domains/school/schema';
import { createToolFixture } from '@/test/fixtures/classTools';

import { restoreChallengeRun, startChallenge, useChallengeStore } from './challengeRun';
import { getBestScores } from './challenges';
import { getJar, updateJar } from './jar';
import { BUFFER_TIMEOUT_MS, MAX_BACKGROUND_MS } from './microphoneSupervisor';
import { listNoiseSessions, setThresholds } from './noiseRepository';
import {
  startNoiseSession,
  stopNoiseSession,
  suspendNoiseSession,
  useNoiseStore,
} from './noiseSession';
import { getWheel } from './wheel';

const QUIET_DB = 48;
const TALKING_DB = 66;
const LOUD_DB = 82;

let services, database, groupId;
const onError = jest.fn();
const emitSeconds = (levelDb: number, seconds: number) =>
  services.microphone.emitLevel(levelDb, seconds * 1000);
const getMarbleCount = () => getJar(database, groupId).marbleCount;

beforeEach(async () => {
  jest.useRealTimers();
  ({ services, database, groupId } = await createToolFixture());
  jest.useFakeTimers();
  onError.mockClear();
  services.microphone.permission = 'granted';
  startNoiseSession(services, groupId, onError);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopNoiseSession();
  useChallengeStore.setState(useChallengeStore.getInitialState());
});

describe('a 55-minute class', () => {
  function simulateClass(): void {
    emitSeconds(QUIET_DB, 630); // 10 marbles, and 30 s that amber keeps
    emitSeconds(TALKING_DB, 300);
    emitSeconds(QUIET_DB, 585); // 10 marbles, and 14 s that red discards
    emitSeconds(LOUD_DB, 60); // Smoothing makes each loud period 0.7 s longer
    emitSeconds(QUIET_DB, 870); // 14 marbles
    emitSeconds(LOUD_DB, 45);
    emitSeconds(QUIET_DB, 810); // 13 marbles
  }

  it('gives the expected marbles and red seconds', () => {
    updateJar(database, groupId, { target: 100 });
    simulateClass();
    stopNoiseSession();

    expect(getMarbleCount()).toBe(47);
    expect(listNoiseSessions(database, groupId)).toMatchObject([
      { durationSec: 3300, redSeconds: 106, amberDb: 60, redDb: 75 },
    ]);
  });

  it('keeps one second of levels and one timer, however long it runs', () => {
    simulateClass();
    expect(useNoiseStore.getState().measurement.windowEntries).toHaveLength(10);
    expect(jest.getTimerCount()).toBe(1);
  });
});

it('writes no audio: no file, no preference, and only ids and small integers in the database', () => {
  const runSpy = jest.spyOn(services.connection, 'run');
  const preferenceSpy = jest.spyOn(services.preferenceStorage, 'setItem');
  emitSeconds(QUIET_DB, 120);
  stopNoiseSession();

  const writtenValues = runSpy.mock.calls.flatMap(([, parameters]) => parameters);
  const isMetadata = (value) =>
    value === null || Number.isInteger(value) || (typeof value === 'string' && value.length <= 40);
  expect(writtenValues.length).toBeGreaterThan(0);
  expect(writtenValues.filter((value) => !isMetadata(value))).toEqual([]);
  expect(services.files.entries.size).toBe(0);
  expect(preferenceSpy).not.toHaveBeenCalled();
});

it('pauses the quiet minute in amber', () => {
  emitSeconds(QUIET_DB, 40);
  emitSeconds(TALKING_DB, 120);
  expect(getMarbleCount()).toBe(0);
  emitSeconds(QUIET_DB, 21);
  expect(getMarbleCount()).toBe(1);
});

it('restarts the quiet minute in red', () => {
  emitSeconds(QUIET_DB, 59);
  emitSeconds(LOUD_DB, 1);
  emitSeconds(QUIET_DB, 59);
  expect(getMarbleCount()).toBe(0);
});

it('adds marbles only up to the target', () => {
  updateJar(database, groupId, { marbleCount: 4, target: 5 });
  emitSeconds(QUIET_DB, 180);
  expect(getMarbleCount()).toBe(5);
});

it('applies thresholds that change during the session', () => {
  setThresholds(database, groupId, { amberDb: 70, redDb: 85 });
  emitSeconds(TALKING_DB, 1);
  expect(useNoiseStore.getState().measurement.zone).toBe('green');
});

it('has saved the record before the session ends', () => {
  emitSeconds(LOUD_DB, 25);
  expect(listNoiseSessions(database, groupId)).toMatchObject([{ durationSec: 20, redSeconds: 20 }]);
});

it('keeps measuring when the storage is full', () => {
  services.storageSpace.isFull = true;
  emitSeconds(LOUD_DB, 15);
  expect(onError).toHaveBeenCalledTimes(1);
  expect(useNoiseStore.getState().measurement.durationMs).toBe(15_000);
});

it('adds the marbles earned with full storage once there is space', () => {
  services.storageSpace.isFull = true;
  emitSeconds(QUIET_DB, 130);
  services.storageSpace.isFull = false;

  emitSeconds(QUIET_DB, 15);

  expect(getMarbleCount()).toBe(2);
});

it('ends when its group is deleted', () => {
  database.runTransaction((transaction) => transaction.softDelete(groups, groupId));
  expect(services.microphone.getOpenStreamCount()).toBe(0);
});

describe('the microphone', () => {
  it('is closed in the background and reopened on return', async () => {
    services.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(services.microphone.getOpenStreamCount()).toBe(0);
    services.lifecycle.setState('active');
    expect(services.microphone.getOpenStreamCount()).toBe(1);
  });

  it('is not reopened after a long absence', () => {
    services.lifecycle.setState('background');
    services.clock.advance(MAX_BACKGROUND_MS + 1);
    services.lifecycle.setState('active');
    expect(useNoiseStore.getState().status).toBe('off');
  });

  it('is closed when the session ends while the stream is still opening', async () => {
    stopNoiseSession();
    startNoiseSession(services, groupId, onError);
    stopNoiseSession();
    await jest.advanceTimersByTimeAsync(0);
    expect(services.microphone.getOpenStreamCount()).toBe(0);
  });

  it('pauses during an interruption, which earns nothing, and then recovers', async () => {
    services.microphone.isInterrupted = true;
    services.clock.advance(120_000);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(useNoiseStore.getState().status).toBe('paused');

    services.microphone.isInterrupted = false;
    await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS + 10);
    emitSeconds(QUIET_DB, 1);
    expect(useNoiseStore.getState()).toMatchObject({
      status: 'listening',
      measurement: { quietMs: 1000, quietMinuteCount: 0 },
    });
  });

  it('ends the session when the permission was revoked meanwhile', async () => {
    services.lifecycle.setState('background');
    services.microphone.permission = 'denied';
    services.lifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(useNoiseStore.getState().status).toBe('off');
  });

  it('does not hear the app’s own sound', () => {
    suspendNoiseSession(3000);
    emitSeconds(LOUD_DB, 2);
    expect(useNoiseStore.getState().measurement.redMs).toBe(0);
  });
});

describe('a challenge', () => {
  const stayGreen = {
    kind: 'stayGreen',
    targetSec: 120,
    prize: 'spin',
    prizeMarbleCount: 1,
  } as const;
  const limitRed = {
    kind: 'limitRed',
    targetSec: 20,
    prize: 'marbles',
    prizeMarbleCount: 3,
  } as const;
  const getOutcome = () => useChallengeStore.getState().run?.outcome;

  it('to stay green awards its spin once', () => {
    startChallenge(database, groupId, stayGreen);
    emitSeconds(QUIET_DB, 300);
    expect(getWheel(database, groupId).earnedSpinCount).toBe(1);
  });

  it('to stay green is lost in red, and its time counts as the best', () => {
    startChallenge(database, groupId, stayGreen);
    emitSeconds(QUIET_DB, 45);
    emitSeconds(LOUD_DB, 1);
    expect(getOutcome()).toBe('lost');
    expect(getBestScores(database, groupId).stayGreen).toBe(45);
  });

  it('to stay green starts at the first green', () => {
    emitSeconds(LOUD_DB, 2);
    startChallenge(database, groupId, stayGreen);
    emitSeconds(LOUD_DB, 5);
    emitSeconds(QUIET_DB, 125);
    expect(getOutcome()).toBe('won');
  });

  it('to limit red awards its marbles when the session ends under the limit', () => {
    startChallenge(database, groupId, limitRed);
    emitSeconds(LOUD_DB, 10);
    emitSeconds(TALKING_DB, 300);
    stopNoiseSession();
    expect(getMarbleCount()).toBe(3);
  });

  it('to limit red is lost on reaching the limit', () => {
    startChallenge(database, groupId, limitRed);
    emitSeconds(LOUD_DB, 20);
    expect(getOutcome()).toBe('lost');
  });

  it('to limit red has no result when the session ends at once', () => {
    startChallenge(database, groupId, limitRed);
    emitSeconds(TALKING_DB, 30);
    stopNoiseSession();
    expect(getBestScores(database, groupId).limitRed).toBeNull();
  });

  describe('after the process is killed', () => {
    /** Discards the state in memory first, so that ending the session finishes no challenge. */
    function restartAfter(durationMs: number): void {
      useChallengeStore.setState(useChallengeStore.getInitialState());
      stopNoiseSession();
      services.clock.advance(durationMs);
      restoreChallengeRun(services);
    }

    it('continues from its saved score', () => {
      startChallenge(database, groupId, stayGreen);
      emitSeconds(QUIET_DB, 100);
      restartAfter(60_000);
      startNoiseSession(services, groupId, onError);
      emitSeconds(QUIET_DB, 20);
      expect(getOutcome()).toBe('won');
    });

    it('does not count the noise of a session without its group', () => {
      startChallenge(database, groupId, stayGreen);
      restartAfter(60_000);
      startNoiseSession(services, null, onError);
      emitSeconds(QUIET_DB, 130);
      expect(getWheel(database, groupId).earnedSpinCount).toBe(0);
    });

    it('is finished when the app returns much later', () => {
      startChallenge(database, groupId, limitRed);
      emitSeconds(TALKING_DB, 310);
      restartAfter(MAX_BACKGROUND_MS + 1);
      expect(getMarbleCount()).toBe(3);
    });

    it('is not restored once it has a result', () => {
      startChallenge(database, groupId, { ...limitRed, targetSec: 15 });
      emitSeconds(LOUD_DB, 15);
      restartAfter(60_000);
      expect(getOutcome()).toBeUndefined();
    });
  });
});
