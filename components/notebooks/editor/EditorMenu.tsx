import IconBookmarks from '@tabler/icons-react-native/IconBookmarks';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui';

import { NotebookFormSheet } from '../NotebookFormSheet';
import { usePageMenu } from '../pages/usePageMenu';
import type { NotebookSession } from '../useNotebookSession';

interface EditorMenuProps {
  session: NotebookSession;
  pageId: string | undefined;
  onOpenBookmarks: () => void;
}

/** The options of the notebook and of its current page. */
export function EditorMenu({ session, pageId, onOpenBookmarks }: EditorMenuProps): ReactElement {
  const { t } = useTranslation(['notebooks', 'common']);
  const pageMenu = usePageMenu(session);
  const [isEditing, setIsEditing] = useState(false);
  const isEditable = !session.isReadOnly;
  return (
    <>
      <MenuButton
        label={t('common:action.more')}
        title={session.notebook.title}
        items={[
          isEditable && {
            label: t('notebook.editAction'),
            icon: IconPencil,
            onPress: () => setIsEditing(true),
          },
          { label: t('bookmark.title'), icon: IconBookmarks, onPress: onOpenBookmarks },
          ...(isEditable && pageId ? pageMenu.getPageItems(pageId) : []),
        ]}
      />
      {pageMenu.sheet}
      {isEditing && (
        <NotebookFormSheet notebook={session.notebook} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
