import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActivityScreen } from '@/components/gradebook/activities/ActivityScreen';

export default function ActivityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ActivityScreen activityId={id} />;
}
