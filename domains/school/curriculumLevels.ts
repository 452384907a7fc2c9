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
