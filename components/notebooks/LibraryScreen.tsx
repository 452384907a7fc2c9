import IconArrowsSort from '@tabler/icons-react-native/IconArrowsSort';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CoversIllustration,
  EmptyState,
  IconButton,
  MenuButton,
  Screen,
  SearchField,
  SegmentedControl,
  usePreference,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import {
  groupBySubject,
  listLibrary,
  notebookOrderPreference,
  notebookOrders,
  searchLibrary,
  type LibraryEntry,
} from '@/domains/notebooks/library';

import { BookmarkGrid, NoBookmarksState } from './BookmarkGrid';
import { NotebookFormSheet } from './NotebookFormSheet';
import { NewNotebookTile, NotebookTile } from './NotebookTile';
import { TileGrid, type TileSection } from './TileGrid';
import { useNotebookMenu } from './useNotebookMenu';

type LibraryView = 'all' | 'subjects' | 'bookmarks';

/** Stands for the "New notebook" tile among the entries. */
const NEW_TILE = 'new';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['notebooks', 'common']);
  const { isTablet } = useWindowLayout();
  const [order, setOrder] = usePreference(notebookOrderPreference);
  const [view, setView] = useState<LibraryView>('all');
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const menu = useNotebookMenu();
  const allEntries = useLiveQuery(listLibrary, order, view === 'bookmarks' || query !== null);
  const entries = query ? searchLibrary(allEntries, query) : allEntries;
  const hasNotebooks = allEntries.length > 0;

  const viewControl = (
    <SegmentedControl<LibraryView>
      label={t('library.view')}
      options={[
        { value: 'all', label: t(`library.order.${order}`) },
        { value: 'subjects', label: t('library.bySubject') },
        { value: 'bookmarks', label: t('bookmark.title') },
      ]}
      value={view}
      isDense={!isTablet}
      onChange={setView}
    />
  );
  const actions = (
    <>
      {isTablet && viewControl}
      <MenuButton
        variant="outlined"
        icon={IconArrowsSort}
        label={t('library.sort')}
        items={notebookOrders.map((value) => ({
          label: t(`library.orderDescription.${value}`),
          isSelected: value === order,
          onPress: () => setOrder(value),
        }))}
      />
      <IconButton
        variant="outlined"
        icon={IconSearch}
        label={t('common:action.search')}
        isSelected={query !== null}
        onPress={() => setQuery(query === null ? '' : null)}
      />
    </>
  );

  function getSections(): TileSection<LibraryEntry | typeof NEW_TILE>[] {
    if (view === 'all') return [{ items: query ? entries : [NEW_TILE, ...entries] }];
    return groupBySubject(entries).map((section) => ({
      title: section.subjectName ?? t('library.noSubject'),
      items: section.entries,
    }));
  }

  function renderContent(): ReactElement {
    if (!hasNotebooks) {
      return (
        <EmptyState
          illustration={<CoversIllustration title="Pauta" />}
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
          action={{ label: t('notebook.new'), onPress: () => setIsCreating(true) }}
        />
      );
    }
    const visibleEntries =
      view === 'bookmarks' ? entries.filter((entry) => entry.bookmarks.length > 0) : entries;
    if (visibleEntries.length === 0 && query) {
      return (
        <EmptyState
          icon={IconSearch}
          accent="slate"
          title={t('library.noResultsTitle')}
          message={t('library.noResultsMessage', { query })}
          action={{ label: t('library.clearSearch'), onPress: () => setQuery('') }}
        />
      );
    }
    if (visibleEntries.length === 0) {
      return (
        <NoBookmarksState
          action={{ label: t('bookmark.showNotebooks'), onPress: () => setView('all') }}
        />
      );
    }
    if (view === 'bookmarks') return <BookmarkGrid entries={visibleEntries} />;
    return (
      <TileGrid
        key={view}
        sections={getSections()}
        minTileWidth={isTablet ? 160 : 140}
        gap={isTablet ? 40 : 24}
        renderTile={(item, width) =>
          item === NEW_TILE ? (
            <NewNotebookTile key={NEW_TILE} width={width} onPress={() => setIsCreating(true)} />
          ) : (
            <NotebookTile
              key={item.id}
              notebook={item}
              width={width}
              control={
                <MenuButton
                  label={t('common:action.moreFor', { name: item.title })}
                  title={item.title}
                  items={menu.getItems(item)}
                />
              }
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      context={hasNotebooks ? t('notebookCount', { count: allEntries.length }) : undefined}
      actions={hasNotebooks && actions}
      isScrollable={!hasNotebooks}
    >
      {hasNotebooks && !isTablet && viewControl}
      {hasNotebooks && query !== null && (
        <SearchField label={t('library.search')} value={query} onChangeText={setQuery} autoFocus />
      )}
      {renderContent()}
      {menu.sheet}
      {isCreating && <NotebookFormSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
