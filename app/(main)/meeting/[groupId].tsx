import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MeetingScreen } from '@/components/gradebook/meeting/MeetingScreen';

export default function MeetingRoute(): ReactElement {
  const { groupId, periodId } = useLocalSearchParams<{ groupId: string; periodId?: string }>();
  return <MeetingScreen groupId={groupId} periodId={periodId} />;
}
