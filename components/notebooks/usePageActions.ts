import { useTranslation } from 'react-i18next';

import { runAction, showToast } from '@/components/ui';
import { useDatabase } from '@/core/services';
import type { InkEditor } from '@/domains/ink/editor';
import * as edits from '@/domains/notebooks/pageEdits';
import type { Paper } from '@/domains/notebooks/paper';
import type { Notebook } from '@/domains/notebooks/schema';

export interface PageActions {
  insertPage(pageIndex: number): void;
  duplicatePages(pageIds: string[]): void;
  deletePages(pageIds: string[]): void;
  restorePage(pageId: string): void;
  transferPages(pageIds: string[], destination: Notebook): void;
  reorderPage(pageId: string, toIndex: number): void;
  setPaper(pageIds: string[], paper: Paper): void;
  setBookmark(pageId: string, name: string | null): void;
}

/** Page operations that join the undo history of the ink, and show their error when they fail. */
export function usePageActions(
  notebook: Notebook,
  { history }: InkEditor,
  onPageAdded: (pageId: string) => void,
): PageActions {
  const { t } = useTranslation('notebooks');
  const database = useDatabase();

  function recordEdit(
    commitEdit: () => edits.PageEdit | edits.PageInsertion,
    message?: string,
  ): void {
    runAction(() => {
      const edit = commitEdit();
      history.record(edit);
      if ('pageId' in edit) onPageAdded(edit.pageId);
      if (message) showToast({ message, onUndo: () => revertEdit(edit) });
    });
  }

  /** Ink may have been added since `edit`, so reverting it is a new step of the history. */
  function revertEdit(edit: edits.PageEdit): void {
    edit.undo();
    history.record({ undo: edit.redo, redo: edit.undo });
  }

  return {
    insertPage: (pageIndex) => recordEdit(() => edits.insertPage(database, notebook, pageIndex)),
    duplicatePages: (pageIds) =>
      recordEdit(() => edits.duplicatePages(database, notebook.id, pageIds)),
    deletePages: (pageIds) =>
      recordEdit(
        () => edits.deletePages(database, notebook, pageIds),
        t('page.deleted', { count: pageIds.length }),
      ),
    restorePage: (pageId) => recordEdit(() => edits.restorePage(database, pageId)),
    transferPages: (pageIds, destination) =>
      recordEdit(
        () => edits.transferPages(database, notebook, pageIds, destination),
        t('page.moved', { count: pageIds.length, title: destination.title }),
      ),
    reorderPage: (pageId, toIndex) =>
      recordEdit(() => edits.reorderPage(database, notebook.id, pageId, toIndex)),
    setPaper: (pageIds, paper) => recordEdit(() => edits.setPaper(database, pageIds, paper)),
    setBookmark: (pageId, name) =>
      recordEdit(
        () => edits.setBookmark(database, pageId, name),
        name === null ? t('bookmark.removed') : undefined,
      ),
  };
}
