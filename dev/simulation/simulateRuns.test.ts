import { simulateRuns } from './simulateRuns';

it('converges and loses no write in a short seeded set', async () => {
  const problems = [];

  const summary = await simulateRuns(1, 12, (problem) => problems.push(problem));

  expect(problems).toEqual([]);
  expect(summary).toEqual({ runCount: 12, divergedRunCount: 0, lostWriteCount: 0 });
});
