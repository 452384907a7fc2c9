import type { Database } from '@/core/db/database';
import { listActiveStudents } from '@/domains/gradebook/students';
import { countLessons } from '@/domains/planner/overview';
import { listUnits } from '@/domains/units/queries';

export function countGroupContents(
  database: Database,
  groupIds: string[],
): Record<'units' | 'lessons' | 'students', number> {
  return {
    units: groupIds.flatMap((groupId) => listUnits(database, groupId)).length,
    lessons: countLessons(database, groupIds),
    students: countActiveStudents(database, groupIds),
  };
}

export function countActiveStudents(database: Database, groupIds: string[]): number {
  return groupIds.flatMap((groupId) => listActiveStudents(database, groupId)).length;
}
