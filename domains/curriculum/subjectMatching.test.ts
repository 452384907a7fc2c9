import { findMatchingSubject, isRegionalVersion } from './subjectMatching';

const candidates = [
  'Bioloxía e Xeoloxía',
  'Educación Física',
  'Física y Química',
  'Geografía e Historia',
  'Lengua Castellana y Literatura',
  'Lengua Extranjera',
  'Matemàtiques A',
  'Matemàtiques B',
  'Segunda Lengua Extranjera',
].map((name) => ({ name }));

it.each([
  ['Mathematics', 'Matemàtiques A'],
  ['mates B', 'Matemàtiques B'],
  ['Physics & Chemistry', 'Física y Química'],
  ['FyQ', 'Física y Química'],
  ['Ed. Física', 'Educación Física'],
  ['Física', 'Física y Química'],
  ['Biología', 'Bioloxía e Xeoloxía'],
  ['Historia', 'Geografía e Historia'],
  ['Lengua', 'Lengua Castellana y Literatura'],
  ['Inglés', 'Lengua Extranjera'],
  ['Tutoría', undefined],
])('matches %s to %s', (subjectName, expectedName) => {
  expect(findMatchingSubject(subjectName, candidates)?.name).toBe(expectedName);
});

it.each([
  ['Economia i Emprenedoria', 'Economía y Emprendimiento', true],
  ['Ciències Socials: Geografia i Història', 'Geografía e Historia', true],
  ['Primera Lengua Extranjera', 'Lengua Extranjera', true],
  ['Segunda Lengua Extranjera', 'Lengua Extranjera', false],
  ['Física y Química', 'Física', false],
])('compares the regional %s with the national %s', (regionalName, nationalName, expected) => {
  expect(isRegionalVersion(regionalName, nationalName)).toBe(expected);
});
