import IconBookmarkEdit from '@tabler/icons-react-native/IconBookmarkEdit';
import IconBookmarkOff from '@tabler/icons-react-native/IconBookmarkOff';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconFileArrowRight from '@tabler/icons-react-native/IconFileArrowRight';
import IconGrid4x4 from '@tabler/icons-react-native/IconGrid4x4';
import IconRowInsertBottom from '@tabler/icons-react-native/IconRowInsertBottom';
import IconRowInsertTop from '@tabler/icons-react-native/IconRowInsertTop';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet, type Icon, type MenuItem, type MenuItems } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getPage, listBookmarks } from '@/domains/notebooks/queries';

import type { NotebookSession } from '../useNotebookSession';
import { PaperSheet, type PageSheetProps } from './PaperSheet';
import { TransferSheet } from './TransferSheet';

function BookmarkSheet({ session, pageIds: [pageId = ''], onClose }: PageSheetProps): ReactElement {
  const { t } = useTranslation('notebooks');
  const page = useLiveQuery(getPage, pageId);
  return (
    <PromptSheet
      title={t(page?.isBookmarked ? 'bookmark.rename' : 'bookmark.addNamed')}
      label={t('bookmark.name')}
      initialValue={page?.bookmarkName}
      onSubmit={(name) => session.actions.setBookmark(pageId, name)}
      onClose={onClose}
    />
  );
}

const sheets = { paper: PaperSheet, transfer: TransferSheet, bookmark: BookmarkSheet };

export interface SelectionCommand extends MenuItem {
  icon: Icon;
  /** One word, for under the icon. */
  shortLabel: string;
}

export interface PageMenu {
  getBookmarkItems(pageId: string): MenuItems;
  /** The operations that apply to any number of pages. */
  getSelectionItems(pageIds: string[]): SelectionCommand[];
  getPageItems(pageId: string): MenuItems;
  /** The sheet that an item opened. The caller mounts it. */
  sheet: ReactNode;
}

export function usePageMenu(session: NotebookSession): PageMenu {
  const { t } = useTranslation(['notebooks', 'common']);
  const { actions } = session;
  const bookmarks = useLiveQuery(listBookmarks, session.notebook.id);
  const [request, setRequest] = useState<{ name: keyof typeof sheets; pageIds: string[] } | null>(
    null,
  );

  function getBookmarkItems(pageId: string): MenuItems {
    const isBookmarked = bookmarks.some(({ page }) => page.id === pageId);
    return [
      {
        label: t(isBookmarked ? 'bookmark.rename' : 'bookmark.addNamed'),
        icon: IconBookmarkEdit,
        onPress: () => setRequest({ name: 'bookmark', pageIds: [pageId] }),
      },
      isBookmarked && {
        label: t('bookmark.remove'),
        icon: IconBookmarkOff,
        onPress: () => actions.setBookmark(pageId, null),
      },
    ];
  }

  function getSelectionItems(pageIds: string[]): SelectionCommand[] {
    const count = pageIds.length;
    return [
      {
        label: t('paper.change'),
        shortLabel: t('paper.title'),
        icon: IconGrid4x4,
        onPress: () => setRequest({ name: 'paper', pageIds }),
      },
      {
        label: t('page.duplicate', { count }),
        shortLabel: t('common:action.duplicate'),
        icon: IconCopy,
        onPress: () => actions.duplicatePages(pageIds),
      },
      {
        label: t('page.move'),
        shortLabel: t('page.short.move'),
        icon: IconFileArrowRight,
        onPress: () => setRequest({ name: 'transfer', pageIds }),
      },
      {
        label: t('page.delete', { count }),
        shortLabel: t('common:action.delete'),
        icon: IconTrash,
        isDestructive: true,
        onPress: () => actions.deletePages(pageIds),
      },
    ];
  }

  function getPageItems(pageId: string): MenuItems {
    const pageIndex = session.pageIds.indexOf(pageId);
    return [
      ...getBookmarkItems(pageId),
      {
        label: t('page.insertBefore'),
        icon: IconRowInsertTop,
        onPress: () => actions.insertPage(pageIndex),
      },
      {
        label: t('page.insertAfter'),
        icon: IconRowInsertBottom,
        onPress: () => actions.insertPage(pageIndex + 1),
      },
      ...getSelectionItems([pageId]),
    ];
  }

  const RequestedSheet = request && sheets[request.name];
  const sheet = RequestedSheet && (
    <RequestedSheet session={session} pageIds={request.pageIds} onClose={() => setRequest(null)} />
  );
  return { getBookmarkItems, getSelectionItems, getPageItems, sheet };
}
