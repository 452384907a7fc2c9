import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScoringScreen } from '@/components/rubrics/scoring/ScoringScreen';

export default function ScoringRoute(): ReactElement {
  const { activityId, studentId } = useLocalSearchParams<{
    activityId: string;
    studentId?: string;
  }>();
  return <ScoringScreen activityId={activityId} initialStudentId={studentId} />;
}
