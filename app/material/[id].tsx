import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MaterialScreen } from '@/components/materials/MaterialScreen';

export default function MaterialRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MaterialScreen materialId={id} />;
}
