import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonScreen } from '@/components/lessons/LessonScreen';

export default function LessonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonScreen lessonKey={id} onKeyChange={(key) => router.setParams({ id: key })} />;
}
