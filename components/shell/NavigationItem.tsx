import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, Text, Touchable, useTheme } from '@/components/ui';
import { radii } from '@/tokens';

import { areas, openArea, type AreaName } from './areas';

interface NavigationItemProps {
  name: AreaName;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
}

export function NavigationItem({ name, isSelected, style }: NavigationItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  const AreaIcon = areas[name].icon;
  return (
    <Touchable
      role="link"
      accessibilityState={{ selected: isSelected }}
      onPress={() => openArea(name)}
      style={[styles.item, style]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <AreaIcon size={22} color={colors[color]} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t(`navigation.${name}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { alignItems: 'center', gap: 3, paddingVertical: 5 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
