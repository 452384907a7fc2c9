import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ToolScreen } from '@/components/tools/ToolScreen';

export default function ToolRoute(): ReactElement {
  const { name, groupId } = useLocalSearchParams<{ name: string; groupId?: string }>();
  return <ToolScreen name={name} groupId={groupId} />;
}
