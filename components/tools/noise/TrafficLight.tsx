import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { NoiseZone } from '@/domains/tools/noiseLevel';

import { CASING_COLOR, lampColors } from '../toolColors';

const WIDTH = 116;
const HEIGHT = 304;
const LAMP_RADIUS = 42;

/** A lit lamp has a face, so that the zone reads without color. */
const lamps: { zone: NoiseZone; centerY: number; mouthPath: string }[] = [
  { zone: 'red', centerY: 58, mouthPath: 'M-16 20 Q0 4 16 20' },
  { zone: 'amber', centerY: 152, mouthPath: 'M-15 15 H15' },
  { zone: 'green', centerY: 246, mouthPath: 'M-18 9 Q0 28 18 9' },
];

export function TrafficLight({
  zone: litZone,
  height,
}: {
  zone: NoiseZone | null;
  height: number;
}): ReactElement {
  const id = useId().replace(/\W/g, '');
  const { highlight, fill } = lampColors[litZone ?? 'green'];
  return (
    <View aria-hidden>
      <Svg width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <RadialGradient id={`lamp${id}`} cx="36%" cy="28%" r="60%">
            <Stop offset="0" stopColor={highlight} />
            <Stop offset="1" stopColor={fill} />
          </RadialGradient>
          <RadialGradient id={`glow${id}`}>
            <Stop offset="0.68" stopColor={fill} stopOpacity={0.6} />
            <Stop offset="1" stopColor={fill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} rx={46} fill={CASING_COLOR} />
        {lamps.map(({ zone, centerY, mouthPath }) => (
          <G key={zone} transform={`translate(${WIDTH / 2} ${centerY})`}>
            {zone === litZone ? (
              <>
                <Circle r={WIDTH / 2} fill={`url(#glow${id})`} />
                <Circle r={LAMP_RADIUS} fill={`url(#lamp${id})`} />
                <Circle cx={-13} cy={-9} r={4.6} fill={CASING_COLOR} />
                <Circle cx={13} cy={-9} r={4.6} fill={CASING_COLOR} />
                <Path
                  d={mouthPath}
                  fill="none"
                  stroke={CASING_COLOR}
                  strokeWidth={5}
                  strokeLinecap="round"
                />
              </>
            ) : (
              <Circle r={LAMP_RADIUS} fill={lampColors[zone].fill} opacity={0.18} />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
