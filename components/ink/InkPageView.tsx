import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFreezable, useIsFrozen } from '@/components/projection/freeze';
import { toRect, type Rect } from '@/domains/ink/geometry';
import type { InkPage } from '@/domains/ink/model';
import type { PageFrame } from '@/domains/ink/pageFrames';

import { useSurfaceContent } from './hooks';
import { SurfaceLayers } from './layers';
import { LiveLayer } from './LiveLayer';

/** Draws what is under the ink, in a view of the page's size at `frame.scale`. */
export type BackgroundRenderer<Page extends InkPage> = (page: Page, frame: PageFrame) => ReactNode;

interface InkPageViewProps<Page extends InkPage> {
  page: Page;
  /** In dp. The height follows from the page or from `region`. */
  width: number;
  renderBackground?: BackgroundRenderer<Page>;
  /** The part of the page to show, in points. */
  region?: Rect | null;
  /** Also shows the stroke being drawn and the laser. */
  isLive?: boolean;
}

function PageView<Page extends InkPage>({
  page,
  width,
  renderBackground,
  region,
  isLive,
}: InkPageViewProps<Page>): ReactNode {
  const content = useFreezable(`surfaceContent/${page.id}`, useSurfaceContent(page.id));
  const isFrozen = useIsFrozen();
  const frame = useMemo(() => {
    const shownRegion = region ?? toRect({ width: page.width, height: page.height });
    return { region: shownRegion, scale: width / shownRegion.width };
  }, [region, page.width, page.height, width]);
  const { scale } = frame;
  if (!(scale > 0)) return null;
  const pageStyle = {
    left: -frame.region.x * scale,
    top: -frame.region.y * scale,
    width: page.width * scale,
    height: page.height * scale,
  };
  return (
    <View aria-hidden style={[styles.window, { width, height: frame.region.height * scale }]}>
      <View style={[styles.page, pageStyle]}>
        {renderBackground?.(page, frame)}
        <SurfaceLayers content={content} frame={frame} />
        {isLive && !isFrozen && <LiveLayer surfaceId={page.id} frame={frame} />}
      </View>
    </View>
  );
}

/** A read-only page, for thumbnails and the projector. */
export const InkPageView = memo(PageView) as typeof PageView;

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'none' },
  page: { position: 'absolute' },
});
