import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SubjectScreen } from '@/components/school/SubjectScreen';

export default function SubjectRoute(): ReactElement {
  const { id, action } = useLocalSearchParams<{ id: string; action?: string }>();
  return <SubjectScreen subjectId={id} startsWithGroupForm={action === 'addGroup'} />;
}
