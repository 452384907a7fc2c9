import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NoGroupsState } from '@/components/school/NoGroupsState';
import { TimetableSetupState } from '@/components/timetable/TimetableSetupState';
import { Card } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { listSubjects } from '@/domains/school/repository';

/** The next step of a year without a timetable: its first group, and then the timetable. */
export function SetupCard({ yearId }: { yearId: string }): ReactElement {
  const subjects = useLiveQuery(listSubjects, yearId);
  const [firstSubject] = subjects;
  const needsGroup = firstSubject && subjects.every(({ groups }) => groups.length === 0);
  return (
    <Card>
      {needsGroup ? (
        <NoGroupsState
          subject={firstSubject}
          onAdd={() => router.navigate(`/subject/${firstSubject.id}?action=addGroup`)}
        />
      ) : (
        <TimetableSetupState yearId={yearId} />
      )}
    </Card>
  );
}
