import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Appear, ColorSchemeContext } from '@/components/ui';
import { palettes, shadows } from '@/tokens';

import { StageText, type StageSize } from './Stage';
import { getMarbleColor } from './toolColors';

const PIECE_INDEXES = Array.from({ length: 48 }, (_, index) => index);
const FALL_DURATION_MS = 4200;
const GOLDEN_RATIO = 1.618034;

function ConfettiPiece({
  index,
  progress,
  size,
}: {
  index: number;
  progress: SharedValue<number>;
  size: StageSize;
}): ReactElement {
  // Multiples of irrational numbers spread the pieces evenly, and identically on both displays.
  const horizontalFraction = (index * GOLDEN_RATIO) % 1;
  const delayFraction = (index * Math.SQRT2) % 1;
  const { width, height, side } = size;
  const animatedStyle = useAnimatedStyle(() => {
    const fallFraction = progress.get() * 2.1 - delayFraction;
    return {
      transform: [
        {
          translateX: horizontalFraction * width + Math.sin(fallFraction * 7 + index) * side * 0.03,
        },
        { translateY: fallFraction * height - side * 0.04 },
        { rotate: `${fallFraction * 720 + index * 40}deg` },
      ],
    };
  });
  const shape = {
    width: side * 0.018,
    height: side * (index % 3 ? 0.034 : 0.018),
    borderRadius: side * 0.006,
  };
  return (
    <Animated.View
      style={[styles.piece, shape, { backgroundColor: getMarbleColor(index) }, animatedStyle]}
    />
  );
}

export function Confetti({ size }: { size: StageSize }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECE_INDEXES.map((index) => (
        <ConfettiPiece key={index} index={index} progress={progress} size={size} />
      ))}
    </View>
  );
}

interface CelebrationProps {
  size: StageSize;
  caption: string;
  title: string;
}

const LONG_TITLE_LENGTH = 36;

/** Confetti and a white card with the prize, over a stage. */
export function Celebration({ size, caption, title }: CelebrationProps): ReactElement {
  const { side, width } = size;
  const cardStyle = {
    minWidth: side * 0.6,
    maxWidth: width * 0.86,
    padding: side * 0.05,
    borderRadius: side * 0.06,
    borderWidth: side * 0.008,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, styles.centered]}>
      <Confetti size={size} />
      <ColorSchemeContext value="light">
        <Appear role="status" offsetY={side * 0.08} style={[styles.card, cardStyle]}>
          <StageText size={side * 0.042} color="primaryText">
            {caption}
          </StageText>
          <StageText
            size={side * (title.length > LONG_TITLE_LENGTH ? 0.06 : 0.1)}
            numberOfLines={6}
          >
            {title}
          </StageText>
        </Appear>
      </ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', left: 0, top: 0 },
  card: {
    backgroundColor: palettes.light.surface,
    borderColor: palettes.light.primary,
    boxShadow: shadows.floating,
  },
});
