import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { createThemedStyles } from '@/components/ui';
import { toHexColor, toHslColor, type HslColor } from '@/domains/ink/color';
import { clamp } from '@/domains/ink/geometry';
import { MIN_TARGET_SIZE, radii } from '@/tokens';

const CHANNEL_MAXIMUMS = { hue: 359, saturation: 100, lightness: 100 } as const;
const THUMB_SIZE = 28;
const ACCESSIBLE_STEP_COUNT = 20;

interface ChannelSliderProps {
  channel: keyof HslColor;
  color: HslColor;
  onChange: (color: HslColor) => void;
}

function ChannelSlider({ channel, color, onChange }: ChannelSliderProps): ReactElement {
  const { t } = useTranslation('ink');
  const styles = useStyles();
  const [travel, setTravel] = useState(1);
  const maximum = CHANNEL_MAXIMUMS[channel];
  const fraction = color[channel] / maximum;

  function setFraction(nextFraction: number): void {
    onChange({ ...color, [channel]: clamp(nextFraction, 0, 1) * maximum });
  }

  function getTrackColor(position: number): string {
    const base = channel === 'hue' ? { hue: 0, saturation: 90, lightness: 52 } : color;
    return toHexColor({ ...base, [channel]: position * maximum });
  }

  const followPointer = ({ x }: { x: number }): void => setFraction((x - THUMB_SIZE / 2) / travel);
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: followPointer,
    onUpdate: followPointer,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t(`channel.${channel}`)}
        aria-valuemin={0}
        aria-valuemax={maximum}
        aria-valuenow={Math.round(color[channel])}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          setFraction(
            fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) / ACCESSIBLE_STEP_COUNT,
          )
        }
        onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <LinearGradient
          colors={[
            getTrackColor(0),
            getTrackColor(1 / 6),
            ...[2, 3, 4, 5, 6].map((sixths) => getTrackColor(sixths / 6)),
          ]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.track}
        />
        <View
          style={[styles.thumb, { left: fraction * travel, backgroundColor: toHexColor(color) }]}
        />
      </View>
    </GestureDetector>
  );
}

interface CustomColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function CustomColorPicker({ value, onChange }: CustomColorPickerProps): ReactElement {
  // A grey has no hue, so the sliders keep their own positions while these still produce `value`.
  const [sliderColor, setSliderColor] = useState(() => toHslColor(value));
  const color = toHexColor(sliderColor) === value ? sliderColor : toHslColor(value);

  function changeColor(nextColor: HslColor): void {
    setSliderColor(nextColor);
    onChange(toHexColor(nextColor));
  }

  return (
    <View>
      <ChannelSlider channel="hue" color={color} onChange={changeColor} />
      <ChannelSlider channel="saturation" color={color} onChange={changeColor} />
      <ChannelSlider channel="lightness" color={color} onChange={changeColor} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: 20, borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    boxShadow: '0 1px 4px rgba(17, 24, 39, 0.4)',
  },
}));
