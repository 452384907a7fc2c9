/** `<stage>-<year>`, or `other` for teaching outside the official stages. */
export const curriculumLevels = [
  'infantil-1',
  'infantil-2',
  'primaria-1',
  'primaria-2',
  'primaria-3',
  'primaria-4',
  'primaria-5',
  'primaria-6',
  'eso-1',
  'eso-2',
  'eso-3',
  'eso-4',
  'bachillerato-1',
  'bachillerato-2',
  'other',
] as const;

/** In Infantil the number is the cycle (ages 0–3 and 3–6), not the year. */
export type CurriculumLevel = (typeof curriculumLevels)[number];

const stagesByPrefix = { pri: 'primaria', ep: 'primaria', eso: 'eso', bac: 'bachillerato' };

/** Reads the level from a group name such as "2º ESO B" or "1.º Bach. A". */
export function inferCurriculumLevel(groupName: string): CurriculumLevel | undefined {
  const [, year, word = ''] =
    /^\s*(\d)[\s.ºª°]*(?:de\s+)?([a-z]+)/.exec(groupName.toLowerCase()) ?? [];
  const stage = Object.entries(stagesByPrefix).find(([prefix]) => word.startsWith(prefix))?.[1];
  return curriculumLevels.find((level) => level === `${stage}-${year}`);
}
