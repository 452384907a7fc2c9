import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitScreen } from '@/components/units/UnitScreen';

export default function UnitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UnitScreen unitId={id} />;
}
