import IconFileUnknown from '@tabler/icons-react-native/IconFileUnknown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { getNotebook, listPageIds } from '@/domains/notebooks/queries';
import type { Notebook } from '@/domains/notebooks/schema';

import { NotebookCanvas } from './NotebookCanvas';
import { useNotebookSession } from './useNotebookSession';

interface PagePositionProps {
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
}

function OpenPane({
  notebook,
  pageIndex,
  onPageIndexChange,
}: PagePositionProps & { notebook: Notebook }): ReactElement {
  const database = useDatabase();
  const session = useNotebookSession(notebook, (pageId) =>
    onPageIndexChange(listPageIds(database, notebook.id).indexOf(pageId)),
  );
  return (
    <NotebookCanvas
      session={session}
      layout="single"
      pageIndex={Math.min(pageIndex, session.pageIds.length - 1)}
      onPageIndexChange={onPageIndexChange}
      hasHistoryButtons
    />
  );
}

/** A notebook embedded in another screen: one page at a time, with the ink tools. */
export function NotebookPane({
  notebookId,
  ...position
}: PagePositionProps & { notebookId: string }): ReactElement {
  const { t } = useTranslation();
  const notebook = useLiveQuery(getNotebook, notebookId);
  if (notebook) return <OpenPane key={notebookId} notebook={notebook} {...position} />;
  return (
    <EmptyState
      icon={IconFileUnknown}
      accent="slate"
      title={t('error.missingTitle')}
      message={t('error.missingMessage')}
    />
  );
}
