import { parseGrade } from './decimals';

it.each([
  ['7,5', 75],
  ['7.5', 75],
  ['7', 70],
  ['7.', 70],
  ['0', 0],
  [',5', 5],
  ['10', 100],
  ['10,0', 100],
  [' 8 ', 80],
])('parses %j as %i tenths', (text, expectedTenths) => {
  expect(parseGrade(text)).toBe(expectedTenths);
});

it.each(['', '.', '11', '10.1', '75', '-1', '7.55', '7.50', '7,5,', '1e1', 'NP', '7 5'])(
  'rejects %j',
  (text) => {
    expect(parseGrade(text)).toBeNull();
  },
);
