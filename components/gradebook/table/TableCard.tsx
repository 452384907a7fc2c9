import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, type StackProps } from '@/components/ui';

/** A card that fills its parent and clips a scrolling table or list. */
export function TableCard({ style, ...props }: StackProps): ReactElement {
  return <Card fill style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });
