import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { formatStopPosition } from '@/components/lessons/resumeText';
import { TeacherControls } from '@/components/projection/TeacherControls';
import {
  useAreControlsHidden,
  useAutomaticProjection,
  useOfferedContent,
} from '@/components/projection/useProjection';
import {
  Banner,
  ColorSchemeContext,
  Column,
  MissingState,
  runAction,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useProjectionMode } from '@/core/projectionMode';
import { useDatabase } from '@/core/services';
import { useKeepAwake } from '@/core/useKeepAwake';
import { startClass } from '@/domains/classMode/classSession';
import { getOccurrence, type Occurrence } from '@/domains/planner/occurrences';
import type { AudienceContent } from '@/domains/projection/audienceStore';
import { getUnit } from '@/domains/units/queries';
import { palettes, spacing, TABLET_MIN_WIDTH } from '@/tokens';

import { ClassHeader } from './ClassHeader';
import { ClassStageView } from './ClassStageView';
import { EndClassSheet } from './EndClassSheet';
import { LESSON_PANEL_WIDTH, LessonPanel } from './LessonPanel';
import { useClassStage, type ClassStage } from './useClassStage';

/** From this window width the panel leaves the material enough room to start open. */
const OPEN_PANEL_MIN_WIDTH = 1000;

function getAudienceContent({ boardPage, position }: ClassStage): AudienceContent | null {
  if (boardPage) return { kind: 'notebook', ...boardPage };
  return (
    position && {
      kind: 'material',
      materialId: position.material.id,
      pageIndex: position.pageIndex,
    }
  );
}

function RunningClass({
  lessonId,
  occurrence,
}: {
  lessonId: string;
  occurrence: Occurrence;
}): ReactElement {
  const { t } = useTranslation('classMode');
  const database = useDatabase();
  const { isTablet, width, height } = useWindowLayout();
  const isFocused = useIsFocused();
  const areControlsHidden = useAreControlsHidden();
  const stage = useClassStage(lessonId, occurrence.group);
  const unit = useLiveQuery(getUnit, occurrence.lesson?.unitId ?? '');
  const isMirrored = useProjectionMode() === 'mirrored';
  const [panelChoice, setPanelChoice] = useState<boolean>();
  // On a mirrored screen the class would read the plan and the tasks.
  const isPanelOpen = panelChoice ?? (width >= OPEN_PANEL_MIN_WIDTH && !isMirrored);
  const [isEnding, setIsEnding] = useState(false);
  const { previousPosition } = stage;

  useEffect(() => runAction(() => startClass(database, lessonId)), [database, lessonId]);
  useAutomaticProjection();
  useOfferedContent(getAudienceContent(stage));
  useKeepAwake(true);

  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Column
        fill
        gap="sm"
        style={
          !areControlsHidden && {
            padding: Math.min(width, height) >= TABLET_MIN_WIDTH ? spacing.xl : spacing.md,
          }
        }
      >
        <TeacherControls gap="sm">
          <ClassHeader
            occurrence={occurrence}
            title={unit?.title ?? t('untitled')}
            availableWidth={width - (isTablet && isPanelOpen ? LESSON_PANEL_WIDTH : 0)}
            isPanelOpen={isPanelOpen}
            onTogglePanel={() => setPanelChoice(!isPanelOpen)}
            onBlankPage={stage.showBlankPage}
            onEnd={() => setIsEnding(true)}
          />
          {previousPosition && stage.position && !stage.boardPage && (
            <Banner
              message={formatStopPosition(
                previousPosition.material.title,
                previousPosition.pageIndex + 1,
              )}
              action={{ label: t('continue'), onPress: () => stage.showPosition(previousPosition) }}
            />
          )}
        </TeacherControls>
        <ClassStageView stage={stage} lessonId={lessonId} />
      </Column>
      {isPanelOpen && <LessonPanel occurrence={occurrence} onClose={() => setPanelChoice(false)} />}
      {isEnding && (
        <EndClassSheet
          lessonId={lessonId}
          position={stage.position}
          initialNote={occurrence.progress?.note ?? ''}
          onClose={() => setIsEnding(false)}
        />
      )}
    </SafeAreaView>
  );
}

/** Class mode. Opening it starts the class, and leaving it keeps the class running. */
export function ClassScreen({ lessonId }: { lessonId: string }): ReactElement {
  const occurrence = useLiveQuery(getOccurrence, lessonId);
  if (!occurrence?.lesson) return <MissingState />;
  return (
    <ColorSchemeContext value="dark">
      <RunningClass
        key={occurrence.lesson.id}
        lessonId={occurrence.lesson.id}
        occurrence={occurrence}
      />
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: palettes.dark.background },
});
