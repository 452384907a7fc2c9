import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { getPage } from '@/domains/notebooks/queries';

import { PaperPicker } from '../PaperPicker';
import type { NotebookSession } from '../useNotebookSession';

export interface PageSheetProps {
  session: NotebookSession;
  pageIds: string[];
  onClose: () => void;
}

export function PaperSheet({ session, pageIds, onClose }: PageSheetProps): ReactElement {
  const { t } = useTranslation('notebooks');
  const database = useDatabase();
  const [paper, setPaper] = useState(
    () => (getPage(database, pageIds[0] ?? '') ?? session.notebook).paper,
  );

  function applyPaper(targetIds: string[]): void {
    session.actions.setPaper(targetIds, paper);
    onClose();
  }

  const footer = (
    <>
      {pageIds.length < session.pageIds.length && (
        <Button
          fill
          variant="secondary"
          label={t('paper.applyToAll')}
          onPress={() => applyPaper(session.pageIds)}
        />
      )}
      <Button fill label={t('paper.apply')} onPress={() => applyPaper(pageIds)} />
    </>
  );
  return (
    <Sheet
      title={t('paper.change')}
      subtitle={t('pageCount', { count: pageIds.length })}
      width={600}
      footer={footer}
      onClose={onClose}
    >
      <PaperPicker value={paper} onChange={setPaper} />
    </Sheet>
  );
}
