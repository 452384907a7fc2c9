import { DEFAULT_PAPER, getPageSize, paperTypes, type Paper } from './paper';
import { getPaperGeometry, type PaperPath } from './paperGeometry';

function getPaths(changes: Partial<Paper>): PaperPath[] {
  return getPaperGeometry({ ...DEFAULT_PAPER, ...changes }, getPageSize('portrait')).paths;
}

/** Returns the distances between consecutive horizontal lines, in millimetres. */
function listLineGapsMm(changes: Partial<Paper>): number[] {
  const data = getPaths(changes)[0]?.data ?? '';
  const offsets = [...data.matchAll(/ ([\d.]+)H/g)].map(([, y]) => (Number(y) * 25.4) / 72);
  return offsets.slice(1).map((y, index) => Number((y - offsets[index]!).toFixed(1)));
}

it('draws nothing on blank paper', () => {
  expect(getPaths({ type: 'blank' })).toEqual([]);
});

it('gives each paper type its own ruling', () => {
  const rulings = paperTypes.map((type) => getPaths({ type })[0]?.data);
  expect(new Set(rulings).size).toBe(paperTypes.length);
});

it.each([
  ['lined', 'narrow', 7.5],
  ['lined', 'wide', 10.5],
  ['grid', 'narrow', 6],
  ['grid', 'wide', 9],
] as const)('spaces the lines of %s %s paper by %d mm', (type, spacing, expectedGapMm) => {
  expect(new Set(listLineGapsMm({ type, spacing }))).toEqual(new Set([expectedGapMm]));
});

it('groups the lines of music paper into staves of five', () => {
  expect(listLineGapsMm({ type: 'music' }).slice(0, 5)).toEqual([2.4, 2.4, 2.4, 2.4, 14.4]);
});

it('adds a vertical margin line at 27 mm', () => {
  expect(getPaths({ type: 'blank', hasMargin: true })[0]?.data).toMatch(/^M76\.54 0V/);
});
