const SURNAMES = ['Arce', 'Bravo', 'Cuesta', 'Durán', 'Espejo', 'Ferrer'];
const GIVEN_NAMES = ['Alba', 'Bruno', 'Celia', 'Darío', 'Elsa'];

/** When the teacher installs the app. */
export const FIRST_DAY = '2026-09-02T10:00';

/** The group that the journey follows. Its 25 students come from a spreadsheet. */
export const GROUP = '2º ESO A';
export const FIRST_STUDENT = 'Zamora Gil, Noa';
export const SECOND_STUDENT = 'Zamora Gil, Hugo';

/** The other five groups have 29 students each. */
export const OTHER_GROUPS = [
  { name: '2º ESO B', secondSurname: 'Mora', weekday: 'lunes' },
  { name: '2º ESO C', secondSurname: 'Nieto', weekday: 'martes' },
  { name: '4º ESO A', secondSurname: 'Olmo', weekday: 'miércoles' },
  { name: '3º ESO A', secondSurname: 'Pardo', weekday: 'jueves' },
  { name: '3º ESO B', secondSurname: 'Rey', weekday: 'viernes' },
];
export const SUBJECTS = [
  { name: 'Matemáticas', groupNames: [GROUP, '2º ESO B', '2º ESO C', '4º ESO A'] },
  { name: 'Física y Química', groupNames: ['3º ESO A', '3º ESO B'] },
];

export const UNIT = 'Números enteros';
export const WORKSHEET = 'Ficha de enteros';
export const NOTEBOOK = 'Apuntes de enteros';
export const EXAM = 'Examen de enteros';
export const PROJECT = 'Problemas';
export const TASK = 'Fotocopiar la ficha';

/** Returns `count` invented names, at most 30, that share `secondSurname`. */
export function createStudentNames(secondSurname: string, count: number): string[] {
  return SURNAMES.flatMap((surname) =>
    GIVEN_NAMES.map((givenName) => `${surname} ${secondSurname}, ${givenName}`),
  ).slice(0, count);
}
