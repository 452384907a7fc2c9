import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Row } from '@/components/ui';
import { selectLiveZone, useNoiseStore } from '@/domains/tools/noiseSession';

import { StageText } from '../Stage';
import { zoneGradients } from '../toolColors';
import { TrafficLight } from './TrafficLight';

/** The only component that renders when the level changes. */
function LevelReadout({ size }: { size: number }): ReactElement {
  const levelDb = useNoiseStore((state) =>
    state.status === 'listening' ? Math.round(state.measurement.levelDb) : null,
  );
  return (
    <Row align="baseline" style={{ gap: size * 0.08 }}>
      <StageText testID="noise-level" size={size} color="onPrimary" style={styles.digits}>
        {levelDb === null ? '––' : `≈${levelDb}`}
      </StageText>
      <StageText size={size * 0.3} color="onPrimary">
        dB
      </StageText>
    </Row>
  );
}

/** The light beside the level and the zone in words, as large as fits the box. */
export function NoiseMeter({ width, height }: { width: number; height: number }): ReactElement {
  const { t } = useTranslation('tools');
  const zone = useNoiseStore(selectLiveZone);
  const isPaused = useNoiseStore((state) => state.status === 'paused');
  const lightHeight = Math.min(height, width * 0.86);
  const textWidth = Math.min(width - lightHeight * 0.47, lightHeight * 0.95);
  return (
    <Row style={{ gap: lightHeight * 0.09 }}>
      <TrafficLight zone={zone} height={lightHeight} />
      <View style={{ width: textWidth }}>
        <LevelReadout size={textWidth * 0.34} />
        <StageText aria-live="polite" size={textWidth * 0.115} color="onPrimary" align="left">
          {t(`noise.zone.${zone ?? (isPaused ? 'paused' : 'off')}`)}
        </StageText>
      </View>
    </Row>
  );
}

export function NoiseBackground({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const gradient = zoneGradients[useNoiseStore(selectLiveZone) ?? 'off'];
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
