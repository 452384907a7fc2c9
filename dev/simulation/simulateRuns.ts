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
    const { isDiverged, lostWrites } = await simulateRun(seed);
    if (isDiverged) onProblem?.(`seed ${seed}: the devices did not converge`);
    for (const lostWrite of lostWrites) onProblem?.(`seed ${seed}: ${lostWrite}`);
    summary.divergedRunCount += Number(isDiverged);
    summary.lostWriteCount += lostWrites.length;
  }
  return summary;
}
