import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClassScreen } from '@/components/classMode/ClassScreen';

export default function ClassRoute(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return <ClassScreen lessonId={lessonId} />;
}
