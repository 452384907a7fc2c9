import * as fc from 'fast-check';

import { addStudents } from '@/domains/gradebook/students';
import { createToolFixture } from '@/test/fixtures/classTools';

import { addWheelItems, getWheel, resetDraws, updateWheel } from './wheel';
import {
  calculateRotationDeg,
  drawIndex,
  listTickTimesMs,
  SPIN_DURATION_MS,
  spinWheel,
  useSpinStore,
} from './wheelSpin';

let services, database, groupId;

function drawLabel(): string {
  spinWheel(services, groupId, SPIN_DURATION_MS);
  jest.runAllTimers();
  return useSpinStore.getState().spin.winner.label;
}

beforeEach(async () => {
  jest.useRealTimers();
  ({ services, database, groupId } = await createToolFixture());
  jest.useFakeTimers();
  addWheelItems(database, groupId, ['A', 'B', 'C']);
});

afterEach(() => useSpinStore.setState(useSpinStore.getInitialState()));

it('maps consecutive random values equally onto the indexes', () => {
  let value = 0;
  const indexes = Array.from({ length: 700 }, () => drawIndex({ createUint32: () => value++ }, 7));
  expect(
    [0, 1, 2, 3, 4, 5, 6].map((index) => indexes.filter((drawn) => drawn === index).length),
  ).toEqual(Array(7).fill(100));
});

it('rejects the random values that would bias the draw', () => {
  const values = [2 ** 32 - 1, 5];
  expect(drawIndex({ createUint32: () => values.shift() }, 3)).toBe(2);
});

it('stops with the pointer on the drawn segment', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 200 }),
    fc.nat(),
    fc.double({ min: 0, max: 1, noNaN: true }),
    (count, seed, offsetFraction) => {
      const index = seed % count;
      const pointerDeg = 360 - (calculateRotationDeg(index, count, offsetFraction) % 360);
      expect(Math.floor(pointerDeg / (360 / count))).toBe(index);
    },
  );
  fc.assert(property, { seed: 10 });
});

it('ticks more slowly towards the end', () => {
  drawLabel();
  const timesMs = listTickTimesMs(useSpinStore.getState().spin);
  expect(timesMs.at(-1) - timesMs.at(-2)).toBeGreaterThan(2 * (timesMs[1] - timesMs[0]));
});

it('draws every entry once when repeats are off', () => {
  updateWheel(database, groupId, { excludesDrawn: true });
  expect([drawLabel(), drawLabel(), drawLabel()].sort()).toEqual(['A', 'B', 'C']);
});

it('puts the drawn entries back', () => {
  updateWheel(database, groupId, { excludesDrawn: true });
  drawLabel();
  resetDraws(database, groupId);
  expect(getWheel(database, groupId).entries).toHaveLength(3);
});

it('ignores a second spin while the wheel turns', () => {
  updateWheel(database, groupId, { excludesDrawn: true });
  spinWheel(services, groupId, SPIN_DURATION_MS);
  spinWheel(services, groupId, SPIN_DURATION_MS);
  expect(getWheel(database, groupId).entries).toHaveLength(2);
});

it('draws from the students of the group, named first name first', () => {
  addStudents(database, groupId, ['Ruiz, Ana']);
  updateWheel(database, groupId, { source: 'students' });
  expect(drawLabel()).toBe('Ana Ruiz');
});

it('plays a haptic for each tick, and another for the result', () => {
  drawLabel();
  const ticks = listTickTimesMs(useSpinStore.getState().spin).map(() => 'selection');
  expect(services.haptics.play.mock.calls.flat()).toEqual([...ticks, 'success']);
});
