import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RosterScreen } from '@/components/gradebook/students/RosterScreen';

export default function RosterRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <RosterScreen groupId={groupId} />;
}
