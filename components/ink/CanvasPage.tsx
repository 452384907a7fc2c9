import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Camera } from '@/domains/ink/camera';
import type { InkEditor } from '@/domains/ink/editor';
import { applyChange } from '@/domains/ink/model';
import type { MountedPage, PageFrame } from '@/domains/ink/pageFrames';
import { palettes, shadows } from '@/tokens';

import { useSurfaceContent } from './hooks';
import { SurfaceLayers } from './layers';
import { LiveLayer } from './LiveLayer';
import { SelectionOverlay } from './SelectionOverlay';

interface EditedSurfaceProps {
  editor: InkEditor;
  surfaceId: string;
  frame: PageFrame;
}

/** The stored content, with the unsaved stroke and the effect of the gesture in progress. */
const EditedSurface = memo(function EditedSurface({
  editor,
  surfaceId,
  frame,
}: EditedSurfaceProps) {
  const stored = useSurfaceContent(surfaceId);
  const unsavedStroke = useStore(editor.surfaces.unsaved, (unsaved) => unsaved?.stroke);
  const draft = useStore(editor.state, (state) => state.draft);
  const content = useMemo(() => {
    const added = unsavedStroke ? [unsavedStroke] : [];
    const withUnsaved = applyChange(stored, surfaceId, { removed: [], added });
    return draft ? applyChange(withUnsaved, surfaceId, draft) : withUnsaved;
  }, [stored, surfaceId, unsavedStroke, draft]);
  return <SurfaceLayers content={content} frame={frame} />;
});

interface CanvasPageProps extends MountedPage {
  editor: InkEditor;
  camera: SharedValue<Camera>;
  background: ReactNode;
}

/**
 * The outer view follows the camera on every frame. The inner one is laid out at the settled scale
 * and scaled back, so its layers are sharp at rest and a new scale arrives in one React commit.
 */
export function CanvasPage({
  editor,
  camera,
  background,
  placed,
  frame,
  visibleFrame,
}: CanvasPageProps): ReactElement {
  const { x, y, width, height, page } = placed;
  const selection = useStore(editor.state, (state) =>
    state.selection?.surfaceId === page.id ? state.selection : null,
  );
  const cameraStyle = useAnimatedStyle(() => {
    const { x: cameraX, y: cameraY, scale } = camera.get();
    return {
      transform: [
        { translateX: cameraX + x * scale },
        { translateY: cameraY + y * scale },
        { scale },
      ],
    };
  });
  const frameStyle = {
    width: width * frame.scale,
    height: height * frame.scale,
    transform: [{ scale: 1 / frame.scale }],
  };
  return (
    <Animated.View
      testID={`ink-page-${placed.index}`}
      style={[
        styles.origin,
        styles.paper,
        { width, height },
        selection && styles.raised,
        cameraStyle,
      ]}
    >
      <View style={[styles.origin, styles.clipped, frameStyle]}>
        {background}
        <EditedSurface editor={editor} surfaceId={page.id} frame={frame} />
        {visibleFrame && <LiveLayer surfaceId={page.id} frame={visibleFrame} hasGuides />}
      </View>
      {selection && (
        <View testID="selection" style={[styles.origin, frameStyle]}>
          <SelectionOverlay editor={editor} selection={selection} frame={frame} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  paper: { backgroundColor: palettes.light.paper, boxShadow: shadows.card },
  clipped: { overflow: 'hidden' },
  // A selection is dragged over the following pages.
  raised: { zIndex: 1 },
});
