import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GradesScreen } from '@/components/gradebook/GradesScreen';

export default function GradesRoute(): ReactElement {
  const { groupId, termId } = useLocalSearchParams<{ groupId?: string; termId?: string }>();
  return <GradesScreen groupId={groupId} periodId={termId} />;
}
