import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { TeacherControls } from '@/components/projection/TeacherControls';
import { useAreControlsHidden } from '@/components/projection/useProjection';
import { QuickTaskInput } from '@/components/tasks/QuickTaskInput';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TimerCard } from '@/components/timer/TimerCard';
import { Column, createThemedStyles, Sheet, Text, useWindowLayout } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { getLastClassNote } from '@/domains/planner/lessons';
import {
  getAdjacentOccurrences,
  getCurrentLesson,
  type Occurrence,
} from '@/domains/planner/occurrences';
import { listLessonTasks } from '@/domains/planner/tasks';
import { spacing } from '@/tokens';

import { ClassClock } from './ClassClock';
import { useRunningClass } from './useRunningClass';

export const LESSON_PANEL_WIDTH = 300;

function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** What the group's previous class left for this one. */
function PreviousClassDetails({ occurrenceKey }: { occurrenceKey: string }): ReactElement {
  const { t } = useTranslation('classMode');
  const homework = useLiveQuery(
    getAdjacentOccurrences,
    occurrenceKey,
  ).previous?.lesson?.homework.trim();
  const note = useLiveQuery(getLastClassNote, occurrenceKey);
  return (
    <>
      {!!homework && (
        <PanelSection title={t('panel.dueHomework')}>
          <Text>{homework}</Text>
        </PanelSection>
      )}
      {!!note && (
        <PanelSection title={t('panel.lastNote')}>
          <Text>{note}</Text>
        </PanelSection>
      )}
    </>
  );
}

function LessonDetails({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation('classMode');
  const { lesson, key } = occurrence;
  const tasks = useLiveQuery(listLessonTasks, lesson?.id ?? key);
  return (
    <>
      <PreviousClassDetails occurrenceKey={key} />
      {(['plan', 'homework'] as const).map((field) => {
        const text = lesson?.[field].trim();
        return (
          <PanelSection key={field} title={t(`panel.${field}`)}>
            <Text color={text ? 'textPrimary' : 'textSecondary'}>
              {text || t(`panel.${field}Empty`)}
            </Text>
          </PanelSection>
        );
      })}
      <PanelSection title={t('panel.tasks')}>
        <Column style={{ marginHorizontal: -spacing.lg }}>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} isInLesson />
          ))}
          <QuickTaskInput lessonKey={key} />
        </Column>
      </PanelSection>
    </>
  );
}

interface LessonPanelProps {
  /** The lesson being taught. Without it: the running class, else the current or next one today. */
  occurrence?: Occurrence;
  /** Closes the sheet that the panel becomes on phones. */
  onClose: () => void;
}

/** Clock, timer, plan, homework and tasks: a side column on tablets and a sheet on phones. */
export function LessonPanel({
  occurrence: taughtOccurrence,
  onClose,
}: LessonPanelProps): ReactNode {
  const { t } = useTranslation('classMode');
  const styles = useStyles();
  const runningClass = useRunningClass();
  const currentLesson = useLiveQuery(getCurrentLesson, useCurrentMinute());
  const occurrence = taughtOccurrence ?? runningClass ?? currentLesson?.occurrence ?? null;
  const { isTablet } = useWindowLayout();
  const areControlsHidden = useAreControlsHidden();
  const content = (
    <>
      <ClassClock occurrence={occurrence} />
      <TimerCard />
      {occurrence ? (
        <LessonDetails occurrence={occurrence} />
      ) : (
        <Text color="textSecondary">{t('panel.noLesson')}</Text>
      )}
    </>
  );

  if (!isTablet)
    return (
      !areControlsHidden && (
        <Sheet title={t('panel.title')} onClose={onClose}>
          {content}
        </Sheet>
      )
    );
  return (
    <TeacherControls style={styles.panel}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {content}
        </ScrollView>
      </KeyboardAvoidingView>
    </TeacherControls>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: LESSON_PANEL_WIDTH,
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  fill: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
