import IconChalkboard from '@tabler/icons-react-native/IconChalkboard';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MaterialPane } from '@/components/materials/MaterialPane';
import { PageNavigator } from '@/components/materials/PageNavigator';
import { NotebookPane } from '@/components/notebooks/NotebookPane';
import { TeacherControls } from '@/components/projection/TeacherControls';
import { Column, EmptyState, useWindowLayout } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import type { BoardPage } from '@/domains/classMode/board';
import { type ClassPosition } from '@/domains/classMode/position';
import { listPageIds } from '@/domains/notebooks/queries';
import { radii } from '@/tokens';

import { MaterialStrip } from './MaterialStrip';
import { SwipeArea } from './SwipeArea';
import type { ClassStage } from './useClassStage';

/** Below this window height the material needs the space of the strip. */
const STRIP_MIN_WINDOW_HEIGHT = 520;

interface StageControlsProps extends Omit<ComponentProps<typeof PageNavigator>, 'materialId'> {
  stage: ClassStage;
}

function StageControls({ stage, ...navigatorProps }: StageControlsProps): ReactElement {
  const { pageIndex, pageCount } = navigatorProps;
  const materialId = stage.boardPage ? undefined : stage.position?.material.id;
  const { t } = useTranslation('classMode');
  const hasStrip =
    useWindowLayout().height >= STRIP_MIN_WINDOW_HEIGHT && stage.materials.length > 0;
  const pageLabel = t('pageOf', { pageNumber: pageIndex + 1, pageCount });
  return (
    <TeacherControls gap="sm">
      <PageNavigator materialId={materialId} {...navigatorProps} />
      {hasStrip && (
        <MaterialStrip
          materials={stage.materials}
          selectedMaterialId={materialId}
          selectedDetail={pageCount > 1 ? pageLabel : undefined}
          onSelect={stage.showMaterial}
        />
      )}
    </TeacherControls>
  );
}

function MaterialStage({
  stage,
  position,
}: {
  stage: ClassStage;
  position: ClassPosition;
}): ReactElement {
  const { material } = position;
  const [pageCounts, setPageCounts] = useState<Record<string, number>>({});
  const pageCount = pageCounts[material.id] ?? position.pageIndex + 1;
  const pageIndex = Math.min(position.pageIndex, pageCount - 1);
  const materialIndex = stage.materials.findIndex(({ id }) => id === material.id);
  const previousMaterial = stage.materials[materialIndex - 1];
  const nextMaterial = stage.materials[materialIndex + 1];

  /** An index past either end opens the adjacent material. */
  function turnToPage(targetIndex: number): void {
    if (targetIndex >= 0 && targetIndex < pageCount)
      return stage.showPosition({ material, pageIndex: targetIndex });
    const adjacentMaterial = targetIndex < 0 ? previousMaterial : nextMaterial;
    if (adjacentMaterial) stage.showMaterial(adjacentMaterial);
  }

  const pane = (
    <MaterialPane
      material={material}
      pageIndex={pageIndex}
      onPageIndexChange={(nextPageIndex) =>
        stage.showPosition({ material, pageIndex: nextPageIndex })
      }
      onPageCountChange={(count) =>
        setPageCounts((counts) => ({ ...counts, [material.id]: Math.max(1, count) }))
      }
    />
  );
  return (
    <>
      <Column fill style={styles.frame}>
        {/* The other viewers use horizontal drags themselves. */}
        {material.kind === 'note' ? (
          <SwipeArea onSwipe={(step) => turnToPage(pageIndex + step)}>{pane}</SwipeArea>
        ) : (
          pane
        )}
      </Column>
      <StageControls
        stage={stage}
        pageIndex={pageIndex}
        pageCount={pageCount}
        canStepPastStart={!!previousMaterial}
        canStepPastEnd={!!nextMaterial}
        onPageIndexChange={turnToPage}
      />
    </>
  );
}

function BoardStage({
  stage,
  boardPage,
}: {
  stage: ClassStage;
  boardPage: BoardPage;
}): ReactElement {
  const { notebookId, pageIndex } = boardPage;
  const pageCount = useLiveQuery(listPageIds, notebookId).length;

  /** Past either end of the board, the class returns to its material. */
  function turnToPage(targetIndex: number): void {
    if (targetIndex >= 0 && targetIndex < pageCount)
      stage.setBoardPage({ notebookId, pageIndex: targetIndex });
    else if (stage.position) stage.showPosition(stage.position);
  }

  return (
    <>
      <Column fill style={styles.frame}>
        <NotebookPane
          notebookId={notebookId}
          pageIndex={pageIndex}
          onPageIndexChange={(nextPageIndex) =>
            stage.setBoardPage({ notebookId, pageIndex: nextPageIndex })
          }
        />
      </Column>
      <StageControls
        stage={stage}
        pageIndex={pageIndex}
        pageCount={pageCount}
        canStepPastStart={!!stage.position}
        canStepPastEnd={!!stage.position}
        onPageIndexChange={turnToPage}
      />
    </>
  );
}

/** The material or the board, with the controls that move through them. */
export function ClassStageView({
  stage,
  lessonId,
}: {
  stage: ClassStage;
  lessonId: string;
}): ReactElement {
  const { t } = useTranslation('classMode');
  if (stage.boardPage) return <BoardStage stage={stage} boardPage={stage.boardPage} />;
  if (stage.position) return <MaterialStage stage={stage} position={stage.position} />;
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <EmptyState
        icon={IconChalkboard}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.write'), onPress: stage.showBlankPage }}
        secondaryAction={{
          label: t('empty.openPlan'),
          onPress: () => router.dismissTo(`/lesson/${lessonId}`),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.small, overflow: 'hidden' },
  empty: { flexGrow: 1 },
});
