import IconChalkboard from '@tabler/icons-react-native/IconChalkboard';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { formatStopPosition } from '@/components/lessons/resumeText';
import { MaterialPane } from '@/components/materials/MaterialPane';
import { PageNavigator } from '@/components/materials/PageNavigator';
import { NotebookPane } from '@/components/notebooks/NotebookPane';
import { TeacherControls } from '@/components/projection/TeacherControls';
import { Column, EmptyState, useWindowLayout } from '@/components/ui';
import { ToastClearance } from '@/components/ui/ToastClearance';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import type { BoardPage } from '@/domains/classMode/board';
import type { ClassPosition } from '@/domains/classMode/position';
import { listPageIds } from '@/domains/notebooks/queries';
import { radii } from '@/tokens';

import { MaterialStrip } from './MaterialStrip';
import type { ClassStage } from './useClassStage';

/** Below this window height the material needs the space of the strip and the page navigator. */
const SHORT_WINDOW_HEIGHT = 520;

interface StageFrameProps extends Omit<ComponentProps<typeof PageNavigator>, 'materialId'> {
  stage: ClassStage;
  children: ReactNode;
}

function StageFrame({ stage, children, ...navigatorProps }: StageFrameProps): ReactElement {
  const { pageIndex, pageCount } = navigatorProps;
  const materialId = stage.boardPage ? undefined : stage.position?.material.id;
  const { t } = useTranslation('classMode');
  const isShort = useWindowLayout().height < SHORT_WINDOW_HEIGHT;
  const pageLabel = t('pageOf', { pageNumber: pageIndex + 1, pageCount });
  return (
    <Column fill gap="sm" style={isShort && styles.shortStage}>
      <Column fill style={styles.frame}>
        {children}
      </Column>
      <TeacherControls gap="sm" justify="center">
        <PageNavigator materialId={materialId} isVertical={isShort} {...navigatorProps} />
        {!isShort && stage.materials.length > 0 && (
          <MaterialStrip
            materials={stage.materials}
            selectedMaterialId={materialId}
            selectedDetail={pageCount > 1 ? pageLabel : undefined}
            onSelect={stage.showMaterial}
          />
        )}
        <ToastClearance />
      </TeacherControls>
    </Column>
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
  const database = useDatabase();
  const [pageCounts, setPageCounts] = useState<Record<string, number>>({});
  const pageCount = pageCounts[material.id] ?? position.pageIndex + 1;
  const pageIndex = Math.min(position.pageIndex, pageCount - 1);
  const materialIndex = stage.materials.findIndex(({ id }) => id === material.id);
  const previousMaterial = stage.materials[materialIndex - 1];
  const nextMaterial = stage.materials[materialIndex + 1];

  /** An index past either end opens the adjacent material. */
  function turnToPage(targetIndex: number): void {
    // A notebook reports a page that it has just added before `pageCount` includes it.
    const currentCount = material.notebookId
      ? listPageIds(database, material.notebookId).length
      : pageCount;
    if (targetIndex >= 0 && targetIndex < currentCount)
      return stage.showPosition({ material, pageIndex: targetIndex });
    const adjacentMaterial = targetIndex < 0 ? previousMaterial : nextMaterial;
    if (adjacentMaterial) stage.showMaterial(adjacentMaterial);
  }

  return (
    <StageFrame
      stage={stage}
      pageIndex={pageIndex}
      pageCount={pageCount}
      canStepPastStart={!!previousMaterial}
      canStepPastEnd={!!nextMaterial}
      onPageIndexChange={turnToPage}
    >
      <MaterialPane
        material={material}
        pageIndex={pageIndex}
        onPageIndexChange={turnToPage}
        onPageCountChange={(count) =>
          setPageCounts((counts) => ({ ...counts, [material.id]: Math.max(1, count) }))
        }
      />
    </StageFrame>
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
  const database = useDatabase();
  const pageCount = useLiveQuery(listPageIds, notebookId).length;

  /** Past either end of the board, the class returns to its material. */
  function turnToPage(targetIndex: number): void {
    if (targetIndex >= 0 && targetIndex < listPageIds(database, notebookId).length)
      stage.setBoardPage({ notebookId, pageIndex: targetIndex });
    else if (stage.position) stage.showPosition(stage.position);
  }

  return (
    <StageFrame
      stage={stage}
      pageIndex={pageIndex}
      pageCount={pageCount}
      canStepPastStart={!!stage.position}
      canStepPastEnd={!!stage.position}
      onPageIndexChange={turnToPage}
    >
      <NotebookPane notebookId={notebookId} pageIndex={pageIndex} onPageIndexChange={turnToPage} />
    </StageFrame>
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
  const { previousPosition } = stage;
  const writeAction = { label: t('empty.write'), onPress: stage.showBlankPage };
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      {previousPosition ? (
        <EmptyState
          icon={IconChalkboard}
          title={t('empty.continueTitle')}
          message={formatStopPosition(
            previousPosition.material.title,
            previousPosition.pageIndex + 1,
          )}
          action={{ label: t('continue'), onPress: () => stage.showPosition(previousPosition) }}
          secondaryAction={writeAction}
        />
      ) : (
        <EmptyState
          icon={IconChalkboard}
          title={t('empty.title')}
          message={t('empty.message')}
          action={writeAction}
          secondaryAction={{
            label: t('empty.openPlan'),
            onPress: () => router.dismissTo(`/lesson/${lessonId}`),
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shortStage: { flexDirection: 'row' },
  frame: { borderRadius: radii.small, overflow: 'hidden' },
  empty: { flexGrow: 1 },
});
