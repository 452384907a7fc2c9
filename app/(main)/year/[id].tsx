import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { YearScreen } from '@/components/school/SubjectsScreen';

export default function YearRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <YearScreen yearId={id} />;
}
