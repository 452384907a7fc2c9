import IconBookmark from '@tabler/icons-react-native/IconBookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, Text, Touchable, type Action } from '@/components/ui';
import { joinDetails } from '@/core/text';
import type { LibraryEntry } from '@/domains/notebooks/library';
import { getPageSize } from '@/domains/notebooks/paper';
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

interface BookmarkTileProps extends Bookmark {
  notebook: LibraryEntry;
  width: number;
}

function BookmarkTile({ page, pageIndex, notebook, width }: BookmarkTileProps): ReactElement {
  const { t } = useTranslation('notebooks');
  const pageLabel = t('pageNumber', { number: pageIndex + 1 });
  return (
    <Touchable
      onPress={() => openNotebook(notebook.id, page.id)}
      style={{ width, gap: spacing.sm }}
    >
      <PageThumbnail pageId={page.id} size={getPageSize(notebook.orientation)} width={width} />
      <Column>
        <Text variant="bodyStrong" numberOfLines={2}>
          {page.bookmarkName || pageLabel}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {joinDetails(notebook.title, page.bookmarkName && pageLabel)}
        </Text>
      </Column>
    </Touchable>
  );
}

/** The bookmarked pages of several notebooks, in the order of the notebooks. */
export function BookmarkGrid({ entries }: { entries: LibraryEntry[] }): ReactElement {
  const items = entries.flatMap((notebook) =>
    notebook.bookmarks.map((bookmark) => ({ ...bookmark, notebook })),
  );
  return (
    <TileGrid
      sections={[{ items }]}
      minTileWidth={150}
      gap={spacing.xxl}
      renderTile={(item, width) => <BookmarkTile key={item.page.id} {...item} width={width} />}
    />
  );
}
