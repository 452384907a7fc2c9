import { FlashList } from '@shopify/flash-list';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider, EmptyState, ListRow, MenuButton } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { listBookmarks, listDeletedPages } from '@/domains/notebooks/queries';

import { NoBookmarksState } from '../BookmarkGrid';
import { PageThumbnail } from '../PageThumbnail';
import type { NotebookSession } from '../useNotebookSession';
import type { PageMenu } from './usePageMenu';

const THUMBNAIL_WIDTH = 64;

interface BookmarkListProps {
  session: NotebookSession;
  menu: PageMenu;
  onPressPage: (pageId: string) => void;
}

export function BookmarkList({ session, menu, onPressPage }: BookmarkListProps): ReactElement {
  const { t } = useTranslation(['notebooks', 'common']);
  const bookmarks = useLiveQuery(listBookmarks, session.notebook.id);
  if (bookmarks.length === 0) return <NoBookmarksState />;
  return (
    <FlashList
      data={bookmarks}
      keyExtractor={({ page }) => page.id}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: { page, pageIndex } }) => {
        const pageLabel = t('pageNumber', { number: pageIndex + 1 });
        const title = page.bookmarkName || pageLabel;
        return (
          <ListRow
            title={title}
            subtitle={page.bookmarkName && pageLabel}
            leading={<PageThumbnail pageId={page.id} size={session.size} width={THUMBNAIL_WIDTH} />}
            control={
              !session.isReadOnly && (
                <MenuButton
                  label={t('common:action.moreFor', { name: title })}
                  title={title}
                  items={menu.getBookmarkItems(page.id)}
                />
              )
            }
            onPress={() => onPressPage(page.id)}
          />
        );
      }}
    />
  );
}

export function DeletedPageList({ session }: { session: NotebookSession }): ReactElement {
  const { t } = useTranslation('notebooks');
  const deletedPages = useLiveQuery(listDeletedPages, session.notebook.id);
  if (deletedPages.length === 0) {
    return (
      <EmptyState
        icon={IconTrash}
        accent="slate"
        title={t('page.noDeletedTitle')}
        message={t('page.noDeletedMessage')}
      />
    );
  }
  return (
    <FlashList
      data={deletedPages}
      keyExtractor={(page) => page.id}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: page }) => (
        <ListRow
          title={page.bookmarkName || t('page.deleted', { count: 1 })}
          subtitle={formatDate(page.deletedAt ?? 0, 'dateTime')}
          leading={<PageThumbnail pageId={page.id} size={session.size} width={THUMBNAIL_WIDTH} />}
          control={
            <Button
              variant="tonal"
              isCompact
              label={t('page.restore')}
              onPress={() => session.actions.restorePage(page.id)}
            />
          }
        />
      )}
    />
  );
}
