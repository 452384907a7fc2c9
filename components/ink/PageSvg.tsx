import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { PageFrame } from '@/domains/ink/pageFrames';

interface PageSvgProps {
  frame: PageFrame;
  testID?: string;
  /** SVG elements in page coordinates, whose unit is one point. */
  children: ReactNode;
}

/** One layer of a page. It covers only `frame.region`, because each SVG view is a bitmap. */
export function PageSvg({
  frame: { region, scale },
  testID,
  children,
}: PageSvgProps): ReactElement {
  // Whole dp keep the bitmap's size and the view box in exact proportion.
  const left = Math.floor(region.x * scale);
  const top = Math.floor(region.y * scale);
  const width = Math.ceil((region.x + region.width) * scale) - left;
  const height = Math.ceil((region.y + region.height) * scale) - top;
  const viewBox = [left, top, width, height].map((length) => length / scale).join(' ');
  const position: ViewStyle = { position: 'absolute', left, top, width, height };
  return (
    <View testID={testID} style={position}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
