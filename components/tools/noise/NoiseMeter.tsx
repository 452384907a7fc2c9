import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFreezable } from '@/components/projection/freeze';
import { Row } from '@/components/ui';
import { selectLiveZone, useNoiseStore } from '@/domains/tools/noiseSession';

import { StageText } from '../Stage';
import { zoneGradients } from '../toolColors';
import { TrafficLight } from './TrafficLight';

/** The only component that renders when the level changes. */
function LevelReadout({ size }: { size: number }): ReactElement {
  const levelDb = useFreezable(
    'noiseLevel',
    useNoiseStore((state) => Math.round(state.measurement.levelDb)),
  );
  return (
    <Row align="baseline" style={{ gap: size * 0.08 }}>
      <StageText testID="noise-level" size={size} color="onPrimary" style={styles.digits}>
        ≈{levelDb}
      </StageText>
      <StageText size={size * 0.3} color="onPrimary">
        dB
      </StageText>
    </Row>
  );
}

/** The light with the level and the zone in words, as large as fits the box. */
export function NoiseMeter({ width, height }: { width: number; height: number }): ReactElement {
  const { t } = useTranslation('tools');
  const zone = useFreezable('noiseZone', useNoiseStore(selectLiveZone));
  const isPaused = useFreezable(
    'isNoisePaused',
    useNoiseStore((state) => state.status === 'paused'),
  );
  const isStacked = height > 1.3 * width;
  const lightHeight = isStacked ? height * 0.68 : Math.min(height, width * 0.86);
  const textWidth = isStacked
    ? height * 0.5
    : Math.min(width - lightHeight * 0.47, lightHeight * 0.95);
  return (
    <View
      style={{
        flexDirection: isStacked ? 'column' : 'row',
        alignItems: 'center',
        gap: lightHeight * (isStacked ? 0.03 : 0.09),
      }}
    >
      <TrafficLight zone={zone} height={lightHeight} />
      <View style={{ width: textWidth, alignItems: isStacked ? 'center' : 'flex-start' }}>
        {zone && <LevelReadout size={textWidth * 0.33} />}
        <StageText
          aria-live="polite"
          size={textWidth * (zone ? 0.115 : 0.14)}
          color="onPrimary"
          align={isStacked ? 'center' : 'left'}
        >
          {t(`noise.zone.${zone ?? (isPaused ? 'paused' : 'off')}`)}
        </StageText>
      </View>
    </View>
  );
}

export function NoiseBackground({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const gradient = zoneGradients[useFreezable('noiseZone', useNoiseStore(selectLiveZone)) ?? 'off'];
  return (
    <LinearGradient
      colors={gradient}
      end={{ x: 0.8, y: 1 }}
      style={[{ backgroundColor: gradient[0] }, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
