import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OpenFileScreen } from '@/components/shell/OpenFileScreen';

export default function OpenFileRoute(): ReactElement {
  const { uri = '' } = useLocalSearchParams<{ uri?: string }>();
  return <OpenFileScreen key={uri} uri={uri} />;
}
