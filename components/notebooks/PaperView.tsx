import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { PageSize, Paper } from '@/domains/notebooks/paper';
import { getPaperGeometry } from '@/domains/notebooks/paperGeometry';

interface PaperProps extends PageSize {
  paper: Paper;
  /** In points. It keeps the ruling visible in a miniature. */
  minLineWidth?: number;
}

/** The paper of a page as SVG elements, in page points. */
export const PaperShapes = memo(function PaperShapes({
  paper,
  minLineWidth = 0,
  ...size
}: PaperProps): ReactElement {
  const { backgroundColor, paths } = getPaperGeometry(paper, size);
  return (
    <>
      <Rect width={size.width} height={size.height} fill={backgroundColor} />
      {paths.map(({ data, color, width, lineCap }, index) => (
        <Path
          key={index}
          d={data}
          fill="none"
          stroke={color}
          strokeWidth={Math.max(width, minLineWidth)}
          strokeLinecap={lineCap}
        />
      ))}
    </>
  );
});

/** The top-left part of a page, which shows the ruling at a legible scale. */
const SAMPLE_VIEW_BOX = '30 48 105 140';
const SAMPLE_LINE_WIDTH = 1.6;

/** Fills its parent with a detail of the paper. */
export function PaperSample(props: PaperProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={SAMPLE_VIEW_BOX}
      preserveAspectRatio="xMinYMin slice"
      style={StyleSheet.absoluteFill}
    >
      <PaperShapes {...props} minLineWidth={SAMPLE_LINE_WIDTH} />
    </Svg>
  );
}
