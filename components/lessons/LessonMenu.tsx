import IconArrowForwardUp from '@tabler/icons-react-native/IconArrowForwardUp';
import IconCalendarOff from '@tabler/icons-react-native/IconCalendarOff';
import IconCalendarRepeat from '@tabler/icons-react-native/IconCalendarRepeat';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconDoor from '@tabler/icons-react-native/IconDoor';
import IconPin from '@tabler/icons-react-native/IconPin';
import IconPinnedOff from '@tabler/icons-react-native/IconPinnedOff';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showShiftToast } from '@/components/calendar/shiftFeedback';
import {
  Button,
  Column,
  MenuButton,
  PromptSheet,
  runAction,
  Sheet,
  Text,
  type MenuItems,
} from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { hasPlanContent, setLessonStatus, updateLesson } from '@/domains/planner/lessons';
import { isTakingPlace, type Occurrence } from '@/domains/planner/occurrences';
import { cancelClass, isMovable, movePlansForward } from '@/domains/planner/shifting';
import { listCurrentGroups } from '@/domains/school/queries';

import { CopyPlanSheet, SchedulePlanSheet } from './ClassPickerSheets';
import { deleteLessonWithUndo } from './deleteLessonWithUndo';

export function LessonMenu({
  occurrence,
  onKeyChange,
}: {
  occurrence: Occurrence;
  onKeyChange: (key: string) => void;
}): ReactElement {
  const { t } = useTranslation(['planner', 'school']);
  const { database, clock } = useServices();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'copy' | 'room' | 'schedule' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { key, group, lesson, status, isCancelled, slotId } = occurrence;
  const hasPlan = hasPlanContent(lesson);
  const otherGroups = useLiveQuery(listCurrentGroups, toCalendarDate(clock.now())).filter(
    ({ id }) => id !== group.id,
  );
  const countMatches = (other: typeof group): number =>
    Number(other.subjectId === group.subjectId) +
    Number(other.curriculumLevel === group.curriculumLevel);

  function cancelOccurrence(shouldMovePlans: boolean): void {
    const change = cancelClass(database, key, shouldMovePlans);
    closeSheet();
    showShiftToast(change, t('lesson.cancelled'));
  }

  const editItems: MenuItems = [
    isMovable(occurrence) && {
      label: t('shift.action'),
      description: t('shift.hint'),
      icon: IconArrowForwardUp,
      onPress: () => showShiftToast(movePlansForward(database, key)),
    },
    hasPlan &&
      status === 'planned' && {
        label: t('unscheduled.schedule'),
        icon: IconCalendarRepeat,
        onPress: () => setOpenSheet('schedule'),
      },
    lesson?.isPinned
      ? {
          label: t('lesson.unpin'),
          icon: IconPinnedOff,
          onPress: () => updateLesson(database, key, { isPinned: false }),
        }
      : status === 'planned' && {
          label: t('lesson.pin'),
          description: t('lesson.pinHint'),
          icon: IconPin,
          onPress: () => updateLesson(database, key, { isPinned: true }),
        },
    isTakingPlace(occurrence) && {
      label: t(status === 'planned' ? 'lesson.markTaught' : 'lesson.markNotTaught'),
      icon: IconCircleCheck,
      onPress: () => setLessonStatus(database, key, status === 'planned' ? 'done' : 'planned'),
    },
    { label: t('lesson.changeRoom'), icon: IconDoor, onPress: () => setOpenSheet('room') },
    !isCancelled &&
      status === 'planned' && {
        label: t('lesson.cancel'),
        icon: IconCalendarOff,
        isDestructive: true,
        onPress: () => (hasPlan ? setOpenSheet('cancel') : cancelOccurrence(false)),
      },
    !slotId && {
      label: t('extra.delete'),
      icon: IconTrash,
      isDestructive: true,
      onPress: () => deleteLessonWithUndo(database, key, t('extra.deleted')),
    },
  ];

  return (
    <>
      <MenuButton
        variant="outlined"
        label={t('lesson.options')}
        items={[
          {
            label: t('school:group.open'),
            icon: IconUsers,
            onPress: () => router.navigate(`/group/${group.id}`),
          },
          otherGroups.length > 0 && {
            label: t('copy.action'),
            icon: IconCopy,
            disabled: !lesson?.plan && !lesson?.homework,
            onPress: () => setOpenSheet('copy'),
          },
          ...(group.year.isArchived ? [] : editItems),
        ]}
      />
      {openSheet === 'copy' && lesson && (
        <CopyPlanSheet
          lesson={lesson}
          groups={[...otherGroups].sort(
            (first, second) => countMatches(second) - countMatches(first),
          )}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'schedule' && lesson && (
        <SchedulePlanSheet lesson={lesson} onScheduled={onKeyChange} onClose={closeSheet} />
      )}
      {openSheet === 'room' && (
        <PromptSheet
          title={t('lesson.changeRoom')}
          label={t('field.room')}
          initialValue={occurrence.room}
          onSubmit={(room) => updateLesson(database, key, { room })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancel' && (
        <Sheet title={t('lesson.cancelTitle')} width={440} onClose={closeSheet}>
          <Text color="textSecondary">{t('lesson.cancelMessage')}</Text>
          <Column gap="sm">
            <Button
              label={t('lesson.cancelAndMove')}
              onPress={() => runAction(() => cancelOccurrence(true))}
            />
            <Button
              variant="secondary"
              label={t('lesson.cancelOnly')}
              onPress={() => runAction(() => cancelOccurrence(false))}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
