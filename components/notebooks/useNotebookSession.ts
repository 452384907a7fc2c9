import { useEffect } from 'react';

import { useInkEditor } from '@/components/ink';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import type { InkEditor } from '@/domains/ink/editor';
import { getPageSize, type PageSize } from '@/domains/notebooks/paper';
import { recordVisit } from '@/domains/notebooks/position';
import { isNotebookReadOnly, listPageIds } from '@/domains/notebooks/queries';
import type { Notebook } from '@/domains/notebooks/schema';

import { usePageActions, type PageActions } from './usePageActions';

/** An open notebook, shared by the canvas and the page controls around it. */
export interface NotebookSession {
  notebook: Notebook;
  pageIds: string[];
  size: PageSize;
  isReadOnly: boolean;
  editor: InkEditor;
  actions: PageActions;
}

export function useNotebookSession(
  notebook: Notebook,
  onPageAdded: (pageId: string) => void,
): NotebookSession {
  const database = useDatabase();
  const editor = useInkEditor({});
  useEffect(() => recordVisit(database, notebook.id), [database, notebook.id]);
  return {
    notebook,
    pageIds: useLiveQuery(listPageIds, notebook.id),
    size: getPageSize(notebook.orientation),
    isReadOnly: useLiveQuery(isNotebookReadOnly, notebook.groupId),
    editor,
    actions: usePageActions(notebook, editor, onPageAdded),
  };
}
