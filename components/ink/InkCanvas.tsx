import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useAreControlsHidden } from '@/components/projection/useProjection';
import { useTheme } from '@/components/ui';
import type { CanvasOptions, InkView } from '@/domains/ink/camera';
import type { InkEditor } from '@/domains/ink/editor';
import type { Size } from '@/domains/ink/geometry';
import { liveInk } from '@/domains/ink/liveInk';
import type { InkPage } from '@/domains/ink/model';
import type { Overscroll } from '@/domains/ink/viewport';

import { PullIndicator, ZoomBadge } from './CanvasIndicators';
import { CanvasInput } from './CanvasInput';
import { CanvasPage } from './CanvasPage';
import { useStableCallback } from './hooks';
import type { BackgroundRenderer } from './InkPageView';
import { SelectionMenu } from './SelectionMenu';
import { StorageBanner } from './StorageBanner';
import { TOOLBAR_INSET } from './ToolbarSurface';

interface InkCanvasProps<Page extends InkPage> {
  editor: InkEditor;
  /** Keep its identity between renders. */
  pages: readonly Page[];
  layout: CanvasOptions['layout'];
  /** The page in view. Another value jumps to that page. */
  pageIndex: number;
  /** In the single layout, a swipe past either end reports -1 or `pages.length`. */
  onPageIndexChange: (pageIndex: number) => void;
  renderBackground: BackgroundRenderer<Page>;
  /** Offers a new page when the teacher pulls past the last one. */
  onPullPastEnd?: () => void;
  /** Applies when it is a view of the page at the first `pageIndex`. */
  initialView?: InkView | null;
  onViewSettle?: (view: InkView) => void;
  isReadOnly?: boolean;
  /** Leaves room for `InkToolbar` above the first page. */
  hasToolbar?: boolean;
}

/** Tells the projector which part of the current page a zoomed canvas shows. */
function publishVisibleRegion({ viewport }: InkEditor): void {
  const { mountedPages, pageIndex, zoom } = viewport.frames.getState();
  const current = mountedPages.find(({ placed }) => placed.index === pageIndex);
  const region = zoom > 1.05 ? current?.visibleFrame?.region : undefined;
  liveInk.setState({
    visibleRegion: current && region ? { surfaceId: current.placed.page.id, region } : null,
  });
}

/** Scrollable, zoomable pages to write on. It fills its parent. */
export function InkCanvas<Page extends InkPage>({
  editor,
  pages,
  layout,
  pageIndex,
  renderBackground,
  isReadOnly = false,
  hasToolbar = !isReadOnly,
  ...props
}: InkCanvasProps<Page>): ReactElement {
  const { t } = useTranslation('ink');
  const { colors } = useTheme();
  const { viewport } = editor;
  const [size, setSize] = useState<Size | null>(null);
  const [initialView] = useState(props.initialView);
  const mountedPages = useStore(viewport.frames, (state) => state.mountedPages);
  const camera = useSharedValue(viewport.motion.getState().camera);
  const onOverscroll = useStableCallback((overscroll: Overscroll) => {
    if (overscroll === 'pullPastEnd') props.onPullPastEnd?.();
    else props.onPageIndexChange(overscroll === 'swipePastFirstPage' ? -1 : pages.length);
  });
  const onViewSettle = useStableCallback(props.onViewSettle);
  const reportPageIndex = useStableCallback((index: number) => {
    if (index !== pageIndex) props.onPageIndexChange(index);
  });
  const areControlsHidden = useAreControlsHidden();
  const toolbarInset = hasToolbar && !areControlsHidden ? TOOLBAR_INSET : 0;

  useLayoutEffect(
    () => viewport.motion.subscribe((state) => camera.set(state.camera)),
    [viewport, camera],
  );

  useLayoutEffect(
    () =>
      viewport.frames.subscribe((state, previous) => {
        if (state.pageIndex !== previous.pageIndex) reportPageIndex(state.pageIndex);
        if (!state.view || state.view === previous.view) return;
        publishVisibleRegion(editor);
        onViewSettle(state.view);
      }),
    [editor, viewport, reportPageIndex, onViewSettle],
  );

  useLayoutEffect(() => {
    if (size) viewport.configure({ pages, layout, pageIndex, size, toolbarInset }, initialView);
  }, [viewport, pages, layout, pageIndex, size, toolbarInset, initialView]);

  useEffect(() => () => liveInk.setState({ visibleRegion: null }), []);

  return (
    <View
      testID="ink-canvas"
      style={[styles.canvas, { backgroundColor: colors.canvas }]}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A screen that is hidden under another one can report a size of zero.
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      <View
        role="img"
        aria-label={t('canvas', { page: pageIndex + 1, pageCount: pages.length })}
        style={styles.pages}
      >
        {mountedPages.map((mounted) => (
          <CanvasPage
            key={mounted.placed.page.id}
            editor={editor}
            camera={camera}
            // The viewport returns the objects that it was given.
            background={renderBackground(mounted.placed.page as Page, mounted.frame)}
            {...mounted}
          />
        ))}
      </View>
      <CanvasInput editor={editor} isReadOnly={isReadOnly} onOverscroll={onOverscroll} />
      {props.onPullPastEnd && <PullIndicator editor={editor} />}
      {!areControlsHidden && <ZoomBadge editor={editor} />}
      {size && !isReadOnly && <SelectionMenu editor={editor} size={size} />}
      {!isReadOnly && <StorageBanner editor={editor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  pages: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
