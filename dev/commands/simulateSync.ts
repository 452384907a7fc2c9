// Usage: npm run -s simulate:sync -- [--seed <n>] [--run-count <n>]
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { simulateRuns } from '../simulation/simulateRuns';

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  'run-count': z.coerce.number().int().positive().default(100),
});

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: { seed: { type: 'string' }, 'run-count': { type: 'string' } },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (!options) {
    console.error(z.prettifyError(error));
    process.exitCode = 2;
    return;
  }
  const summary = await simulateRuns(options.seed, options['run-count'], {
    onProblem: console.log,
  });
  console.log(JSON.stringify(summary));
  if (summary.divergedRunCount + summary.lostWriteCount > 0) process.exitCode = 1;
}

void runCommand();
