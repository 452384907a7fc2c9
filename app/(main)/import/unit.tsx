import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportUnitScreen } from '@/components/units/ImportUnitScreen';

export default function ImportUnitRoute(): ReactElement {
  const { uri = '', groupId } = useLocalSearchParams<{ uri?: string; groupId?: string }>();
  return <ImportUnitScreen key={uri} uri={uri} initialGroupId={groupId} />;
}
