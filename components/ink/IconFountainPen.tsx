import type { ComponentProps, ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Icon } from '@/components/ui';

/** A nib on Tabler's grid, since Tabler has no fountain pen. */
export function IconFountainPen({
  size = 24,
  color,
  strokeWidth = 2,
}: ComponentProps<Icon>): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M3.5 20.5 6 9.5l7-3 4.5 4.5-3 7zM13 6.5 16 3.5 20.5 8l-3 3M3.5 20.5l6.5-6.5" />
        <Circle cx={11} cy={13} r={0.9} />
      </G>
    </Svg>
  );
}
