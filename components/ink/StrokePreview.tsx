import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { NEUTRAL_PRESSURE, type Stroke } from '@/domains/ink/model';
import { encodeStroke } from '@/domains/ink/strokeEncoding';
import { writingTools, type ToolStyle, type WritingTool } from '@/domains/ink/tools';
import { palettes, radii } from '@/tokens';

import { StrokePaths } from './layers';

const SAMPLE_COUNT = 40;

function createSampleStroke(tool: WritingTool, style: ToolStyle): Stroke {
  const { kind, isPressureSensitive } = writingTools[tool];
  const samples = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const fraction = index / SAMPLE_COUNT;
    return {
      x: 24 + 152 * fraction,
      y: 20 - 7 * Math.sin(3 * Math.PI * fraction),
      pressure: isPressureSensitive ? Math.sin(Math.PI * fraction) : NEUTRAL_PRESSURE,
    };
  });
  const points = encodeStroke({ kind, ...style, points: samples });
  return { id: 'preview', surfaceId: 'preview', stackingIndex: 0, kind, ...style, points };
}

/** A wave drawn with the tool on paper. */
export function StrokePreview({
  tool,
  style,
}: {
  tool: WritingTool;
  style: ToolStyle;
}): ReactElement {
  const strokes = useMemo(() => [createSampleStroke(tool, style)], [tool, style]);
  return (
    <View aria-hidden style={styles.paper}>
      <Svg width="100%" height={60} viewBox="0 0 200 40">
        <StrokePaths strokes={strokes} detail="fine" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palettes.light.divider,
    backgroundColor: palettes.light.paper,
  },
});
