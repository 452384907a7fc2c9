import IconRotateClockwise from '@tabler/icons-react-native/IconRotateClockwise';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Polygon } from 'react-native-svg';
import { useStore } from 'zustand';

import type { InkEditor } from '@/domains/ink/editor';
import type { Point, Size } from '@/domains/ink/geometry';
import { isImage, isStroke } from '@/domains/ink/model';
import { transformImage, type Selection } from '@/domains/ink/selection';
import { palettes, radii } from '@/tokens';

import { PlacedImage, StrokePaths } from './layers';
import { useSelectionGeometry } from './useSelectionGeometry';

const CORNER_HANDLE_SIZE = 16;
const ROTATION_HANDLE_SIZE = 28;

// Pages are light in both color schemes.
const { primary, onPrimary } = palettes.light;

function centerAt({ x, y }: Point, size: number): ViewStyle {
  return { left: x - size / 2, top: y - size / 2, width: size, height: size };
}

interface SelectionOverlayProps {
  editor: InkEditor;
  size: Size;
}

function ActiveSelection({
  editor,
  size,
  selection,
}: SelectionOverlayProps & { selection: Selection }): ReactElement | null {
  const geometry = useSelectionGeometry(editor, selection);
  const strokes = useMemo(() => selection.items.filter(isStroke), [selection.items]);
  if (!geometry) return null;
  const { items, itemCamera, isDragging, corners, rotationHandle } = geometry;
  const { isCropping } = selection;
  const images = items.filter(isImage).map((image) => transformImage(image, itemCamera));
  return (
    <View testID="selection" style={StyleSheet.absoluteFill}>
      {isCropping &&
        images.map((image) => <PlacedImage key={image.id} image={image} scale={1} isUncropped />)}
      {isDragging && images.map((image) => <PlacedImage key={image.id} image={image} scale={1} />)}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size.width} height={size.height}>
          {isDragging && (
            <G transform={`translate(${itemCamera.x} ${itemCamera.y}) scale(${itemCamera.scale})`}>
              <StrokePaths strokes={strokes} detail="normal" />
            </G>
          )}
          <Polygon
            points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={primary}
            strokeWidth={isCropping ? 2.5 : 1.5}
            strokeDasharray={strokes.length > 0 ? [6, 4] : undefined}
          />
        </Svg>
      </View>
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
    </View>
  );
}

/** The outline and handles of the selection, and its items while they are dragged. */
export function SelectionOverlay(props: SelectionOverlayProps): ReactElement | null {
  const selection = useStore(props.editor.state, (state) => state.selection);
  return selection && <ActiveSelection selection={selection} {...props} />;
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: primary,
    backgroundColor: onPrimary,
  },
  cropHandle: { borderRadius: 3, borderColor: onPrimary, backgroundColor: primary },
});
