import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@/components/gradebook/layout';
import { StudentDataGuard } from '@/components/gradebook/masking/StudentDataGuard';
import {
  Button,
  EmptyState,
  hideToast,
  IconButton,
  MenuButton,
  MissingState,
  navigateBack,
  Row,
  runAction,
  Screen,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { joinDetails } from '@/core/text';
import { getActivity } from '@/domains/gradebook/activities';
import { listActiveStudents } from '@/domains/gradebook/students';
import { getRubric } from '@/domains/rubrics/repository';
import { getGroup } from '@/domains/school/queries';

import { ScoringMenu } from './ScoringMenu';
import { ScoringStudentList } from './ScoringStudentList';
import { StudentScorecard } from './StudentScorecard';

interface ScoringScreenProps {
  activityId: string;
  initialStudentId?: string;
}

function Scoring({ activityId, initialStudentId }: ScoringScreenProps): ReactElement {
  const { t } = useTranslation(['rubrics', 'common']);
  const hasStudentList = useIsWide();
  const activity = useLiveQuery(getActivity, activityId);
  const group = useLiveQuery(getGroup, activity?.groupId ?? '');
  const rubric = useLiveQuery(getRubric, activity?.rubricId ?? '');
  const students = useLiveQuery(listActiveStudents, activity?.groupId ?? '');
  const [studentId, setStudentId] = useState(initialStudentId);
  const [undoSteps, setUndoSteps] = useState<{ studentId: string; undo: () => void }[]>([]);
  if (!activity || !group || !rubric) return <MissingState />;

  const header = {
    title: activity.title,
    context: joinDetails(group.name, rubric.title),
    hasBackButton: true,
  };
  const studentIndex = Math.max(
    0,
    students.findIndex(({ id }) => id === studentId),
  );
  const [previousStudent, student, nextStudent] = [-1, 0, 1].map(
    (offset) => students[studentIndex + offset],
  );
  if (!student) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={IconUsers}
          title={t('scoring.noStudentsTitle')}
          message={t('scoring.noStudentsMessage')}
          action={{
            label: t('scoring.openGradebook'),
            onPress: () => router.dismissTo(`/grades?groupId=${group.id}`),
          }}
        />
      </Screen>
    );
  }

  const runEdit = (edit: () => () => void): void =>
    runAction(() => {
      // A toast's Undo could be taken for this screen's.
      hideToast();
      const undo = edit();
      setUndoSteps((steps) => [...steps, { studentId: student.id, undo }]);
    });

  function undoLastEdit(): void {
    const step = undoSteps.at(-1);
    step?.undo();
    setStudentId(step?.studentId);
    setUndoSteps(undoSteps.slice(0, -1));
  }

  const actions = (
    <>
      <IconButton
        variant="outlined"
        icon={IconArrowBackUp}
        label={t('common:action.undo')}
        disabled={undoSteps.length === 0}
        onPress={() => runAction(undoLastEdit)}
      />
      <ScoringMenu
        rubric={rubric}
        activity={activity}
        students={students}
        currentStudent={student}
      />
    </>
  );
  const footer = (
    <>
      <IconButton
        variant="outlined"
        icon={IconChevronLeft}
        label={t('scoring.previous')}
        disabled={!previousStudent}
        onPress={() => setStudentId(previousStudent?.id)}
      />
      <Button
        fill
        label={t(nextStudent ? 'scoring.next' : 'common:action.done')}
        onPress={nextStudent ? () => setStudentId(nextStudent.id) : navigateBack}
      />
    </>
  );
  const studentMenu = !hasStudentList && (
    <MenuButton
      variant="outlined"
      icon={IconUsers}
      label={t('scoring.student')}
      items={students.map(({ id, displayName }) => ({
        label: displayName,
        isSelected: id === student.id,
        onPress: () => setStudentId(id),
      }))}
    />
  );

  return (
    <Screen {...header} actions={actions} footer={footer} isScrollable={false}>
      <Row fill gap="xl" align="stretch">
        {hasStudentList && (
          <ScoringStudentList
            activityId={activityId}
            students={students}
            currentIndex={studentIndex}
            onSelect={({ id }) => setStudentId(id)}
          />
        )}
        <StudentScorecard
          rubric={rubric}
          address={{ activityId, studentId: student.id }}
          studentName={student.displayName}
          position={t('scoring.position', { number: studentIndex + 1, count: students.length })}
          leading={studentMenu}
          runEdit={group.year.isArchived ? undefined : runEdit}
        />
      </Row>
    </Screen>
  );
}

/** Scores an activity with its rubric, student after student. */
export function ScoringScreen(props: ScoringScreenProps): ReactElement {
  return (
    <StudentDataGuard>
      <Scoring {...props} />
    </StudentDataGuard>
  );
}
