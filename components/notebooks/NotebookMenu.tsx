import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, runJob, showToast } from '@/components/ui';
import type { JobOptions } from '@/core/async';
import { useDatabase } from '@/core/services';
import { copyPagesInSteps, createEmptyCopy } from '@/domains/notebooks/duplication';
import type { NotebookSummary } from '@/domains/notebooks/queries';
import { deleteNotebook, restoreNotebook } from '@/domains/notebooks/repository';
import { notebooks } from '@/domains/notebooks/schema';
import { purgeRecord } from '@/domains/trash/purge';

import { ExportSheet } from './ExportSheet';
import { NotebookFormSheet } from './NotebookFormSheet';

/** The options of a notebook in the list. A notebook of an archived year can be copied and exported. */
export function NotebookMenu({ notebook }: { notebook: NotebookSummary }): ReactElement {
  const { t } = useTranslation(['notebooks', 'common']);
  const database = useDatabase();
  const [openSheet, setOpenSheet] = useState<'edit' | 'export' | null>(null);
  const { id, title } = notebook;
  const isEditable = !notebook.group?.year.isArchived;

  async function createCopy(options: JobOptions): Promise<void> {
    const groupId = isEditable ? notebook.groupId : null;
    const copyId = createEmptyCopy(database, id, {
      title: t('notebook.copyTitle', { title }),
      groupId,
    });
    try {
      await copyPagesInSteps(database, id, copyId, options);
    } catch (error) {
      purgeRecord(database, notebooks, copyId);
      throw error;
    }
    showToast({ message: t('notebook.duplicated') });
  }

  function deleteWithUndo(): void {
    deleteNotebook(database, id);
    showToast({
      message: t('notebook.deleted', { title }),
      onUndo: () => restoreNotebook(database, id),
    });
  }

  return (
    <>
      <MenuButton
        label={t('common:action.moreFor', { name: title })}
        title={title}
        items={[
          isEditable && {
            label: t('notebook.editAction'),
            icon: IconPencil,
            onPress: () => setOpenSheet('edit'),
          },
          {
            label: t('common:action.duplicate'),
            icon: IconCopy,
            onPress: () => runJob(t('notebook.duplicating'), createCopy),
          },
          { label: t('export.title'), icon: IconShare2, onPress: () => setOpenSheet('export') },
          isEditable && {
            label: t('common:action.delete'),
            icon: IconTrash,
            isDestructive: true,
            onPress: deleteWithUndo,
          },
        ]}
      />
      {openSheet === 'edit' && (
        <NotebookFormSheet notebook={notebook} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'export' && (
        <ExportSheet notebook={notebook} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
