import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, runAction, SelectField, Sheet, showToast, Text } from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useServices } from '@/core/services';
import { isTakingPlace, type Occurrence } from '@/domains/planner/occurrences';
import type { Lesson } from '@/domains/planner/schema';
import {
  copyPlan,
  listFreeClasses,
  listOccurrencesFrom,
  schedulePlan,
} from '@/domains/planner/shifting';
import { formatGroupTitle } from '@/domains/school/labels';
import type { GroupDetails } from '@/domains/school/queries';

import { OccurrenceRow } from './OccurrenceRow';

const PAGE_SIZE = 6;

interface ClassListProps {
  occurrences: Occurrence[];
  emptyMessage: string;
  onSelect: (occurrence: Occurrence) => void;
}

function ClassList({ occurrences, emptyMessage, onSelect }: ClassListProps): ReactElement {
  const { t } = useTranslation('planner');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (occurrences.length === 0) return <Text color="textSecondary">{emptyMessage}</Text>;
  return (
    <>
      <ListCard>
        {occurrences.slice(0, visibleCount).map((occurrence) => (
          <OccurrenceRow
            key={occurrence.key}
            occurrence={occurrence}
            onPress={() => runAction(() => onSelect(occurrence))}
          />
        ))}
      </ListCard>
      {visibleCount < occurrences.length && (
        <Button
          variant="text"
          isCompact
          label={t('lesson.laterClasses')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

interface CopyPlanSheetProps {
  lesson: Lesson;
  /** The groups to copy to. The first is selected. */
  groups: GroupDetails[];
  onClose: () => void;
}

export function CopyPlanSheet({ lesson, groups, onClose }: CopyPlanSheetProps): ReactElement {
  const { t } = useTranslation('planner');
  const { database, clock } = useServices();
  const [groupId, setGroupId] = useState(groups[0]?.id ?? '');
  const occurrences = useLiveQuery(
    listOccurrencesFrom,
    groupId,
    toCalendarDate(clock.now()),
  ).filter(isTakingPlace);

  function copyTo(target: Occurrence): void {
    const { undo } = copyPlan(database, lesson, target);
    onClose();
    showToast({ message: t('copy.done', { name: target.group.name }), onUndo: undo });
  }

  return (
    <Sheet title={t('copy.action')} subtitle={t('copy.hint')} onClose={onClose}>
      <SelectField
        label={t('field.group')}
        options={groups.map((group) => ({ value: group.id, label: formatGroupTitle(group) }))}
        value={groupId}
        onChange={setGroupId}
      />
      <ClassList
        key={groupId}
        occurrences={occurrences}
        emptyMessage={t('copy.noClasses')}
        onSelect={copyTo}
      />
    </Sheet>
  );
}

interface SchedulePlanSheetProps {
  lesson: Lesson;
  onScheduled: (key: string) => void;
  onClose: () => void;
}

export function SchedulePlanSheet({
  lesson,
  onScheduled,
  onClose,
}: SchedulePlanSheetProps): ReactElement {
  const { t } = useTranslation('planner');
  const { database, clock } = useServices();
  const occurrences = useLiveQuery(listFreeClasses, lesson.groupId, toCalendarDate(clock.now()));

  function moveTo(target: Occurrence): void {
    const { undo } = schedulePlan(database, lesson, target);
    onClose();
    onScheduled(target.key);
    showToast({
      message: t('unscheduled.scheduled', { date: formatDate(target.date, 'weekdayDayMonth') }),
      onUndo: undo,
    });
  }

  return (
    <Sheet title={t('unscheduled.schedule')} onClose={onClose}>
      <ClassList
        occurrences={occurrences}
        emptyMessage={t('unscheduled.noFreeClass')}
        onSelect={moveTo}
      />
    </Sheet>
  );
}
