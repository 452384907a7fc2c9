import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { truncateText } from '@/domains/tools/truncateText';
import type { WheelEntry } from '@/domains/tools/wheel';
import type { Spin } from '@/domains/tools/wheelSpin';
import { fontFamilies, radii, shadows } from '@/tokens';

import { getWheelColor } from '../toolColors';

const VIEW_BOX = '-100 -100 200 200';
const RADIUS = 95;
const HUB_RADIUS = 13;
const LABEL_END = 87;
const MAX_FONT_SIZE = 8;
/** A label of one line shrinks to this size before it is truncated. */
const MIN_FONT_SIZE = 4;
/** Average advance of a character, in ems. */
const CHARACTER_WIDTH = 0.56;
const MIN_LABELED_SIZE = 220;

/** Drawn faded on a wheel that has no entries. */
const BLANK_ENTRIES = Array.from({ length: 8 }, (_, index) => ({
  id: String(index),
  label: '',
  colorIndex: index,
}));

/** A segment centered on the positive x axis. */
function createSegmentPath(count: number): string {
  const x = RADIUS * Math.cos(Math.PI / count);
  const y = RADIUS * Math.sin(Math.PI / count);
  return `M0 0 L${x} ${-y} A${RADIUS} ${RADIUS} 0 0 1 ${x} ${y} Z`;
}

/** Breaks `label` at the last space that fits, into at most `maxLineCount` lines. */
function wrapLabel(label: string, maxLength: number, maxLineCount: number): string[] {
  const breakIndex = label.lastIndexOf(' ', maxLength);
  if (label.length <= maxLength || maxLineCount === 1 || breakIndex <= 0)
    return [truncateText(label, maxLength)];
  return [
    label.slice(0, breakIndex),
    ...wrapLabel(label.slice(breakIndex + 1), maxLength, maxLineCount - 1),
  ];
}

/** The direction of a segment's middle, clockwise from the positive x axis. */
function getSegmentAngleDeg(index: number, count: number): number {
  return count === 1 ? 0 : (360 * (index + 0.5)) / count - 90;
}

/** `isFlipped` turns a label of the left half, so that it reads upright at rest. */
function SegmentLabel({
  label,
  count,
  isFlipped,
}: {
  label: string;
  count: number;
  isFlipped: boolean;
}): ReactElement {
  const maxLineCount = count <= 4 ? 4 : count <= 10 ? 2 : 1;
  const labelWidth = count <= 10 ? 64 : 58;
  const fittedFontSize = Math.max(MIN_FONT_SIZE, labelWidth / (label.length * CHARACTER_WIDTH));
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    165 / count,
    maxLineCount === 1 ? fittedFontSize : Infinity,
  );
  const maxLength = Math.round(labelWidth / (fontSize * CHARACTER_WIDTH));
  const lines = wrapLabel(label, maxLength, maxLineCount);
  return (
    <G transform={`rotate(${isFlipped ? 180 : 0})`}>
      {lines.map((line, index) => (
        <SvgText
          key={index}
          x={isFlipped ? -LABEL_END : LABEL_END}
          y={fontSize * (0.35 + 1.15 * (index - (lines.length - 1) / 2))}
          textAnchor={isFlipped ? 'start' : 'end'}
          fontSize={fontSize}
          fontFamily={fontFamilies.bold}
          fill="#FFFFFF"
        >
          {line}
        </SvgText>
      ))}
    </G>
  );
}

interface PrizeWheelProps {
  entries: WheelEntry[];
  size: number;
  spin?: Spin | null;
  /** False shows the end of `spin` at once. */
  isSpinning?: boolean;
}

export function PrizeWheel({ entries, size, spin, isSpinning }: PrizeWheelProps): ReactElement {
  const rotationDeg = useSharedValue(0);
  useEffect(() => {
    if (!spin || !isSpinning) return rotationDeg.set(spin?.rotationDeg ?? 0);
    rotationDeg.set(rotationDeg.get() % 360);
    rotationDeg.set(
      withTiming(spin.rotationDeg, { duration: spin.durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [isSpinning, rotationDeg, spin]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));
  const isEmpty = entries.length === 0;
  const segments = isEmpty ? BLANK_ENTRIES : entries;
  const count = segments.length;
  const svgProps = { width: size, height: size, viewBox: VIEW_BOX };

  return (
    <View aria-hidden style={[styles.rim, isEmpty && styles.empty]}>
      <Animated.View style={animatedStyle}>
        <Svg {...svgProps}>
          {segments.map(({ id, label, colorIndex }, index) => (
            <G key={id} transform={`rotate(${getSegmentAngleDeg(index, count)})`}>
              {count === 1 ? (
                <Circle r={RADIUS} fill={getWheelColor(colorIndex)} />
              ) : (
                <Path
                  d={createSegmentPath(count)}
                  fill={getWheelColor(colorIndex)}
                  stroke="#FFFFFF"
                  strokeWidth={0.7}
                />
              )}
              {size >= MIN_LABELED_SIZE && (
                <SegmentLabel
                  label={label}
                  count={count}
                  isFlipped={getSegmentAngleDeg(index, count) > 90}
                />
              )}
            </G>
          ))}
          <Circle r={HUB_RADIUS} fill="#FFFFFF" />
        </Svg>
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg {...svgProps}>
          <Path
            d="M-7 -99 H7 L0 -88 Z"
            fill="#111827"
            stroke="#FFFFFF"
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: { borderRadius: radii.pill, backgroundColor: '#FFFFFF', boxShadow: shadows.floating },
  empty: { opacity: 0.35 },
});
