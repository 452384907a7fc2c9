import { simulateRuns } from './simulateRuns';

it('converges and loses no write in a short seeded set', async () => {
  const problems = [];

  const summary = await simulateRuns(1, 12, { onProblem: (problem) => problems.push(problem) });

  expect(problems).toEqual([]);
  expect(summary).toEqual({ runCount: 12, divergedRunCount: 0, lostWriteCount: 0 });
});

describe('with the merge broken on purpose', () => {
  it('reports divergence when a grade from another device never replaces the local one', async () => {
    const setUpSql = `create trigger keep_local_grade before update on grades
      when substr(new.hlc_timestamp, -12) <> (select value from local_state where key = 'deviceId')
      begin select raise(ignore); end`;

    expect((await simulateRuns(1, 4, { setUpSql })).divergedRunCount).toBeGreaterThan(0);
  });

  it('reports lost writes when a purge discards changes that its device had not received', async () => {
    const setUpSql = `create trigger discard_conflict before insert on local_purge_conflict_records
      begin select raise(ignore); end`;

    expect((await simulateRuns(1, 4, { setUpSql })).lostWriteCount).toBeGreaterThan(0);
  });

  it('reports lost writes when the loser of a conflict is discarded', async () => {
    const setUpSql =
      'create trigger discard_loser before insert on local_lost_values begin select raise(ignore); end';

    expect((await simulateRuns(1, 4, { setUpSql })).lostWriteCount).toBeGreaterThan(0);
  });
});
