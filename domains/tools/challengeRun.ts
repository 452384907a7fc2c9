import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';

import type { Database } from '@/core/db/database';
import { getLocalState, setLocalState } from '@/core/db/localState';
import type { Services } from '@/core/services';
import { getGroup } from '@/domains/school/queries';

import { getBestScores, type Challenge } from './challenges';
import { addMarbles } from './jar';
import { MAX_BACKGROUND_MS } from './microphoneSupervisor';
import type { NoiseZone } from './noiseLevel';
import { challengeResults } from './schema';
import { addEarnedSpin } from './wheel';

/** A `limitRed` challenge that is finished sooner has no result. */
export const MIN_CLASS_MINUTES = 5;
const STORAGE_KEY = 'challengeRun';

export interface ChallengeRun {
  groupId: string;
  challenge: Challenge;
  outcome: 'running' | 'won' | 'lost';
  isNewBest: boolean;
}

interface ChallengeState {
  run: ChallengeRun | null;
  elapsedMs: number;
  /** Time in green (`stayGreen`) or in red (`limitRed`). */
  scoreMs: number;
}

export const useChallengeStore = create<ChallengeState>(() => ({
  run: null,
  elapsedMs: 0,
  scoreMs: 0,
}));

export function selectScoreSec({ scoreMs }: ChallengeState): number {
  return Math.floor(scoreMs / 1000);
}

/** Stores the state on this device, so that a running challenge outlasts the app's process. */
export function saveChallengeRun(database: Database): void {
  database.runTransaction(({ orm, nowMs }) =>
    setLocalState(
      orm,
      STORAGE_KEY,
      JSON.stringify({ ...useChallengeStore.getState(), savedAtMs: nowMs }),
    ),
  );
}

export function startChallenge(database: Database, groupId: string, challenge: Challenge): void {
  useChallengeStore.setState({
    run: { groupId, challenge, outcome: 'running', isNewBest: false },
    elapsedMs: 0,
    scoreMs: 0,
  });
  saveChallengeRun(database);
}

/** Abandons the running challenge, or dismisses its result. */
export function clearChallenge(database: Database): void {
  useChallengeStore.setState(useChallengeStore.getInitialState());
  saveChallengeRun(database);
}

function recordOutcome(database: Database, run: ChallengeRun, outcome: 'won' | 'lost'): void {
  const { groupId, challenge } = run;
  const { kind, targetSec } = challenge;
  const scoreSec = selectScoreSec(useChallengeStore.getState());
  const previousBestSec = getBestScores(database, groupId)[kind];
  const isWon = outcome === 'won';
  const isNewBest =
    previousBestSec !== null &&
    (kind === 'stayGreen' ? scoreSec > previousBestSec : isWon && scoreSec < previousBestSec);
  useChallengeStore.setState({ run: { ...run, outcome, isNewBest } });
  database.runTransaction((transaction) => {
    transaction.insert(challengeResults, {
      groupId,
      kind,
      targetSec,
      scoreSec,
      isWon,
      finishedAt: transaction.nowMs,
    });
    saveChallengeRun(database);
    if (!isWon) return;
    if (challenge.prize === 'spin') addEarnedSpin(database, groupId);
    else addMarbles(database, groupId, challenge.prizeMarbleCount);
  });
}

/**
 * Counts `durationMs` in `zone`. In `stayGreen`, amber pauses the count and red ends the attempt,
 * which starts at the first green: a teacher sets the challenge while the class is loud.
 */
export function advanceChallenge(database: Database, zone: NoiseZone, durationMs: number): void {
  const { run, elapsedMs, scoreMs } = useChallengeStore.getState();
  if (run?.outcome !== 'running') return;
  const isStayGreen = run.challenge.kind === 'stayGreen';
  const nextScoreMs = scoreMs + (zone === (isStayGreen ? 'green' : 'red') ? durationMs : 0);
  useChallengeStore.setState({ elapsedMs: elapsedMs + durationMs, scoreMs: nextScoreMs });
  if (nextScoreMs >= run.challenge.targetSec * 1000)
    recordOutcome(database, run, isStayGreen ? 'won' : 'lost');
  else if (isStayGreen && zone === 'red' && scoreMs > 0) recordOutcome(database, run, 'lost');
}

export function selectCanFinish({ run, elapsedMs }: ChallengeState): boolean {
  return (
    run?.challenge.kind === 'limitRed' && elapsedMs >= MIN_CLASS_MINUTES * millisecondsInMinute
  );
}

/** Ends the class: a `limitRed` challenge that is still under its limit is won. */
export function finishChallenge(database: Database): void {
  const state = useChallengeStore.getState();
  if (state.run?.outcome !== 'running') return;
  if (selectCanFinish(state)) recordOutcome(database, state.run, 'won');
  else clearChallenge(database);
}

/**
 * Loads the challenge that was running when the app's process ended. It continues with the group's
 * next noise session. After a long absence it is finished, as it would be in the background.
 */
export function restoreChallengeRun({
  clock,
  database,
}: Pick<Services, 'clock' | 'database'>): void {
  const storedJson = getLocalState(database.orm, STORAGE_KEY);
  if (!storedJson) return;
  const { savedAtMs, ...state }: ChallengeState & { savedAtMs: number } = JSON.parse(storedJson);
  if (state.run?.outcome !== 'running' || !getGroup(database, state.run.groupId)) return;
  useChallengeStore.setState(state);
  if (clock.now() - savedAtMs > MAX_BACKGROUND_MS) finishChallenge(database);
}
