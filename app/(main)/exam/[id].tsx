import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExamScreen } from '@/components/exams/ExamScreen';

export default function ExamRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExamScreen examId={id} />;
}
