import IconBookmark from '@tabler/icons-react-native/IconBookmark';
import IconBookmarkFilled from '@tabler/icons-react-native/IconBookmarkFilled';
import IconFilePlus from '@tabler/icons-react-native/IconFilePlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useTheme } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getPage } from '@/domains/notebooks/queries';

import type { NotebookSession } from '../useNotebookSession';

/** Bookmarks the current page, and adds a page after it. */
export function PageButtons({
  session: { pageIds, actions },
  pageIndex,
}: {
  session: NotebookSession;
  pageIndex: number;
}): ReactElement {
  const { t } = useTranslation('notebooks');
  const { accents } = useTheme();
  const pageId = pageIds[pageIndex] ?? '';
  const isBookmarked = useLiveQuery(getPage, pageId)?.isBookmarked ?? false;
  return (
    <>
      <IconButton
        role="switch"
        aria-checked={isBookmarked}
        icon={isBookmarked ? IconBookmarkFilled : IconBookmark}
        iconColor={isBookmarked ? accents.rose : undefined}
        label={t('bookmark.toggle')}
        disabled={!pageId}
        onPress={() => actions.setBookmark(pageId, isBookmarked ? null : '')}
      />
      <IconButton
        icon={IconFilePlus}
        label={t('page.add')}
        onPress={() => actions.insertPage(pageIndex + 1)}
      />
    </>
  );
}
