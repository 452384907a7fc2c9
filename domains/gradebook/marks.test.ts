import { isFailing } from './averages';
import { getMarkMinimum, getMarkScale, proposeMark } from './marks';

it.each([
  [0, 'IN'],
  [499, 'IN'],
  [500, 'SU'],
  [599, 'SU'],
  [600, 'BI'],
  [699, 'BI'],
  [700, 'NT'],
  [899, 'NT'],
  [900, 'SB'],
  [1000, 'SB'],
])('proposes for %i hundredths the band %s', (hundredths, expectedMark) => {
  expect(proposeMark(hundredths, getMarkScale('eso-2'))).toBe(expectedMark);
});

it.each([
  [499, '4'],
  [500, '5'],
  [999, '9'],
  [1000, '10'],
])('rounds %i hundredths down to %s in Bachillerato', (hundredths, expectedMark) => {
  expect(proposeMark(hundredths, getMarkScale('bachillerato-1'))).toBe(expectedMark);
});

it('proposes nothing without an average', () => {
  expect(proposeMark(null, getMarkScale('eso-2'))).toBeNull();
});

it.each(['eso-2', 'bachillerato-1'] as const)(
  'proposes a pass in %s exactly when the average is not flagged',
  (level) => {
    for (let hundredths = 0; hundredths <= 1000; hundredths++) {
      expect(isFailing(getMarkMinimum(proposeMark(hundredths, getMarkScale(level))))).toBe(
        isFailing(hundredths),
      );
    }
  },
);
