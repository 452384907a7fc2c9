import { simulateRun } from './simulateRun';

interface SimulationOptions {
  onProblem?: (description: string) => void;
  /** Runs on each database first, to break the merge on purpose. */
  setUpSql?: string;
}

interface SimulationSummary {
  runCount: number;
  divergedRunCount: number;
  lostWriteCount: number;
}

/** Runs the seeds from `firstSeed` on. */
export async function simulateRuns(
  firstSeed: number,
  runCount: number,
  { onProblem, setUpSql }: SimulationOptions = {},
): Promise<SimulationSummary> {
  const summary = { runCount, divergedRunCount: 0, lostWriteCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    const { divergences, lostWrites } = await simulateRun(seed, setUpSql);
    for (const problem of [...divergences, ...lostWrites]) onProblem?.(`seed ${seed}: ${problem}`);
    summary.divergedRunCount += Number(divergences.length > 0);
    summary.lostWriteCount += lostWrites.length;
  }
  return summary;
}
