import IconGripVertical from '@tabler/icons-react-native/IconGripVertical';
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useServices } from '@/core/services';
import { durationsMs, MIN_TARGET_SIZE, radii, shadows, spacing } from '@/tokens';

import { AutoScrollContext } from './AutoScrollView';
import { runAction } from './feedback';
import { findDropIndex, getDisplacement, type Drag } from './reordering';
import { useTheme } from './theme';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getLabel: (item: Item) => string;
  /** Draws the item, with its own background. `dragHandle` goes outside any touchable. */
  renderItem: (item: Item, dragHandle: ReactNode, index: number) => ReactNode;
  /** `toIndex` is the item's index after the move. An error that it throws is shown. */
  onMove: (item: Item, toIndex: number) => void;
  gap?: keyof typeof spacing;
  /** Removes the drag handles. */
  isReadOnly?: boolean;
}

/** A list whose items are reordered by a drag handle, or by its screen reader actions. */
export function ReorderableList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onMove,
  gap = 'sm',
  isReadOnly,
}: ReorderableListProps<Item>): ReactElement {
  const { haptics } = useServices();
  const heightsRef = useRef(new Map<string, number>());
  // Auto-scrolling keeps the callbacks of the render in which the drag started.
  const dropIndexRef = useRef<number>(null);
  const [drag, setDrag] = useState<Drag | null>(null);

  function measureDrag(fromIndex: number, offsetY: number): Drag {
    const extents = items.map(({ id }) => (heightsRef.current.get(id) ?? 0) + spacing[gap]);
    const toIndex = findDropIndex(extents, fromIndex, offsetY);
    return { fromIndex, toIndex, extent: extents[fromIndex] ?? 0 };
  }

  function updateDrag(fromIndex: number, offsetY: number): void {
    const nextDrag = measureDrag(fromIndex, offsetY);
    if (nextDrag.toIndex === dropIndexRef.current) return;
    dropIndexRef.current = nextDrag.toIndex;
    haptics.play('selection');
    setDrag(nextDrag);
  }

  function moveItem(item: Item, fromIndex: number, toIndex: number): void {
    if (toIndex !== fromIndex && items[toIndex]) runAction(() => onMove(item, toIndex));
  }

  return (
    <View role="list" style={{ gap: spacing[gap] }}>
      {items.map((item, index) => (
        <ReorderableItem
          key={item.id}
          label={getLabel(item)}
          hasHandle={!isReadOnly && items.length > 1}
          isDragged={drag?.fromIndex === index}
          displacement={drag && getDisplacement(drag, index)}
          onHeightChange={(height) => heightsRef.current.set(item.id, height)}
          onDrag={(offsetY) => updateDrag(index, offsetY)}
          onDrop={(offsetY) => {
            dropIndexRef.current = null;
            setDrag(null);
            moveItem(item, index, measureDrag(index, offsetY).toIndex);
          }}
          onStep={(step) => moveItem(item, index, index + step)}
          renderContent={(dragHandle) => renderItem(item, dragHandle, index)}
        />
      ))}
    </View>
  );
}

interface ReorderableItemProps {
  label: string;
  hasHandle: boolean;
  isDragged: boolean;
  /** Offset that leaves a gap for the dragged item; null when nothing is dragged. */
  displacement: number | null;
  onHeightChange: (height: number) => void;
  onDrag: (offsetY: number) => void;
  onDrop: (offsetY: number) => void;
  onStep: (step: 1 | -1) => void;
  renderContent: (dragHandle: ReactNode) => ReactNode;
}

function ReorderableItem({
  label,
  hasHandle,
  isDragged,
  displacement,
  onHeightChange,
  onDrag,
  onDrop,
  onStep,
  renderContent,
}: ReorderableItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dragOffsetY = useSharedValue(0);

  const autoScroll = use(AutoScrollContext);
  const pointerRef = useRef({ absoluteY: 0, translationY: 0 });
  const scrollDistanceRef = useRef(0);
  const stopAutoScrollRef = useRef<() => void>(undefined);

  useEffect(() => () => stopAutoScrollRef.current?.(), []);

  function reportOffset(): void {
    const offsetY = pointerRef.current.translationY + scrollDistanceRef.current;
    dragOffsetY.set(offsetY);
    onDrag(offsetY);
  }

  const panGesture = usePanGesture({
    testID: `reorder-${label}`,
    minDistance: 2,
    runOnJS: true,
    onActivate: (pointer) => {
      pointerRef.current = pointer;
      scrollDistanceRef.current = 0;
      stopAutoScrollRef.current = autoScroll?.startAutoScroll(
        () => pointerRef.current,
        (distance) => {
          scrollDistanceRef.current = distance;
          reportOffset();
        },
      );
    },
    onUpdate: (pointer) => {
      pointerRef.current = pointer;
      reportOffset();
    },
    onDeactivate: ({ translationY, canceled }) => {
      stopAutoScrollRef.current?.();
      dragOffsetY.set(0);
      onDrop(canceled ? 0 : translationY + scrollDistanceRef.current);
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    if (displacement === null) return { transform: [{ translateY: 0 }] };
    if (isDragged) return { transform: [{ translateY: dragOffsetY.get() }] };
    return {
      transform: [{ translateY: withTiming(displacement, { duration: durationsMs.short }) }],
    };
  });

  const dragHandle = hasHandle && (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="button"
        aria-label={t('form.reorder', { name: label })}
        accessibilityActions={[
          { name: 'moveUp', label: t('action.moveUp') },
          { name: 'moveDown', label: t('action.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}
      >
        <IconGripVertical size={20} color={colors.textSecondary} />
      </View>
    </GestureDetector>
  );

  return (
    <Animated.View
      role="listitem"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[isDragged && styles.dragged, animatedStyle]}
    >
      {renderContent(dragHandle)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dragged: { zIndex: 1, borderRadius: radii.card, boxShadow: shadows.floating },
});
