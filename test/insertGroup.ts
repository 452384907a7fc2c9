import type { Database } from '@/core/db/database';
import { groups, schoolYears, subjects, terms } from '@/domains/school/schema';

/** The smallest school that can hold units and grades: one year, term, subject and group. */
export function insertGroup(database: Database): { groupId: string; termId: string } {
  return database.runTransaction((transaction) => {
    const dates = { startDate: '2026-09-08', endDate: '2027-06-22' };
    const yearId = transaction.insert(schoolYears, { name: '2026–27', ...dates });
    const subjectId = transaction.insert(subjects, {
      yearId,
      name: 'Mathematics',
      color: 'blue',
      icon: 'math',
    });
    return {
      termId: transaction.insert(terms, { yearId, index: 1, ...dates }),
      groupId: transaction.insert(groups, {
        subjectId,
        name: '2º ESO B',
        curriculumLevel: 'eso-2',
      }),
    };
  });
}
