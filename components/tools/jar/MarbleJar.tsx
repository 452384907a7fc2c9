import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Jar } from '@/domains/tools/jar';
import { calculateMarbleLayout } from '@/domains/tools/jarLayout';
import { radii } from '@/tokens';

import { getMarbleColor } from '../toolColors';

const WIDTH = 140;
const HEIGHT = 190;
/** The box that holds the marbles. */
const INTERIOR = { left: 11, bottom: 182, width: 118, height: 130 };
const NECK_Y = 24;
const GLASS_PATH =
  'M36 16 V26 C36 36 5 38 5 66 V168 Q5 187 24 187 H116 Q135 187 135 168 V66 C135 38 104 36 104 26 V16 Z';
const DROP_DURATION_MS = 950;

interface MarbleProps {
  centerX: number;
  centerY: number;
  diameter: number;
  color: string;
  /** Where the marble falls from when it is mounted; null places it at rest. */
  origin: { x: number; y: number } | null;
}

function Marble({ centerX, centerY, diameter, color, origin }: MarbleProps): ReactElement {
  const offsetX = origin ? origin.x - centerX : 0;
  const offsetY = origin ? origin.y - centerY : 0;
  const progress = useSharedValue(origin ? 0 : 1);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DROP_DURATION_MS, easing: Easing.bounce }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (1 - progress.get() ** 2) * offsetX },
      { translateY: (1 - progress.get()) * offsetY },
    ],
  }));
  const frame = {
    left: centerX - diameter / 2,
    top: centerY - diameter / 2,
    width: diameter,
    height: diameter,
  };
  return (
    <Animated.View style={[styles.round, frame, { backgroundColor: color }, animatedStyle]}>
      <View style={[styles.round, styles.reflection]} />
    </Animated.View>
  );
}

/** Decorative: the count is shown as text beside it. Marbles added after mounting drop in. */
export function MarbleJar({ jar, height }: { jar: Jar; height: number }): ReactElement {
  const scale = height / HEIGHT;
  const { diameter, centers } = useMemo(
    () => calculateMarbleLayout(jar.target, INTERIOR.width, INTERIOR.height),
    [jar.target],
  );
  const [restingCount, setRestingCount] = useState(jar.marbleCount);
  if (jar.marbleCount < restingCount) setRestingCount(jar.marbleCount);
  const neck = { x: (WIDTH / 2) * scale, y: NECK_Y * scale };
  const svgProps = { width: WIDTH * scale, height, viewBox: `0 0 ${WIDTH} ${HEIGHT}` };
  return (
    <View aria-hidden>
      <Svg {...svgProps}>
        <Path
          d={GLASS_PATH}
          fill="#BFDBFE"
          fillOpacity={0.22}
          stroke="#8FA6C9"
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      {centers.slice(0, jar.marbleCount).map(({ x, y }, index) => (
        <Marble
          key={index}
          centerX={(INTERIOR.left + x) * scale}
          centerY={(INTERIOR.bottom - y) * scale}
          diameter={diameter * scale * 0.97}
          color={getMarbleColor(index)}
          origin={index < restingCount ? null : neck}
        />
      ))}
      <View style={StyleSheet.absoluteFill}>
        <Svg {...svgProps}>
          <Path
            d="M15 84 V70 Q15 56 28 49"
            fill="none"
            stroke="#FFFFFF"
            strokeOpacity={0.7}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Rect x={29} y={1} width={82} height={17} rx={6} fill="#B87A3D" />
          <Rect x={35} y={5} width={30} height={3} rx={1.5} fill="#FFFFFF" opacity={0.3} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { position: 'absolute', borderRadius: radii.pill },
  reflection: {
    left: '20%',
    top: '17%',
    width: '27%',
    height: '27%',
    backgroundColor: 'rgba(255, 255, 255, 0.6)',
  },
});
