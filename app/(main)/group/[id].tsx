import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupScreen } from '@/components/school/GroupScreen';

export default function GroupRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GroupScreen groupId={id} />;
}
