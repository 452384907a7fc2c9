import IconClockHour4 from '@tabler/icons-react-native/IconClockHour4';
import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import IconLayoutSidebar from '@tabler/icons-react-native/IconLayoutSidebar';
import IconLayoutSidebarRight from '@tabler/icons-react-native/IconLayoutSidebarRight';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LessonPanel } from '@/components/classMode/LessonPanel';
import { InkHistoryButtons } from '@/components/ink';
import { ProjectButton } from '@/components/projection/ProjectButton';
import { TeacherControls } from '@/components/projection/TeacherControls';
import {
  createThemedStyles,
  IconButton,
  MissingState,
  Row,
  usePreference,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { thumbnailsPreference } from '@/domains/notebooks/position';
import { getNotebook } from '@/domains/notebooks/queries';
import type { Notebook } from '@/domains/notebooks/schema';
import { getCurrentLesson } from '@/domains/planner/occurrences';
import { spacing } from '@/tokens';

import { ExportSheet } from '../ExportSheet';
import { NotebookCanvas } from '../NotebookCanvas';
import { PageOverviewSheet } from '../pages/PageOverviewSheet';
import { useNotebookSession } from '../useNotebookSession';
import { EditorHeader } from './EditorHeader';
import { EditorMenu } from './EditorMenu';
import { PageButtons } from './PageButtons';
import { ThumbnailStrip } from './ThumbnailStrip';
import { useCurrentPage } from './useCurrentPage';

/** Window width from which the thumbnails and the lesson panel fit beside the canvas together. */
const WIDE_LAYOUT_MIN_WIDTH = 1100;

function NotebookEditor({
  notebook,
  requestedPageId,
}: {
  notebook: Notebook;
  requestedPageId?: string;
}): ReactElement {
  const { t } = useTranslation('notebooks');
  const styles = useStyles();
  const { database, clock } = useServices();
  const { isTablet, width } = useWindowLayout();
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
  const { pageIndex, pageId, initialView, showPage, saveView } = useCurrentPage(
    notebook.id,
    requestedPageId,
  );
  const session = useNotebookSession(notebook, showPage);
  const [openSheet, setOpenSheet] = useState<'pages' | 'bookmarks' | 'export' | null>(null);
  const [prefersThumbnails, setPrefersThumbnails] = usePreference(thumbnailsPreference);
  // The panel starts open while the notebook's group is in class.
  const [isPanelOpen, setIsPanelOpen] = useState(() => {
    const lesson = isWide ? getCurrentLesson(database, clock.now()) : null;
    return !!lesson?.isNow && lesson.occurrence.group.id === notebook.groupId;
  });
  const hasThumbnails = isTablet && prefersThumbnails && (isWide || !isPanelOpen);

  function toggleThumbnails(): void {
    setPrefersThumbnails(!hasThumbnails);
    if (!isWide) setIsPanelOpen(false);
  }

  const pageButtons = !session.isReadOnly && (
    <PageButtons session={session} pageIndex={pageIndex} />
  );
  const exportButton = (
    <IconButton
      icon={IconShare2}
      label={t('export.title')}
      onPress={() => setOpenSheet('export')}
    />
  );
  const panelButton = (
    <IconButton
      icon={isTablet ? IconLayoutSidebarRight : IconClockHour4}
      label={t('editor.lessonPanel')}
      isSelected={isPanelOpen}
      onPress={() => setIsPanelOpen(!isPanelOpen)}
    />
  );

  return (
    <SafeAreaView style={styles.screen}>
      <TeacherControls>
        <EditorHeader
          session={session}
          pageIndex={pageIndex}
          leading={
            isTablet && (
              <IconButton
                icon={IconLayoutSidebar}
                label={t('editor.thumbnails')}
                isSelected={hasThumbnails}
                onPress={toggleThumbnails}
              />
            )
          }
        >
          {!session.isReadOnly && <InkHistoryButtons editor={session.editor} />}
          {isTablet && <View style={styles.separator} />}
          {isTablet && pageButtons}
          <ProjectButton content={{ kind: 'notebook', notebookId: notebook.id, pageIndex }} />
          {isTablet && exportButton}
          <EditorMenu
            session={session}
            pageId={pageId}
            onOpenBookmarks={() => setOpenSheet('bookmarks')}
          />
          {isTablet && panelButton}
        </EditorHeader>
      </TeacherControls>
      <Row fill align="stretch">
        {hasThumbnails && (
          <ThumbnailStrip
            session={session}
            pageIndex={pageIndex}
            onShowPage={showPage}
            onOpenOverview={() => setOpenSheet('pages')}
          />
        )}
        <NotebookCanvas
          session={session}
          layout="continuous"
          pageIndex={pageIndex}
          onPageIndexChange={(index) => showPage(session.pageIds[index] ?? '')}
          initialView={initialView}
          onViewSettle={saveView}
        />
        {isPanelOpen && <LessonPanel onClose={() => setIsPanelOpen(false)} />}
      </Row>
      {!isTablet && (
        <TeacherControls style={styles.bottomBar}>
          <IconButton
            icon={IconLayoutGrid}
            label={t('page.overview')}
            onPress={() => setOpenSheet('pages')}
          />
          {pageButtons}
          {exportButton}
          {panelButton}
        </TeacherControls>
      )}
      {openSheet === 'export' && (
        <ExportSheet
          notebook={notebook}
          currentPageId={pageId}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {(openSheet === 'pages' || openSheet === 'bookmarks') && (
        <PageOverviewSheet
          session={session}
          currentPageId={pageId}
          initialTab={openSheet}
          onShowPage={showPage}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </SafeAreaView>
  );
}

export function NotebookEditorScreen({
  notebookId,
  pageId,
}: {
  notebookId: string;
  pageId?: string;
}): ReactElement {
  const notebook = useLiveQuery(getNotebook, notebookId);
  return notebook ? (
    <NotebookEditor key={`${notebookId}/${pageId}`} notebook={notebook} requestedPageId={pageId} />
  ) : (
    <MissingState />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  separator: { width: 1, height: 24, marginHorizontal: 6, backgroundColor: colors.divider },
  bottomBar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    padding: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
