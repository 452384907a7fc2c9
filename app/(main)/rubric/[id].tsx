import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RubricScreen } from '@/components/rubrics/RubricScreen';

export default function RubricRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RubricScreen rubricId={id} />;
}
