import { zodResolver } from '@hookform/resolvers/zod';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CheckboxRow,
  FormTextField,
  ListCard,
  RecordSheet,
  runAction,
  SegmentedControl,
  showToast,
} from '@/components/ui';
import { toCalendarDate, type CalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import type { DateRange } from '@/domains/planner/dateRanges';
import {
  deleteEvent,
  eventSchema,
  listDisplacedClasses,
  saveEvent,
} from '@/domains/planner/events';
import { eventKinds, type CalendarEvent } from '@/domains/planner/schema';

import { DatePair, FormDateField, FormRoomField, FormTimeRangeFields } from './formFields';
import { showShiftToast } from './shiftFeedback';

const DEFAULT_MEETING_TIMES = { startTime: '16:00', endTime: '17:00' };

interface MovePlansOptionProps {
  range: DateRange;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function MovePlansOption({ range, ...checkbox }: MovePlansOptionProps): ReactElement | null {
  const { t } = useTranslation('planner');
  const count = useLiveQuery(listDisplacedClasses, range).length;
  if (count === 0) return null;
  return (
    <ListCard>
      <CheckboxRow
        label={t('shift.action')}
        description={t('event.displaced', { count })}
        {...checkbox}
      />
    </ListCard>
  );
}

interface EventSheetProps {
  /** The event to edit. Without it the sheet creates one of `initialKind` on `initialDate`. */
  event?: CalendarEvent;
  initialKind?: CalendarEvent['kind'];
  initialDate?: CalendarDate;
  onClose: () => void;
}

/** Creates or edits a meeting, a key date or a range of days off. */
export function EventSheet({
  event,
  initialKind = 'meeting',
  initialDate,
  onClose,
}: EventSheetProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { database, clock } = useServices();
  const defaultDate = initialDate ?? toCalendarDate(clock.now());
  const form = useForm({
    resolver: zodResolver(eventSchema),
    defaultValues: {
      kind: event?.kind ?? initialKind,
      title: event?.title ?? '',
      startDate: event?.startDate ?? defaultDate,
      endDate: event?.endDate ?? defaultDate,
      startTime: event?.startTime ?? DEFAULT_MEETING_TIMES.startTime,
      endTime: event?.endTime ?? DEFAULT_MEETING_TIMES.endTime,
      location: event?.location ?? '',
      shouldMovePlans: true,
    },
  });
  const { control, setValue } = form;
  const [kind, startDate, endDate] = useWatch({ control, name: ['kind', 'startDate', 'endDate'] });
  const isHoliday = kind === 'holiday';

  function removeEvent(eventId: string): void {
    const { undo } = deleteEvent(database, eventId);
    onClose();
    showToast({ message: t('event.deleted'), onUndo: undo });
  }

  function followStartDate(date: CalendarDate, previousDate: CalendarDate): void {
    if (endDate < date || endDate === previousDate) setValue('endDate', date);
  }

  const startDateField = (
    <FormDateField
      control={control}
      name="startDate"
      label={t(isHoliday ? 'event.firstDay' : 'field.date')}
      onChanged={followStartDate}
    />
  );
  return (
    <RecordSheet
      title={t(event ? `event.kind.${kind}` : `event.add.${kind}`)}
      form={form}
      onSave={(values) => showShiftToast(saveEvent(database, values, event?.id), t('event.saved'))}
      onClose={onClose}
    >
      {!event && (
        <SegmentedControl
          label={t('event.kindLabel')}
          options={eventKinds.map((value) => ({ value, label: t(`event.kind.${value}`) }))}
          value={kind}
          onChange={(value) => setValue('kind', value)}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('field.title')}
        placeholder={t(`event.placeholder.${kind}`)}
        autoFocus={!event}
      />
      {isHoliday ? (
        <DatePair
          start={startDateField}
          end={<FormDateField control={control} name="endDate" label={t('event.lastDay')} />}
        />
      ) : (
        startDateField
      )}
      {kind === 'meeting' && (
        <>
          <FormTimeRangeFields control={control} />
          <FormRoomField control={control} name="location" label={t('event.location')} />
        </>
      )}
      {isHoliday && (
        <Controller
          control={control}
          name="shouldMovePlans"
          render={({ field }) => (
            <MovePlansOption
              range={{ startDate, endDate }}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {event && (
        <Button
          variant="secondary"
          icon={IconTrash}
          label={t('common:action.delete')}
          onPress={() => runAction(() => removeEvent(event.id))}
        />
      )}
    </RecordSheet>
  );
}
