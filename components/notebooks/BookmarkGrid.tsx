import IconBookmark from '@tabler/icons-react-native/IconBookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, Text, Touchable, type Action } from '@/components/ui';
import { joinDetails } from '@/core/text';
import type { LibraryEntry } from '@/domains/notebooks/library';
import { getPageSize, type PageSize } from '@/domains/notebooks/paper';
import type { Bookmark } from '@/domains/notebooks/queries';
import { spacing } from '@/tokens';

import { openNotebook } from './navigation';
import { PageThumbnail } from './PageThumbnail';
import { TileGrid } from './TileGrid';

export function NoBookmarksState({ action }: { action?: Action }): ReactElement {
  const { t } = useTranslation('notebooks');
  return (
    <EmptyState
      icon={IconBookmark}
      accent="rose"
      title={t('bookmark.emptyTitle')}
      message={t('bookmark.emptyMessage')}
      action={action}
    />
  );
}

function BookmarkTile({
  page,
  pageIndex,
  size,
  width,
}: Bookmark & { size: PageSize; width: number }): ReactElement {
  const { t } = useTranslation('notebooks');
  const pageLabel = t('pageNumber', { number: pageIndex + 1 });
  return (
    <Touchable
      onPress={() => openNotebook(page.notebookId, page.id)}
      style={{ width, gap: spacing.sm }}
    >
      <PageThumbnail pageId={page.id} size={size} width={width} />
      <Column>
        <Text variant="bodyStrong" numberOfLines={2}>
          {page.bookmarkName || pageLabel}
        </Text>
        {!!page.bookmarkName && (
          <Text variant="secondary" color="textSecondary">
            {pageLabel}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

/** The bookmarked pages of several notebooks, under the title of each. */
export function BookmarkGrid({ entries }: { entries: LibraryEntry[] }): ReactElement {
  const sections = entries.map((entry) => ({
    title: joinDetails(entry.title, entry.group?.name),
    items: entry.bookmarks.map((bookmark) => ({
      ...bookmark,
      size: getPageSize(entry.orientation),
    })),
  }));
  return (
    <TileGrid
      sections={sections}
      minTileWidth={150}
      gap={spacing.xxl}
      renderTile={(bookmark, width) => (
        <BookmarkTile key={bookmark.page.id} {...bookmark} width={width} />
      )}
    />
  );
}
