import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import { memo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';
import { shallow } from 'zustand/vanilla/shallow';

import { getAttachmentUri } from '@/core/files';
import { useServices } from '@/core/services';
import { inflateRect, intersectRects, type Rect, type Size } from '@/domains/ink/geometry';
import { getImageRect, getImageSourceRect } from '@/domains/ink/imageGeometry';
import type { Stroke, SurfaceContent, SurfaceImage } from '@/domains/ink/model';
import type { PageFrame } from '@/domains/ink/pageFrames';
import { buildInkPaths, PATH_SCALE, type PathDetail } from '@/domains/ink/paths';
import { getItemsBounds } from '@/domains/ink/selection';
import { getStrokeBounds } from '@/domains/ink/spatialIndex';
import { getRecentStrokes, splitIntoBatches } from '@/domains/ink/strokeBatches';
import { useAttachmentState } from '@/domains/sync/hooks';
import { palettes } from '@/tokens';

import { PageSvg } from './PageSvg';

/** From this many dp per point, the vertices and width steps of normal detail would show. */
const FINE_DETAIL_MIN_SCALE = 3;

/** Below this scale a page is a thumbnail, which is drawn with as few views as possible. */
const THUMBNAIL_MAX_SCALE = 0.5;

/** The stacking order of a page's views, above its background and images. */
export const Z_INDEXES = { liveHighlighter: 1, committedInk: 2, live: 3 } as const;

interface StrokePathsProps {
  strokes: readonly Stroke[];
  detail: PathDetail;
}

/** SVG elements in page coordinates. They are built again only when one of `strokes` differs. */
export const StrokePaths = memo(
  function StrokePaths({ strokes, detail }: StrokePathsProps) {
    return (
      <G
        transform={`scale(${PATH_SCALE})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {buildInkPaths(strokes, detail).map(({ data, color, width, opacity }, index) => (
          <Path key={index} d={data} stroke={color} strokeWidth={width} strokeOpacity={opacity} />
        ))}
      </G>
    );
  },
  (previous, next) => previous.detail === next.detail && shallow(previous.strokes, next.strokes),
);

interface StrokeLayerProps {
  strokes: readonly Stroke[];
  frame: PageFrame;
}

const StrokeLayer = memo(function StrokeLayer({ strokes, frame }: StrokeLayerProps) {
  if (strokes.length === 0) return null;
  const isFine = frame.scale >= FINE_DETAIL_MIN_SCALE;
  const visibleStrokes = isFine
    ? strokes.filter((stroke) => intersectRects(getStrokeBounds(stroke), frame.region))
    : strokes;
  return (
    <PageSvg frame={frame} testID="committed-ink">
      {frame.scale < THUMBNAIL_MAX_SCALE ? (
        <StrokePaths strokes={strokes} detail="normal" />
      ) : (
        splitIntoBatches(visibleStrokes).map(([key, batch]) => (
          <StrokePaths key={key} strokes={batch} detail={isFine ? 'fine' : 'normal'} />
        ))
      )}
    </PageSvg>
  );
});

/**
 * Any change repaints the whole bitmap of an SVG view on the UI thread. The latest strokes have a
 * small view of their own, so that lifting the pen does not repaint a full page.
 */
const CommittedInk = memo(function CommittedInk({ strokes, frame }: StrokeLayerProps) {
  const [baseStrokes, setBaseStrokes] = useState(strokes);
  const recentStrokes = getRecentStrokes(baseStrokes, strokes);
  if (!recentStrokes) setBaseStrokes(strokes);
  const recentRegion =
    recentStrokes?.length && intersectRects(getItemsBounds(recentStrokes), frame.region);
  return (
    <View style={styles.committedInk}>
      <StrokeLayer strokes={baseStrokes} frame={frame} />
      {!!recentRegion && (
        <StrokeLayer
          strokes={recentStrokes}
          frame={{ region: inflateRect(recentRegion, 1), scale: frame.scale }}
        />
      )}
    </View>
  );
});

export function toAbsoluteStyle(
  { x, y, width, height }: Rect,
  scale: number,
): Size & { left: number; top: number } {
  return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
}

interface PlacedImageProps {
  image: SurfaceImage;
  /** In dp per point. */
  scale: number;
  /** Shows the parts that cropping hides, dimmed. */
  isUncropped?: boolean;
}

export function PlacedImage({ image, scale, isUncropped }: PlacedImageProps): ReactElement {
  const { files } = useServices();
  const isPresent = useAttachmentState(image.filePath) === 'present';
  return (
    <View
      testID={isUncropped ? undefined : 'ink-image'}
      style={[
        styles.absolute,
        isUncropped ? styles.dimmed : styles.clipped,
        toAbsoluteStyle(getImageRect(image), scale),
        { transform: [{ rotate: `${image.rotation}deg` }] },
      ]}
    >
      {isPresent ? (
        <Image
          source={{ uri: files.getSourceUri(getAttachmentUri(files, image.filePath)) }}
          resizeMode="stretch"
          fadeDuration={0}
          style={[styles.absolute, toAbsoluteStyle(getImageSourceRect(image), scale)]}
        />
      ) : (
        <View style={styles.placeholder}>
          <IconPhoto size={Math.min(32, image.height * scale)} color={palettes.light.outline} />
        </View>
      )}
    </View>
  );
}

/** The images, then the highlighter, then the pen, in a view of the page's size at `frame.scale`. */
export function SurfaceLayers({
  content,
  frame,
}: {
  content: SurfaceContent;
  frame: PageFrame;
}): ReactElement {
  return (
    <>
      {content.images.map((image) => (
        <PlacedImage key={image.id} image={image} scale={frame.scale} />
      ))}
      <CommittedInk strokes={content.strokes} frame={frame} />
    </>
  );
}

const styles = StyleSheet.create({
  absolute: { position: 'absolute' },
  committedInk: { position: 'absolute', inset: 0, zIndex: Z_INDEXES.committedInk },
  clipped: { overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.light.surfaceVariant,
  },
  dimmed: { opacity: 0.3 },
});
