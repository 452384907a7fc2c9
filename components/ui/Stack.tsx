import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

/** Lays its children out vertically. */
export function Column({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** Lays its children out horizontally, centered on the cross axis by default. */
export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
