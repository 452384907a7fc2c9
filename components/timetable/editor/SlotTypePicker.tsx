import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

import {
  createThemedStyles,
  Row,
  Text,
  Touchable,
  useTheme,
  useWindowLayout,
} from '@/components/ui';
import { applyOpacity, MIN_TARGET_SIZE, radii, spacing, TINT_OPACITY } from '@/tokens';

import type { SlotType } from './slotTypes';

interface SlotTypePickerProps {
  types: SlotType[];
  selectedId: string | undefined;
  onSelect: (typeId: string) => void;
}

/** Wraps on tablets and scrolls sideways on phones. */
export function SlotTypePicker({ types, selectedId, onSelect }: SlotTypePickerProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { accents } = useTheme();
  const { isTablet, screenInset } = useWindowLayout();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const chipOffsetsRef = useRef(new Map<string | undefined, number>());

  // Keeps the selected chip in view, with the end of the previous one.
  useEffect(() => {
    const offset = chipOffsetsRef.current.get(selectedId) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - MIN_TARGET_SIZE) });
  }, [selectedId]);

  const chips = (
    <Row role="radiogroup" aria-label={t('editor.selection')} gap="sm" wrap={isTablet}>
      {types.map(({ id, label, fullLabel, accent }) => {
        const isSelected = id === selectedId;
        const isAmbiguous = types.some((other) => other.id !== id && other.label === label);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(id, nativeEvent.layout.x)}
            style={[
              styles.chip,
              isSelected && {
                borderColor: accents[accent],
                backgroundColor: applyOpacity(accents[accent], TINT_OPACITY),
              },
            ]}
          >
            <View style={[styles.dot, { backgroundColor: accents[accent] }]} />
            <Text variant="labelStrong" numberOfLines={1} style={styles.label}>
              {isAmbiguous ? fullLabel : label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  if (isTablet) return chips;
  return (
    <View style={{ marginHorizontal: -screenInset }}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: screenInset }}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  label: { maxWidth: 260 },
}));
