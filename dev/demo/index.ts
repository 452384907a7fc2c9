import type { Services } from '@/core/services';

import { seedExams } from './exams';
import { seedGradebook } from './gradebook';
import { seedNotebooks } from './notebooks';
import { seedPlanner } from './planner';
import { seedRubrics } from './rubrics';
import { seedSchool } from './school';
import { seedTools } from './tools';
import { seedUnits } from './units';

/** Loads one invented teacher's year. Each step may refer to the records of the earlier ones. */
export async function seedDemo(
  services: Pick<Services, 'clock' | 'database' | 'files' | 'preferences'>,
): Promise<void> {
  await seedSchool(services);
  await seedNotebooks(services);
  await seedUnits(services);
  await seedPlanner(services);
  await seedGradebook(services);
  await seedRubrics(services);
  await seedExams(services);
  await seedTools(services);
}
