import * as fc from 'fast-check';

import {
  INITIAL_INPUT_STATE,
  PALM_TIMEOUT_MS,
  reduceInput,
  type InputAction,
  type PointerInput,
} from './palmRejection';

type Phase = PointerInput['phase'];

const BASE_INPUT = { x: 0, y: 0, pressure: 0.5, isEraser: false, timeMs: 0, pointerId: 0 };

function createPen(phase: Phase, changes: Partial<PointerInput> = {}): PointerInput {
  return { ...BASE_INPUT, phase, source: 'stylusModule', device: 'pen', ...changes };
}

function createFinger(phase: Phase, changes: Partial<PointerInput> = {}): PointerInput {
  return { ...BASE_INPUT, phase, source: 'gestureHandler', device: 'finger', ...changes };
}

function getActions(
  inputs: PointerInput[],
  canFingerDraw: boolean,
  canPenDraw = true,
): InputAction[] {
  let state = INITIAL_INPUT_STATE;
  return inputs.flatMap((input) => {
    const result = reduceInput(state, input, input.device === 'pen' ? canPenDraw : canFingerDraw);
    state = result.state;
    return result.actions;
  });
}

function getActionTypes(inputs: PointerInput[], canFingerDraw = true): string[] {
  return getActions(inputs, canFingerDraw).map(({ type }) => type);
}

it('pans with a finger that may not draw', () => {
  const inputs = [createFinger('down'), createFinger('move', { y: 50 }), createFinger('up')];
  expect(getActionTypes(inputs, false)).toEqual([
    'navigationStart',
    'navigationMove',
    'navigationEnd',
  ]);
});

it('ignores touches while the pen is down', () => {
  const palm = [createFinger('down'), createFinger('move', { x: 300 }), createFinger('up')];
  expect(getActionTypes([createPen('down'), ...palm, createPen('up')])).toEqual([
    'strokeStart',
    'strokeEnd',
  ]);
});

it('keeps ignoring a palm that outlasts the stroke', () => {
  const inputs = [
    createPen('down'),
    createFinger('down'),
    createPen('up'),
    createFinger('move', { x: 90, timeMs: 5000 }),
  ];
  expect(getActionTypes(inputs, false)).toEqual(['strokeStart', 'strokeEnd']);
});

it.each([
  [PALM_TIMEOUT_MS - 1, []],
  [PALM_TIMEOUT_MS, ['navigationStart']],
])('answers a touch %i ms after pen up with %j', (timeMs, expectedTypes) => {
  const inputs = [createPen('down'), createPen('up'), createFinger('down', { timeMs })];
  expect(getActionTypes(inputs, false).slice(2)).toEqual(expectedTypes);
});

it('cancels the stroke of a palm that lands before the pen', () => {
  expect(getActionTypes([createFinger('down'), createPen('down')])).toEqual([
    'strokeStart',
    'strokeCancel',
    'strokeStart',
  ]);
});

it('stops the scroll of a palm that lands before the pen', () => {
  const inputs = [createFinger('down'), createPen('down'), createFinger('move', { y: 80 })];
  expect(getActionTypes(inputs, false)).toEqual([
    'navigationStart',
    'navigationCancel',
    'strokeStart',
  ]);
});

it('cancels the stroke of a cancelled touch', () => {
  expect(getActionTypes([createFinger('down'), createFinger('cancel')])).toEqual([
    'strokeStart',
    'strokeCancel',
  ]);
});

it('restarts a touch whose up event was lost', () => {
  const expectedTypes = ['navigationStart', 'navigationCancel', 'navigationStart'];
  expect(getActionTypes([createFinger('down'), createFinger('down')], false)).toEqual(
    expectedTypes,
  );
});

it('turns a recent finger stroke into a pinch with a second finger', () => {
  const inputs = [
    createFinger('down'),
    createFinger('down', { pointerId: 1, x: 100, timeMs: 50 }),
    createFinger('move', { pointerId: 1, x: 200, timeMs: 60 }),
  ];
  expect(getActions(inputs, true).slice(1)).toEqual([
    { type: 'strokeCancel' },
    { type: 'navigationStart' },
    { type: 'navigationMove', from: { x: 50, y: 0 }, to: { x: 100, y: 0 }, scaleFactor: 2 },
  ]);
});

it('keeps a long finger stroke when a second finger lands', () => {
  const inputs = [
    createFinger('down'),
    createFinger('move', { x: 200 }),
    createFinger('down', { pointerId: 1, timeMs: 900 }),
    createFinger('up'),
  ];
  expect(getActionTypes(inputs)).toEqual(['strokeStart', 'strokeMove', 'strokeEnd']);
});

describe('two fingers', () => {
  const landing = [createFinger('down'), createFinger('down', { pointerId: 1, x: 60 })];
  const createLifting = (timeMs: number) =>
    [0, 1].map((pointerId) => createFinger('up', { pointerId, timeMs }));

  it('scroll without zooming while they stay about as far apart', () => {
    const actions = getActions([...landing, createFinger('move', { y: 30 })], true);
    expect(actions.at(-1)).toMatchObject({ to: { x: 30, y: 15 }, scaleFactor: 1 });
  });

  it('tap when they lift soon without moving', () => {
    expect(getActionTypes([...landing, ...createLifting(100)])).toContain('twoFingerTap');
  });

  it('do not tap after resting', () => {
    expect(getActionTypes([...landing, ...createLifting(2000)])).not.toContain('twoFingerTap');
  });

  it('do not tap after a pinch', () => {
    const inputs = [...landing, createFinger('move', { x: -40 }), ...createLifting(100)];
    expect(getActionTypes(inputs)).not.toContain('twoFingerTap');
  });
});

describe('a pen that gesture-handler also reports as a finger', () => {
  const phases = ['down', 'move', 'up'] as const;

  it('draws one stroke when the stylus module reports first', () => {
    const inputs = phases.flatMap((phase) => [createPen(phase), createFinger(phase)]);
    expect(getActionTypes(inputs)).toEqual(['strokeStart', 'strokeMove', 'strokeEnd']);
  });

  it('restarts the stroke when gesture-handler reports first', () => {
    const inputs = phases.flatMap((phase) => [createFinger(phase), createPen(phase)]);
    expect(getActionTypes(inputs)).toEqual([
      'strokeStart',
      'strokeCancel',
      'strokeStart',
      'strokeMove',
      'strokeEnd',
    ]);
  });

  it('scrolls as one pointer when it may not draw', () => {
    const inputs = [createPen('down'), createFinger('down'), createPen('move', { y: 80 })];
    expect(getActions(inputs, false, false).at(-1)).toMatchObject({
      to: { y: 80 },
      scaleFactor: 1,
    });
  });
});

it('never overlaps two strokes, whatever the input', () => {
  const input = fc.record({
    create: fc.constantFrom(createPen, createFinger),
    phase: fc.constantFrom<Phase>('down', 'move', 'up', 'cancel'),
    pointerId: fc.nat(2),
    x: fc.nat(200),
  });
  fc.assert(
    fc.property(fc.array(input, { maxLength: 60 }), fc.boolean(), (steps, canFingerDraw) => {
      const inputs = steps.map(({ create, phase, ...changes }, index) =>
        create(phase, { ...changes, timeMs: index * 150 }),
      );
      const strokeTypes = getActionTypes(inputs, canFingerDraw).filter((type) =>
        type.startsWith('stroke'),
      );
      expect(strokeTypes.join('').replaceAll('stroke', '')).toMatch(
        /^(Start(Move)*(End|Cancel|$))*$/,
      );
    }),
    { seed: 1 },
  );
});
