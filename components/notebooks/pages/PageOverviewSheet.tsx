import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Row,
  runAction,
  SegmentedControl,
  Sheet,
  Text,
  useTheme,
  Touchable,
} from '@/components/ui';

import { ExportSheet } from '../ExportSheet';
import type { NotebookSession } from '../useNotebookSession';
import { PageGrid } from './PageGrid';
import { BookmarkList, DeletedPageList } from './pageLists';
import { usePageMenu, type SelectionCommand } from './usePageMenu';

type OverviewTab = 'pages' | 'bookmarks' | 'deleted';

function CommandButton({
  command,
  disabled,
}: {
  command: SelectionCommand;
  disabled: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const color = command.isDestructive ? 'error' : 'textPrimary';
  return (
    <Touchable
      aria-label={command.label}
      disabled={disabled}
      onPress={() => runAction(command.onPress)}
      style={styles.command}
    >
      <command.icon size={21} color={colors[color]} />
      <Text variant="caption" color={color} numberOfLines={1}>
        {command.shortLabel}
      </Text>
    </Touchable>
  );
}

interface PageOverviewSheetProps {
  session: NotebookSession;
  currentPageId: string | undefined;
  initialTab: OverviewTab;
  onShowPage: (pageId: string) => void;
  onClose: () => void;
}

export function PageOverviewSheet({
  session,
  currentPageId,
  initialTab,
  onShowPage,
  onClose,
}: PageOverviewSheetProps): ReactElement {
  const { t } = useTranslation(['notebooks', 'common']);
  const { notebook, pageIds, actions, isReadOnly } = session;
  const menu = usePageMenu(session);
  const [tab, setTab] = useState(initialTab);
  const [selection, setSelection] = useState<string[] | null>(null);
  const [isExporting, setIsExporting] = useState(false);
  const selectedIds = selection && pageIds.filter((pageId) => selection.includes(pageId));

  function pressPage(pageId: string): void {
    if (selectedIds) {
      setSelection(
        selectedIds.includes(pageId)
          ? selectedIds.filter((id) => id !== pageId)
          : [...selectedIds, pageId],
      );
      return;
    }
    onShowPage(pageId);
    onClose();
  }

  function getSubtitle(): string {
    if (selectedIds) return t('page.selectedCount', { count: selectedIds.length });
    if (tab === 'pages' && !isReadOnly) return t('page.reorderHint');
    return t('pageCount', { count: pageIds.length });
  }

  const tabs = (
    <SegmentedControl<OverviewTab>
      label={t('library.view')}
      options={[
        { value: 'pages', label: t('page.pages') },
        { value: 'bookmarks', label: t('bookmark.title') },
        ...(isReadOnly ? [] : [{ value: 'deleted' as const, label: t('page.deletedTab') }]),
      ]}
      value={tab}
      isDense
      onChange={setTab}
    />
  );
  const selectionHeader = selectedIds && (
    <Row justify="space-between">
      <Button
        variant="secondary"
        isCompact
        label={t('page.selectAll')}
        onPress={() => setSelection(pageIds)}
      />
      <Button
        variant="tonal"
        isCompact
        label={t('common:action.done')}
        onPress={() => setSelection(null)}
      />
    </Row>
  );
  const exportCommand = {
    label: t('export.title'),
    shortLabel: t('page.short.export'),
    icon: IconShare2,
    onPress: () => setIsExporting(true),
  };
  const footer = selectedIds ? (
    <Row fill>
      {[exportCommand, ...(isReadOnly ? [] : menu.getSelectionItems(selectedIds))].map(
        (command) => (
          <CommandButton
            key={command.shortLabel}
            command={command}
            disabled={selectedIds.length === 0}
          />
        ),
      )}
    </Row>
  ) : (
    <>
      <Button fill variant="secondary" label={t('page.select')} onPress={() => setSelection([])} />
      {!isReadOnly && (
        <Button fill label={t('page.add')} onPress={() => actions.insertPage(pageIds.length)} />
      )}
    </>
  );

  return (
    <Sheet
      title={notebook.title}
      subtitle={getSubtitle()}
      width={960}
      isFullHeight
      footer={tab === 'pages' && footer}
      onClose={onClose}
    >
      {selectionHeader ?? tabs}
      {tab === 'pages' && (
        <PageGrid
          session={session}
          menu={menu}
          currentPageId={currentPageId}
          selectedIds={selectedIds}
          onPressPage={pressPage}
        />
      )}
      {tab === 'bookmarks' && (
        <BookmarkList session={session} menu={menu} onPressPage={pressPage} />
      )}
      {tab === 'deleted' && <DeletedPageList session={session} />}
      {menu.sheet}
      {isExporting && (
        <ExportSheet
          notebook={notebook}
          selectedPageIds={selectedIds ?? []}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  command: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
