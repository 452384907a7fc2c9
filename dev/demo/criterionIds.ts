import { createCriterionId } from '@/domains/curriculum/ids';

const demoBlockIds = {
  eso2B: 'es-md:eso-2:matematicas',
  eso4C: 'es-md:eso-4:matematicas-a',
  eso3A: 'es-md:eso-3:fisica-y-quimica',
  bachillerato1A: 'es-md:bachillerato-1:fisica-y-quimica',
};

/** Ids of a demo group's criteria. Use `codes` that the official and the invented catalogue share. */
export function createDemoCriterionIds(
  group: keyof typeof demoBlockIds,
  ...codes: string[]
): string[] {
  return codes.map((code) => createCriterionId(demoBlockIds[group], code));
}
