/** The eight key competences. `curriculum:keyCompetence.<code>` has their names. */
export const keyCompetences = ['CCL', 'CP', 'STEM', 'CD', 'CPSAA', 'CC', 'CE', 'CCEC'] as const;

export type KeyCompetence = (typeof keyCompetences)[number];

/** Returns the key competence of a descriptor: `STEM` for `STEM2`. */
export function getKeyCompetence(descriptorCode: string): KeyCompetence | null {
  const prefix = descriptorCode.replace(/[\d.]+$/, '');
  // The Valencian decrees abbreviate STEM as CMCT.
  return prefix === 'CMCT' ? 'STEM' : (keyCompetences.find((code) => code === prefix) ?? null);
}
