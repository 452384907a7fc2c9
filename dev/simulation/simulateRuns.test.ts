import { simulateRun } from './simulateRun';
import { simulateRuns } from './simulateRuns';

it('converges and loses no write in a short seeded set', async () => {
  const problems = [];

  const summary = await simulateRuns(1, 12, (problem) => problems.push(problem));

  expect(problems).toEqual([]);
  expect(summary).toEqual({ runCount: 12, divergedRunCount: 0, lostWriteCount: 0 });
});

describe('with the merge broken on purpose', () => {
  const isOtherDevice = 'substr(new.hlc_timestamp, -12) <> substr(old.hlc_timestamp, -12)';

  it('reports divergence when the first grade wins instead of the last', async () => {
    const { divergences } = await simulateRun(
      1,
      `create trigger first_write_wins before update on grades when ${isOtherDevice} begin select raise(ignore); end`,
    );

    expect(divergences).toContainEqual(expect.stringMatching(/^grades\/.* differs/));
  });

  it('reports lost writes when the loser of a conflict is discarded', async () => {
    const { lostWrites } = await simulateRun(
      1,
      'create trigger discard_losers before insert on local_lost_values begin select raise(ignore); end',
    );

    expect(lostWrites).toContainEqual(expect.stringContaining('without keeping it'));
  });
});
