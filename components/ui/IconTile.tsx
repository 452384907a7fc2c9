import type { ReactElement } from 'react';
import { View } from 'react-native';

import { accentColors, applyOpacity, TINT_OPACITY, type AccentName } from '@/tokens';

import type { Icon } from './icon';
import { useTheme } from './theme';

interface IconTileProps {
  icon: Icon;
  accent?: AccentName;
  size?: number;
  isFilled?: boolean;
}

/** An icon on a rounded square, tinted or filled with an accent color. */
export function IconTile({
  icon: TileIcon,
  accent = 'blue',
  size = 40,
  isFilled,
}: IconTileProps): ReactElement {
  const { accents, colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isFilled
          ? accentColors[accent]
          : applyOpacity(accents[accent], TINT_OPACITY),
      }}
    >
      <TileIcon size={size / 2} color={isFilled ? colors.onPrimary : accents[accent]} />
    </View>
  );
}
