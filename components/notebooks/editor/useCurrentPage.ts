import { useEffect, useRef, useState } from 'react';

import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import type { InkView } from '@/domains/ink/camera';
import { getPosition, savePosition } from '@/domains/notebooks/position';
import { listPageIds } from '@/domains/notebooks/queries';

interface CurrentPage {
  /** -1 in a notebook without pages. */
  pageIndex: number;
  pageId: string | undefined;
  initialView: InkView | undefined;
  showPage: (pageId: string) => void;
  saveView: (view: InkView) => void;
}

/**
 * Follows the current page by id, so that it survives reordering, and stores the position. It starts
 * at `requestedPageId`, or else where the notebook was left.
 */
export function useCurrentPage(
  notebookId: string,
  requestedPageId: string | undefined,
): CurrentPage {
  const database = useDatabase();
  const pageIds = useLiveQuery(listPageIds, notebookId);
  const [initialPosition] = useState(() =>
    requestedPageId ? { pageId: requestedPageId } : getPosition(database, notebookId),
  );
  const [target, setTarget] = useState({ pageId: initialPosition?.pageId ?? '', fallbackIndex: 0 });
  const viewRef = useRef(initialPosition?.view);

  const foundIndex = pageIds.indexOf(target.pageId);
  if (foundIndex >= 0 && foundIndex !== target.fallbackIndex)
    setTarget({ ...target, fallbackIndex: foundIndex });
  const pageIndex =
    foundIndex >= 0 ? foundIndex : Math.min(target.fallbackIndex, pageIds.length - 1);
  const pageId = pageIds[pageIndex];

  useEffect(() => {
    if (pageId) savePosition(database, notebookId, { pageId, view: viewRef.current });
  }, [database, notebookId, pageId]);

  return {
    pageIndex,
    pageId,
    initialView: initialPosition?.view,
    showPage: (shownPageId) => setTarget({ pageId: shownPageId, fallbackIndex: pageIndex }),
    saveView(view) {
      viewRef.current = view;
      if (pageId) savePosition(database, notebookId, { pageId, view });
    },
  };
}
