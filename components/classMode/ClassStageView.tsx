import IconChalkboard from '@tabler/icons-react-native/IconChalkboard';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MaterialPane } from '@/components/materials/MaterialPane';
import { NotebookPane } from '@/components/notebooks/NotebookPane';
import { TeacherControls } from '@/components/projection/TeacherControls';
import { Column, EmptyState, IconButton, Row, Text, useWindowLayout } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import type { BoardPage } from '@/domains/classMode/board';
import { stepPosition, type ClassPosition } from '@/domains/classMode/position';
import { listPageIds } from '@/domains/notebooks/queries';
import { radii } from '@/tokens';

import { MaterialStrip } from './MaterialStrip';
import { SwipeArea } from './SwipeArea';
import type { ClassStage } from './useClassStage';

/** Below this window height the material needs the space of the strip. */
const STRIP_MIN_WINDOW_HEIGHT = 520;

interface StageControlsProps {
  stage: ClassStage;
  pageIndex: number;
  pageCount: number;
  canStep: (step: 1 | -1) => boolean;
  onStep: (step: 1 | -1) => void;
}

function StageControls({
  stage,
  pageIndex,
  pageCount,
  canStep,
  onStep,
}: StageControlsProps): ReactElement {
  const { t } = useTranslation('classMode');
  const hasStrip =
    useWindowLayout().height >= STRIP_MIN_WINDOW_HEIGHT && stage.materials.length > 0;
  const pageLabel = t('pageOf', { pageNumber: pageIndex + 1, pageCount });
  return (
    <TeacherControls gap="sm">
      <Row gap="md" justify="center">
        <IconButton
          variant="outlined"
          icon={IconChevronLeft}
          label={t('previous')}
          disabled={!canStep(-1)}
          onPress={() => onStep(-1)}
        />
        <Text
          variant="monoStrong"
          align="center"
          style={styles.pageNumber}
        >{`${pageIndex + 1} / ${pageCount}`}</Text>
        <IconButton
          variant="outlined"
          icon={IconChevronRight}
          label={t('next')}
          disabled={!canStep(1)}
          onPress={() => onStep(1)}
        />
      </Row>
      {hasStrip && (
        <MaterialStrip
          materials={stage.materials}
          selectedMaterialId={stage.boardPage ? undefined : stage.position?.material.id}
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
  const getTarget = (step: 1 | -1): ClassPosition | null =>
    stepPosition(stage.materials, { material, pageIndex }, pageCount, step);

  function stepStage(step: 1 | -1): void {
    const target = getTarget(step);
    if (target?.material.id === material.id) stage.showPosition(target);
    else if (target) stage.showMaterial(target.material);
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
        {material.kind === 'note' ? <SwipeArea onSwipe={stepStage}>{pane}</SwipeArea> : pane}
      </Column>
      <StageControls
        stage={stage}
        pageIndex={pageIndex}
        pageCount={pageCount}
        canStep={(step) => getTarget(step) !== null}
        onStep={stepStage}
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
  const hasPage = (step: number): boolean => pageIndex + step >= 0 && pageIndex + step < pageCount;

  /** Past either end of the board, the class returns to its material. */
  function stepStage(step: 1 | -1): void {
    if (hasPage(step)) stage.setBoardPage({ notebookId, pageIndex: pageIndex + step });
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
        canStep={(step) => hasPage(step) || stage.position !== null}
        onStep={stepStage}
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
  pageNumber: { minWidth: 64 },
  empty: { flexGrow: 1 },
});
