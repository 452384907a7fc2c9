import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Audience(): ReactElement {
  return <View />;
}
