import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Row, Touchable } from '@/components/ui';
import type { Stroke } from '@/domains/ink/model';
import { PALETTES, type ColorName } from '@/domains/ink/tools';
import { MIN_TARGET_SIZE, radii } from '@/tokens';

interface NamedColor {
  name: ColorName | 'custom';
  color: string;
}

export function listPaletteColors(kind: Stroke['kind']): NamedColor[] {
  return Object.entries(PALETTES[kind]).map(([name, color]) => ({
    name: name as ColorName,
    color,
  }));
}

export function ColorDot({
  color,
  isSelected,
}: {
  color: string;
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

interface ColorSwatchProps extends NamedColor {
  width: number | `${number}%`;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorSwatch({
  name,
  color,
  width,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactElement {
  const { t } = useTranslation('ink');
  return (
    <Touchable
      role="radio"
      aria-label={t(`colorName.${name}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[useStyles().target, { width }]}
    >
      <ColorDot color={color} isSelected={isSelected} />
    </Touchable>
  );
}

interface PaletteGridProps {
  kind: Stroke['kind'];
  value: string | null;
  onChange: (color: string) => void;
}

export function PaletteGrid({ kind, value, onChange }: PaletteGridProps): ReactElement {
  const { t } = useTranslation('ink');
  return (
    <Row wrap role="radiogroup" aria-label={t('color')}>
      {listPaletteColors(kind).map(({ name, color }) => (
        <ColorSwatch
          key={name}
          name={name}
          color={color}
          width="16.6%"
          isSelected={color === value}
          onPress={() => onChange(color)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primaryText },
  dot: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
