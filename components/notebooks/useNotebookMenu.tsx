import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { runJob, showToast, type MenuItems } from '@/components/ui';
import type { JobOptions } from '@/core/async';
import { useDatabase } from '@/core/services';
import { copyNotebook } from '@/domains/copying/copyNotebook';
import type { NotebookSummary } from '@/domains/notebooks/queries';
import { deleteNotebook, restoreNotebook } from '@/domains/notebooks/repository';

import { ExportSheet } from './ExportSheet';
import { NotebookFormSheet } from './NotebookFormSheet';

const sheets = { edit: NotebookFormSheet, export: ExportSheet };

interface NotebookMenu {
  /** A notebook of an archived year can only be copied and exported. */
  getItems(notebook: NotebookSummary): MenuItems;
  /** The sheet that an item opened. Mount it outside the list, whose tiles remount when they move. */
  sheet: ReactNode;
}

export function useNotebookMenu(): NotebookMenu {
  const { t } = useTranslation(['notebooks', 'common']);
  const database = useDatabase();
  const [request, setRequest] = useState<{
    name: keyof typeof sheets;
    notebook: NotebookSummary;
  } | null>(null);

  function getItems(notebook: NotebookSummary): MenuItems {
    const { id, title } = notebook;
    const isEditable = !notebook.group?.year.isArchived;

    async function createCopy(options: JobOptions): Promise<void> {
      const groupId = isEditable ? notebook.groupId : null;
      const changes = { title: t('notebook.copyTitle', { title }), groupId };
      await copyNotebook(database, id, changes, options);
      showToast({ message: t('notebook.duplicated') });
    }

    function deleteWithUndo(): void {
      deleteNotebook(database, id);
      showToast({
        message: t('notebook.deleted', { title }),
        onUndo: () => restoreNotebook(database, id),
      });
    }

    return [
      isEditable && {
        label: t('notebook.editAction'),
        icon: IconPencil,
        onPress: () => setRequest({ name: 'edit', notebook }),
      },
      {
        label: t('common:action.duplicate'),
        icon: IconCopy,
        onPress: () => runJob(t('notebook.duplicating'), createCopy),
      },
      {
        label: t('export.title'),
        icon: IconShare2,
        onPress: () => setRequest({ name: 'export', notebook }),
      },
      isEditable && {
        label: t('common:action.delete'),
        icon: IconTrash,
        isDestructive: true,
        onPress: deleteWithUndo,
      },
    ];
  }

  const RequestedSheet = request && sheets[request.name];
  const sheet = RequestedSheet && (
    <RequestedSheet notebook={request.notebook} onClose={() => setRequest(null)} />
  );
  return { getItems, sheet };
}
