import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import type { PdfProblem } from '@/core/ports/units';
import { useServices } from '@/core/services';
import type { Size } from '@/domains/ink/geometry';
import { palettes } from '@/tokens';

import type { FileProps, PageViewProps } from './viewerProps';

/** The texture size that every supported device has. */
const MAX_BITMAP_PIXELS = 4096;

interface PageBackgroundProps extends PageViewProps, FileProps {
  /** In points. */
  pageSize: Size;
  /** Displayed dp per point. */
  scale: number;
  onError: (problem?: PdfProblem) => void;
}

/** Rounds up to a power of √2, because every new size makes the native view reload its page. */
function calculateRenderScale({ width, height }: Size, scale: number): number {
  const maxScale = MAX_BITMAP_PIXELS / PixelRatio.get() / Math.max(width, height);
  return Math.min(maxScale, 2 ** (Math.ceil(2 * Math.log2(scale)) / 2));
}

/** The PDF page or the image under the ink. It fills a parent of `pageSize` times `scale`. */
export function PageBackground({
  material,
  uri,
  pageIndex,
  pageSize,
  scale,
  onError,
}: PageBackgroundProps): ReactElement {
  const { viewers, files } = useServices();
  if (material.kind === 'image') {
    return (
      <Image
        alt={material.title}
        source={{ uri: files.getSourceUri(uri) }}
        resizeMode="stretch"
        onError={() => onError()}
        style={[StyleSheet.absoluteFill, styles.paper]}
      />
    );
  }
  const renderScale = calculateRenderScale(pageSize, scale);
  const size = { width: pageSize.width * renderScale, height: pageSize.height * renderScale };
  return (
    <View style={[StyleSheet.absoluteFill, styles.paper]}>
      <View style={[styles.bitmap, size, { transform: [{ scale: scale / renderScale }] }]}>
        <viewers.PdfView uri={uri} pageIndex={pageIndex} {...size} onError={onError} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden', backgroundColor: palettes.light.surface },
  bitmap: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
