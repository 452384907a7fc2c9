import IconCalendarRepeat from '@tabler/icons-react-native/IconCalendarRepeat';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  IconButton,
  MissingState,
  runAction,
  Screen,
  useWindowLayout,
} from '@/components/ui';
import { Columns } from '@/components/ui/Columns';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { getUnscheduledLesson } from '@/domains/planner/lessons';
import { getGroup } from '@/domains/school/queries';

import { SchedulePlanSheet } from './ClassPickerSheets';
import { deleteLessonWithUndo } from './deleteLessonWithUndo';
import { MaterialsSection, TasksSection } from './LessonResources';
import { PlanFields } from './PlanFields';

export interface LessonScreenProps {
  /** An occurrence key or a lesson id. */
  lessonKey: string;
  /** Shows another lesson in the same screen. */
  onKeyChange: (key: string) => void;
}

/** A plan for which the year has no class left. */
export function UnscheduledPlanScreen({ lessonKey, onKeyChange }: LessonScreenProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const database = useDatabase();
  const { isTablet } = useWindowLayout();
  const lesson = useLiveQuery(getUnscheduledLesson, lessonKey);
  const group = useLiveQuery(getGroup, lesson?.groupId ?? '');
  const [isScheduling, setIsScheduling] = useState(false);
  if (!lesson || !group) return <MissingState />;

  const isReadOnly = group.year.isArchived;
  const contentProps = { lessonKey, content: lesson, isReadOnly };
  const scheduleButton = (
    <Button
      fill={!isTablet}
      icon={IconCalendarRepeat}
      label={t('unscheduled.schedule')}
      onPress={() => setIsScheduling(true)}
    />
  );
  return (
    <Screen
      hasBackButton
      title={group.name}
      context={group.subject.name}
      actions={
        !isReadOnly && (
          <>
            {isTablet && scheduleButton}
            <IconButton
              variant="outlined"
              icon={IconTrash}
              label={t('common:action.delete')}
              onPress={() =>
                runAction(() => deleteLessonWithUndo(database, lesson.id, t('unscheduled.deleted')))
              }
            />
          </>
        )
      }
      footer={!isReadOnly && !isTablet && scheduleButton}
    >
      <Banner message={t('unscheduled.overflowNotice')} />
      <Columns
        start={<PlanFields {...contentProps} />}
        end={
          <>
            <MaterialsSection {...contentProps} groupId={group.id} />
            <TasksSection {...contentProps} lessonId={lesson.id} />
          </>
        }
      />
      {isScheduling && (
        <SchedulePlanSheet
          lesson={lesson}
          onScheduled={onKeyChange}
          onClose={() => setIsScheduling(false)}
        />
      )}
    </Screen>
  );
}
