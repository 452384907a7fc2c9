import { normalizeText } from '@/core/text';

export const subjectIconNames = [
  'book',
  'math',
  'flask',
  'leaf',
  'world',
  'history',
  'language',
  'writing',
  'music',
  'art',
  'sport',
  'computer',
  'tools',
  'economy',
  'philosophy',
  'people',
  'theater',
  'heart',
] as const;

export type SubjectIconName = (typeof subjectIconNames)[number];

/** The first match wins, so "Educación Física" precedes "Física" and "Lengua Extranjera" "Lengua". */
const namePatterns: [SubjectIconName, RegExp][] = [
  ['sport', /\b(ed\w*\.? fisica|physical ed|deport|sport)/],
  ['language', /\b(extranjer|ingles|angles|english|franc|french|aleman|german|latin|griego|greek)/],
  ['math', /\b(mate|math)/],
  ['flask', /\b(fisica|quimica|physic|chemi|laborator)/],
  ['leaf', /\b(biolo|geolo|natur|medio|anatom)/],
  ['world', /\b(geogra|xeogra|social)/],
  ['history', /\b(histor|clasic)/],
  ['writing', /\b(lengua|llengua|lingua|literat|euska|valenci|catal|spanish)/],
  ['music', /\bmusi/],
  ['theater', /\b(escenic|teatr|danza|drama)/],
  ['art', /\b(plastic|dibujo|art)/],
  ['computer', /\b(inform|digital|comput|program|robot|tic\b)/],
  ['tools', /\b(tecno|techno|taller)/],
  ['economy', /\b(econom|empre|business)/],
  ['philosophy', /\b(filos|philos|valores|etic|ethic|psico)/],
  ['heart', /\b(relig|salud|health)/],
  ['people', /\b(tutor|orienta)/],
];

/** Proposes an icon for a subject name such as "Física y Química". */
export function inferSubjectIconName(subjectName: string): SubjectIconName {
  const text = normalizeText(subjectName);
  return namePatterns.find(([, pattern]) => pattern.test(text))?.[0] ?? 'book';
}
