import { eq } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { i18n } from '@/core/i18n';
import { loadSurface } from '@/domains/ink/repository';
import { insertPage } from '@/domains/notebooks/pageEdits';
import { getNotebook, listPageIds } from '@/domains/notebooks/queries';
import { createNotebook } from '@/domains/notebooks/repository';
import { DEFAULT_PAPER } from '@/domains/notebooks/paper';
import type { GroupDetails } from '@/domains/school/queries';

import { classBoards } from './schema';

export interface BoardPage {
  notebookId: string;
  pageIndex: number;
}

function isPageEmpty(database: Database, pageId: string | undefined): boolean {
  if (!pageId) return false;
  const { strokes, images } = loadSurface(database, pageId);
  return strokes.length === 0 && images.length === 0;
}

/** Returns an empty last page of the group's board notebook, creating either when needed. */
export function openBlankPage(database: Database, group: GroupDetails): BoardPage {
  return database.runTransaction((transaction) => {
    const boardId = createDeterministicId('classBoard', group.id);
    const board = transaction.orm
      .select()
      .from(classBoards)
      .where(eq(classBoards.id, boardId))
      .get();
    const notebook = board?.notebookId ? getNotebook(database, board.notebookId) : null;
    if (!notebook) {
      const notebookId = createNotebook(database, {
        title: i18n.t('classMode:boardTitle'),
        groupId: group.id,
        coverColor: group.subject.color,
        orientation: 'landscape',
        paper: { ...DEFAULT_PAPER, type: 'blank', hasMargin: false },
      });
      transaction.upsert(classBoards, boardId, { groupId: group.id, notebookId });
      return { notebookId, pageIndex: 0 };
    }

    const pageIds = listPageIds(database, notebook.id);
    if (isPageEmpty(database, pageIds.at(-1)))
      return { notebookId: notebook.id, pageIndex: pageIds.length - 1 };
    insertPage(database, notebook, pageIds.length);
    return { notebookId: notebook.id, pageIndex: pageIds.length };
  });
}
