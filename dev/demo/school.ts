import type { Services } from '@/core/services';
import { setRegion } from '@/domains/school/region';
import { groups, schoolYears, subjects, terms } from '@/domains/school/schema';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';

import { demoGroupIds, demoSubjectIds, demoTermIds, demoYearId as yearId } from './ids';
import { selectText } from './selectText';

export async function seedSchool({
  database,
  preferences,
}: Pick<Services, 'database' | 'preferences'>): Promise<void> {
  const { mathematics, physics } = demoSubjectIds;
  database.runTransaction((transaction) => {
    setRegion(database, 'es-md');
    transaction.insert(schoolYears, {
      id: yearId,
      name: '2026–27',
      startDate: '2026-09-09',
      endDate: '2027-06-22',
    });
    transaction.insertMany(terms, [
      { id: demoTermIds[0], yearId, index: 1, startDate: '2026-09-09', endDate: '2026-12-22' },
      { id: demoTermIds[1], yearId, index: 2, startDate: '2027-01-08', endDate: '2027-03-18' },
      { id: demoTermIds[2], yearId, index: 3, startDate: '2027-03-30', endDate: '2027-06-22' },
    ]);
    transaction.insertMany(subjects, [
      {
        id: mathematics,
        yearId,
        name: selectText('Mathematics', 'Matemáticas'),
        color: 'blue',
        icon: 'math',
      },
      {
        id: physics,
        yearId,
        name: selectText('Physics & Chemistry', 'Física y Química'),
        color: 'green',
        icon: 'flask',
      },
    ]);
    transaction.insertMany(groups, [
      {
        id: demoGroupIds.eso2B,
        subjectId: mathematics,
        name: '2º ESO B',
        curriculumLevel: 'eso-2',
      },
      {
        id: demoGroupIds.eso4C,
        subjectId: mathematics,
        name: '4º ESO C',
        curriculumLevel: 'eso-4',
      },
      { id: demoGroupIds.eso3A, subjectId: physics, name: '3º ESO A', curriculumLevel: 'eso-3' },
      {
        id: demoGroupIds.bachillerato1A,
        subjectId: physics,
        name: '1º Bach A',
        curriculumLevel: 'bachillerato-1',
      },
    ]);
  });
  await preferences.set(onboardingCompletedPreference, true);
}
