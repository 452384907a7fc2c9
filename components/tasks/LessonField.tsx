import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { getPlanSummary, getUnscheduledLesson } from '@/domains/planner/lessons';
import { getOccurrence, type Occurrence } from '@/domains/planner/occurrences';
import { listUpcomingClasses } from '@/domains/planner/overview';
import { formatGroupTitle } from '@/domains/school/labels';
import { getGroup, listCurrentGroups } from '@/domains/school/queries';

const NO_GROUP = '';

export interface TaskFieldProps {
  today: CalendarDate;
  value: string | null;
  onChange: (value: string | null) => void;
}

function formatOccurrence({ date, startTime, lesson }: Occurrence): string {
  return joinDetails(formatDate(date, 'weekdayDayMonth'), startTime, getPlanSummary(lesson));
}

/** Picks a group, which selects its next class, and then any later class of the year. */
export function LessonField({ today, value, onChange }: TaskFieldProps): ReactElement | null {
  const { t } = useTranslation(['tasks', 'planner', 'school']);
  const { database, clock } = useServices();
  const selected = useLiveQuery(getOccurrence, value ?? '');
  const unscheduled = useLiveQuery(getUnscheduledLesson, value ?? '');
  const [chosenGroupId, setChosenGroupId] = useState(NO_GROUP);
  const group = useLiveQuery(getGroup, selected?.group.id ?? unscheduled?.groupId ?? chosenGroupId);
  const currentGroups = useLiveQuery(listCurrentGroups, today);
  const [nowMs] = useState(() => clock.now());
  const upcoming = useLiveQuery(listUpcomingClasses, group?.id ?? NO_GROUP, nowMs);

  const groups =
    !group || currentGroups.some(({ id }) => id === group.id)
      ? currentGroups
      : [group, ...currentGroups];
  const occurrences =
    !selected || upcoming.some(({ key }) => key === selected.key)
      ? upcoming
      : [selected, ...upcoming];
  if (groups.length === 0) return null;

  function selectGroup(groupId: string): void {
    if (groupId === group?.id) return;
    setChosenGroupId(groupId);
    onChange(listUpcomingClasses(database, groupId, nowMs)[0]?.key ?? null);
  }

  return (
    <>
      <SelectField
        label={t('form.group')}
        options={[
          { value: NO_GROUP, label: t('form.noGroup') },
          ...groups.map((candidate) => ({
            value: candidate.id,
            label: formatGroupTitle(candidate),
          })),
        ]}
        value={group?.id ?? NO_GROUP}
        onChange={selectGroup}
      />
      {group && (
        <SelectField
          label={t('form.lesson')}
          placeholder={t(unscheduled ? 'planner:unscheduled.overflow' : 'school:group.noClasses')}
          disabled={occurrences.length === 0}
          options={occurrences.map((occurrence) => ({
            value: occurrence.key,
            label: formatOccurrence(occurrence),
          }))}
          value={selected?.key ?? null}
          onChange={onChange}
        />
      )}
    </>
  );
}
