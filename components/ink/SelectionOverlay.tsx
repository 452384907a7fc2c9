import IconRotateClockwise from '@tabler/icons-react-native/IconRotateClockwise';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { InkEditor } from '@/domains/ink/editor';
import { inflateRect, intersectRects, type Point } from '@/domains/ink/geometry';
import { getImageRect } from '@/domains/ink/imageGeometry';
import { isImage, isStroke, type InkItem } from '@/domains/ink/model';
import type { PageFrame } from '@/domains/ink/pageFrames';
import {
  getItemsBounds,
  getOutlineRect,
  getSelectionOutline,
  getSingleImage,
  IDENTITY_TRANSFORM,
  type Selection,
} from '@/domains/ink/selection';
import { palettes, radii } from '@/tokens';

import { PlacedImage, SurfaceLayers, toAbsoluteStyle, Z_INDEXES } from './layers';

const CORNER_HANDLE_SIZE = 16;
const ROTATION_HANDLE_SIZE = 28;

// Pages are light in both color schemes.
const { primary, onPrimary } = palettes.light;

interface OutlineProps {
  items: readonly InkItem[];
  /** In dp per point. */
  scale: number;
  isCropping: boolean;
}

function Handles({ items, scale, isCropping }: OutlineProps): ReactElement {
  const { corners, rotationHandle } = getSelectionOutline(items, scale);
  const centerAt = ({ x, y }: Point, size: number): ViewStyle => ({
    left: x * scale - size / 2,
    top: y * scale - size / 2,
    width: size,
    height: size,
  });
  return (
    <>
      {corners.map((corner, index) => (
        <View
          key={index}
          testID={`corner-handle-${index}`}
          style={[
            styles.handle,
            isCropping && styles.cropHandle,
            centerAt(corner, CORNER_HANDLE_SIZE),
          ]}
        />
      ))}
      {rotationHandle && !isCropping && (
        <View
          testID="rotation-handle"
          style={[styles.handle, centerAt(rotationHandle, ROTATION_HANDLE_SIZE)]}
        >
          <IconRotateClockwise size={16} color={primary} />
        </View>
      )}
    </>
  );
}

function Outline({ items, scale, isCropping }: OutlineProps): ReactElement {
  const image = getSingleImage(items);
  const rect = image ? getImageRect(image) : getOutlineRect(items, scale);
  return (
    <>
      {image && isCropping && <PlacedImage image={image} scale={scale} isUncropped />}
      <View
        style={[
          styles.outline,
          toAbsoluteStyle(rect, scale),
          image ? { transform: [{ rotate: `${image.rotation}deg` }] } : styles.dashed,
        ]}
      />
    </>
  );
}

interface SelectionOverlayProps {
  editor: InkEditor;
  selection: Selection;
  frame: PageFrame;
}

/** The items are drawn once. Moving and resizing only transform their view, without a render. */
function DraggedItems({
  editor,
  selection: { isCropping },
  frame: { region, scale },
  items,
}: SelectionOverlayProps & { items: readonly InkItem[] }): ReactElement {
  const transform = useSharedValue(editor.state.getState().drag?.transform ?? IDENTITY_TRANSFORM);
  useLayoutEffect(
    () => editor.state.subscribe(({ drag }) => drag && transform.set(drag.transform)),
    [editor, transform],
  );
  const dragStyle = useAnimatedStyle(() => {
    const { x, y, scale: factor } = transform.get();
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }, { scale: factor }] };
  });
  const content = useMemo(
    () => ({ strokes: items.filter(isStroke), images: items.filter(isImage) }),
    [items],
  );
  const itemsRegion = intersectRects(inflateRect(getItemsBounds(items), 1), region) ?? region;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.dragged, dragStyle]}>
      <SurfaceLayers content={content} frame={{ region: itemsRegion, scale }} />
      <Outline items={items} scale={scale} isCropping={isCropping} />
      {isCropping && <Handles items={items} scale={scale} isCropping />}
    </Animated.View>
  );
}

/** The outline and handles, or the dragged items, in a view of the page's size at `frame.scale`. */
export function SelectionOverlay(props: SelectionOverlayProps): ReactElement {
  const draggedItems = useStore(props.editor.state, ({ drag }) => drag?.items);
  if (draggedItems) return <DraggedItems {...props} items={draggedItems} />;
  const { items, isCropping } = props.selection;
  const outlineProps = { items, isCropping, scale: props.frame.scale };
  return (
    <>
      <Outline {...outlineProps} />
      <Handles {...outlineProps} />
    </>
  );
}

const styles = StyleSheet.create({
  dragged: { transformOrigin: 'left top' },
  outline: { position: 'absolute', zIndex: Z_INDEXES.live, borderWidth: 2, borderColor: primary },
  dashed: { borderStyle: 'dashed' },
  handle: {
    position: 'absolute',
    zIndex: Z_INDEXES.live,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: primary,
    backgroundColor: onPrimary,
  },
  cropHandle: { borderRadius: 3, borderColor: onPrimary, backgroundColor: primary },
});
