import { useMemo } from 'react';

import { useLiveQuery } from '@/core/db/useLiveQuery';
import { listAssessments } from '@/domains/gradebook/assessments';
import type { MeetingSource } from '@/domains/gradebook/meeting';

import { useGradebook, useToday } from '../GradebookProvider';

export function useMeetingSource(periodId: string): MeetingSource {
  const gradebook = useGradebook();
  const assessments = useLiveQuery(listAssessments, gradebook.structure.group.id);
  const today = useToday();
  return useMemo(
    () => ({ gradebook, assessments, periodId, today }),
    [gradebook, assessments, periodId, today],
  );
}
