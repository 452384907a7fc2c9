import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance } from 'react-native';

import { MaterialIcon } from '@/components/materials/MaterialIcon';
import { Column, createThemedStyles, Text, Touchable } from '@/components/ui';
import type { Material } from '@/domains/units/schema';
import { radii, spacing } from '@/tokens';

/** How much of the previous card stays visible before the selected one. */
const PREVIOUS_CARD_VISIBLE_WIDTH = 44;

interface MaterialStripProps {
  materials: Material[];
  selectedMaterialId: string | undefined;
  /** Replaces the kind under the selected material's title. */
  selectedDetail: string | undefined;
  onSelect: (material: Material) => void;
}

/** The lesson's materials in order, scrolled so that the selected one is visible. */
export function MaterialStrip({
  materials,
  selectedMaterialId,
  selectedDetail,
  onSelect,
}: MaterialStripProps): ReactElement {
  const { t } = useTranslation(['classMode', 'units']);
  const styles = useStyles();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const selectedIndex = materials.findIndex(({ id }) => id === selectedMaterialId);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = offsetsById[selectedMaterialId ?? ''] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - PREVIOUS_CARD_VISIBLE_WIDTH) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('materials')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {materials.map((material, index) => (
        <Touchable
          key={material.id}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(material)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsById((offsets) => ({ ...offsets, [material.id]: layout.x }))
          }
          style={[styles.card, index === selectedIndex && styles.selectedCard]}
        >
          <MaterialIcon kind={material.kind} size={38} />
          <Column style={styles.text}>
            <Text variant="labelStrong" numberOfLines={1}>
              {material.title}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {(index === selectedIndex && selectedDetail) || t(`units:kind.${material.kind}`)}
            </Text>
          </Column>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, gap: spacing.sm },
  card: {
    minWidth: 170,
    maxWidth: 290,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 9,
    borderRadius: radii.card - 6,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1, paddingRight: spacing.xs },
  selectedCard: { borderColor: colors.primaryText },
}));
