import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { liveInk } from '@/domains/ink/liveInk';
import type { PageFrame } from '@/domains/ink/pageFrames';
import { PATH_SCALE } from '@/domains/ink/paths';
import { durationsMs, palettes } from '@/tokens';

import { Z_INDEXES } from './layers';
import { PageSvg } from './PageSvg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const EMPTY_PATH_DATA = 'M0 0';
const LASER_COLOR = '#FF2D2D';

/** A finished outline stays this long, until the committed layer has painted the stroke. */
const HANDOVER_DURATION_MS = 50;

function LivePath({
  data,
  ...props
}: ComponentProps<typeof Path> & { data: SharedValue<string> }): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: data.get() || EMPTY_PATH_DATA }));
  return <AnimatedPath animatedProps={animatedProps} {...props} />;
}

interface LiveLayerProps {
  surfaceId: string;
  frame: PageFrame;
  /** Shows the lasso's loop and the eraser's circle, which the audience does not see. */
  hasGuides?: boolean;
}

/** The stroke under the pen and the laser. Samples reach it through shared values, not renders. */
export function LiveLayer({ surfaceId, frame, hasGuides }: LiveLayerProps): ReactElement {
  const { color, opacity } = useStore(
    liveInk,
    useShallow(({ paint }) => paint),
  );
  const frozenData = useSharedValue('');
  const tailData = useSharedValue('');
  const guideData = useSharedValue('');
  const laserData = useSharedValue('');
  const laserOpacity = useSharedValue(0);
  const laserStyle = useAnimatedStyle(() => ({ opacity: laserOpacity.get() }));
  const hasLaser = useStore(liveInk, (state) => state.hasLaser);

  useEffect(() => {
    let handoverTimeoutId: ReturnType<typeof setTimeout> | undefined;
    function clearOutline(): void {
      frozenData.set('');
      tailData.set('');
    }
    const unsubscribe = liveInk.subscribe((state, previous) => {
      if (state.surfaceId !== surfaceId) {
        if (previous.surfaceId !== surfaceId) return;
        guideData.set('');
        laserOpacity.set(0);
        return;
      }
      const { outline } = state;
      if (outline) {
        clearTimeout(handoverTimeoutId);
        if (outline.frozenData !== previous.outline?.frozenData) frozenData.set(outline.frozenData);
        tailData.set(outline.tailData);
      } else if (previous.outline) {
        handoverTimeoutId = setTimeout(clearOutline, HANDOVER_DURATION_MS);
      }
      if (state.guideData !== previous.guideData) guideData.set(state.guideData);
      if (state.laserData === previous.laserData) return;
      if (state.laserData) laserData.set(state.laserData);
      laserOpacity.set(state.laserData ? 1 : withTiming(0, { duration: durationsMs.long }));
    });
    return () => {
      clearTimeout(handoverTimeoutId);
      unsubscribe();
    };
  }, [surfaceId, frozenData, tailData, guideData, laserData, laserOpacity]);

  const dp = 1 / frame.scale;
  const zIndex = opacity < 1 ? Z_INDEXES.liveHighlighter : Z_INDEXES.live;
  return (
    <>
      {/* The view's opacity, unlike the paths', does not darken where the two paths overlap. */}
      <View style={[StyleSheet.absoluteFill, { opacity, zIndex }]}>
        <PageSvg frame={frame} testID="live-ink">
          <G transform={`scale(${PATH_SCALE})`} fill={color}>
            <LivePath data={frozenData} />
            <LivePath data={tailData} />
          </G>
          {hasGuides && (
            <LivePath
              data={guideData}
              fill={palettes.light.primary}
              fillOpacity={0.06}
              stroke={palettes.light.primary}
              strokeWidth={1.5 * dp}
              strokeDasharray={[5 * dp, 4 * dp]}
            />
          )}
        </PageSvg>
      </View>
      {hasLaser && (
        <Animated.View
          testID="laser"
          style={[StyleSheet.absoluteFill, { zIndex: Z_INDEXES.live }, laserStyle]}
        >
          <PageSvg frame={frame}>
            <G fill="none" stroke={LASER_COLOR} strokeLinecap="round" strokeLinejoin="round">
              <LivePath data={laserData} strokeWidth={14 * dp} strokeOpacity={0.22} />
              <LivePath data={laserData} strokeWidth={6 * dp} />
              <LivePath data={laserData} strokeWidth={2 * dp} stroke={palettes.light.paper} />
            </G>
          </PageSvg>
        </Animated.View>
      )}
    </>
  );
}
