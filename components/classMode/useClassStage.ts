import { useState } from 'react';

import { runAction } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { openBlankPage, type BoardPage } from '@/domains/classMode/board';
import { saveClassPosition } from '@/domains/classMode/classSession';
import {
  getClassContent,
  type ClassContent,
  type ClassPosition,
} from '@/domains/classMode/position';
import type { GroupDetails } from '@/domains/school/queries';
import type { Material } from '@/domains/units/schema';

export interface ClassStage extends ClassContent {
  /** While set, the board is shown instead of the material at `position`. */
  boardPage: BoardPage | null;
  setBoardPage(boardPage: BoardPage): void;
  showBlankPage(): void;
  showPosition(position: ClassPosition): void;
  /** Returns to the page at which the material was left during this class. */
  showMaterial(material: Material): void;
}

/** What the class is looking at. Every page change is saved; a failed save still turns the page. */
export function useClassStage(lessonId: string, group: GroupDetails): ClassStage {
  const database = useDatabase();
  const content = useLiveQuery(getClassContent, lessonId);
  const [visitedPosition, setVisitedPosition] = useState<ClassPosition | null>(null);
  const [pageIndexByMaterialId, setPageIndexByMaterialId] = useState<Record<string, number>>({});
  const [boardPage, setBoardPage] = useState<BoardPage | null>(null);

  const material = content.materials.find(({ id }) => id === visitedPosition?.material.id);
  const position =
    material && visitedPosition ? { ...visitedPosition, material } : content.position;

  function showPosition(nextPosition: ClassPosition): void {
    if (position)
      setPageIndexByMaterialId({
        ...pageIndexByMaterialId,
        [position.material.id]: position.pageIndex,
      });
    setVisitedPosition(nextPosition);
    setBoardPage(null);
    runAction(() => saveClassPosition(database, lessonId, nextPosition));
  }

  function showMaterial(nextMaterial: Material): void {
    const isCurrent = nextMaterial.id === position?.material.id;
    showPosition(
      isCurrent
        ? position
        : { material: nextMaterial, pageIndex: pageIndexByMaterialId[nextMaterial.id] ?? 0 },
    );
  }

  return {
    ...content,
    position,
    boardPage,
    setBoardPage,
    showPosition,
    showMaterial,
    showBlankPage: () => runAction(() => setBoardPage(openBlankPage(database, group))),
  };
}
