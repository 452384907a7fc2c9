import { createDeterministicId } from '@/core/db/ids';

/** The same id in every demo installation, so that tests can open a record by its address. */
export function createDemoId(name: string): string {
  return createDeterministicId('demo', name);
}

export const demoYearId = createDemoId('year');

export const demoTermIds = [
  createDemoId('term1'),
  createDemoId('term2'),
  createDemoId('term3'),
] as const;

export const demoSubjectIds = {
  mathematics: createDemoId('mathematics'),
  physics: createDemoId('physics'),
};

export const demoGroupIds = {
  eso2B: createDemoId('eso2B'),
  eso4C: createDemoId('eso4C'),
  eso3A: createDemoId('eso3A'),
  bachillerato1A: createDemoId('bachillerato1A'),
};
