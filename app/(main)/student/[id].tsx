import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StudentScreen } from '@/components/gradebook/students/StudentScreen';

export default function StudentRoute(): ReactElement {
  const { id, periodId } = useLocalSearchParams<{ id: string; periodId?: string }>();
  return <StudentScreen studentId={id} periodId={periodId} />;
}
