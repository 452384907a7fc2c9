import { create } from 'zustand';

import type { Database } from '@/core/db/database';

import { getBestScores, type Challenge } from './challenges';
import { addMarbles } from './jar';
import type { NoiseZone } from './noiseLevel';
import { challengeResults } from './schema';
import { addEarnedSpin } from './wheel';

/** A `limitRed` challenge that is finished sooner has no result. */
export const MIN_CLASS_MINUTES = 5;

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

export function startChallenge(groupId: string, challenge: Challenge): void {
  useChallengeStore.setState({
    run: { groupId, challenge, outcome: 'running', isNewBest: false },
    elapsedMs: 0,
    scoreMs: 0,
  });
}

/** Abandons the running challenge, or dismisses its result. */
export function clearChallenge(): void {
  useChallengeStore.setState(useChallengeStore.getInitialState());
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
    if (!isWon) return;
    if (challenge.prize === 'spin') addEarnedSpin(database, groupId);
    else addMarbles(database, groupId, challenge.prizeMarbleCount);
  });
}

/** Counts `durationMs` in `zone`. In `stayGreen`, amber pauses the count and red ends the attempt. */
export function advanceChallenge(database: Database, zone: NoiseZone, durationMs: number): void {
  const { run, elapsedMs, scoreMs } = useChallengeStore.getState();
  if (run?.outcome !== 'running') return;
  const isStayGreen = run.challenge.kind === 'stayGreen';
  const nextScoreMs = scoreMs + (zone === (isStayGreen ? 'green' : 'red') ? durationMs : 0);
  useChallengeStore.setState({ elapsedMs: elapsedMs + durationMs, scoreMs: nextScoreMs });
  if (nextScoreMs >= run.challenge.targetSec * 1000)
    recordOutcome(database, run, isStayGreen ? 'won' : 'lost');
  else if (isStayGreen && zone === 'red') recordOutcome(database, run, 'lost');
}

export function selectCanFinish({ run, elapsedMs }: ChallengeState): boolean {
  return run?.challenge.kind === 'limitRed' && elapsedMs >= MIN_CLASS_MINUTES * 60_000;
}

/** Ends the class: a `limitRed` challenge that is still under its limit is won. */
export function finishChallenge(database: Database): void {
  const state = useChallengeStore.getState();
  if (state.run?.outcome !== 'running') return;
  if (selectCanFinish(state)) recordOutcome(database, state.run, 'won');
  else clearChallenge();
}
