import { simulateRun } from './simulateRun';

export interface SimulationSummary {
  runCount: number;
  divergedRunCount: number;
  lostWriteCount: number;
}

/** Runs the seeds from `firstSeed` on, and passes each problem to `onProblem`. */
export async function simulateRuns(
  firstSeed: number,
  runCount: number,
  onProblem?: (description: string) => void,
): Promise<SimulationSummary> {
  const summary = { runCount, divergedRunCount: 0, lostWriteCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    const { divergences, lostWrites } = await simulateRun(seed);
    for (const problem of [...divergences, ...lostWrites]) onProblem?.(`seed ${seed}: ${problem}`);
    summary.divergedRunCount += Number(divergences.length > 0);
    summary.lostWriteCount += lostWrites.length;
  }
  return summary;
}
