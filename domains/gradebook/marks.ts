import type { CurriculumLevel } from '../school/curriculumLevels';

/** The official marks of a stage, lowest first, each with the average at which it starts. */
export type MarkScale = readonly { mark: string; minimumHundredths: number }[];

const BAND_SCALE: MarkScale = [
  { mark: 'IN', minimumHundredths: 0 },
  { mark: 'SU', minimumHundredths: 500 },
  { mark: 'BI', minimumHundredths: 600 },
  { mark: 'NT', minimumHundredths: 700 },
  { mark: 'SB', minimumHundredths: 900 },
];

const NUMERIC_SCALE: MarkScale = Array.from({ length: 11 }, (_, value) => ({
  mark: String(value),
  minimumHundredths: value * 100,
}));

export function getMarkScale(level: CurriculumLevel): MarkScale {
  return level.startsWith('bachillerato') ? NUMERIC_SCALE : BAND_SCALE;
}

/** The highest mark that the average reaches, so a failing average never proposes a pass. */
export function proposeMark(averageHundredths: number | null, scale: MarkScale): string | null {
  if (averageHundredths === null) return null;
  return (
    scale.findLast(({ minimumHundredths }) => averageHundredths >= minimumHundredths)?.mark ?? null
  );
}

/** The average at which `mark` starts, in either scale: a mark outlives a change of level. */
export function getMarkMinimum(mark: string | null): number | null {
  return (
    [...BAND_SCALE, ...NUMERIC_SCALE].find((step) => step.mark === mark)?.minimumHundredths ?? null
  );
}
