import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InkPageView, useVisibleRegion } from '@/components/ink';
import { useFreezable } from '@/components/projection/freeze';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getPageSize } from '@/domains/notebooks/paper';
import { getNotebook, listPageIds } from '@/domains/notebooks/queries';

import { renderPaper } from './PagePaper';

interface NotebookPageViewProps {
  notebookId: string;
  pageIndex: number;
  /** Shows the region that the teacher has zoomed into, instead of the whole page. */
  isFollowingZoom?: boolean;
}

/** One page with its live ink and no controls, as large as fits in its parent. */
export function NotebookPageView({
  notebookId,
  pageIndex,
  isFollowingZoom,
}: NotebookPageViewProps): ReactElement {
  const orientation = useLiveQuery(getNotebook, notebookId)?.orientation;
  const pageId = useFreezable(
    `pageId/${notebookId}`,
    useLiveQuery(listPageIds, notebookId)[pageIndex],
  );
  const visibleRegion = useVisibleRegion(pageId ?? '');
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const page = useMemo(
    () => (pageId && orientation ? { id: pageId, ...getPageSize(orientation) } : null),
    [pageId, orientation],
  );
  const region = (isFollowingZoom && visibleRegion) || undefined;
  const shownSize = region ?? page;
  const width = shownSize
    ? Math.min(bounds.width, (bounds.height * shownSize.width) / shownSize.height)
    : 0;
  return (
    <View onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)} style={styles.container}>
      {page && width > 0 && (
        <InkPageView
          page={page}
          width={width}
          region={region}
          renderBackground={renderPaper}
          isLive
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
