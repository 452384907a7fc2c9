import IconClock from '@tabler/icons-react-native/IconClock';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showShiftToast } from '@/components/calendar/shiftFeedback';
import { openArea } from '@/components/shell/areas';
import {
  Banner,
  Button,
  MissingState,
  Row,
  runAction,
  Screen,
  Text,
  TextField,
  useWindowLayout,
} from '@/components/ui';
import { addCalendarDays, toCalendarDate, type CalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { formatWeekdayInSentence } from '@/domains/planner/agenda';
import type { TimeRange, Validity } from '@/domains/planner/dateRanges';
import {
  calculatePeriodTimes,
  retimeSlot,
  toSchoolDay,
  type PeriodTimes,
} from '@/domains/planner/periods';
import {
  findOverlappingSlots,
  getTimetable,
  saveTimetable,
  type SlotDraft,
  type TimetableVersion,
} from '@/domains/planner/timetable';
import { mergeTimetables } from '@/domains/planner/timetableMerge';
import { listGroups } from '@/domains/school/queries';
import { getYear } from '@/domains/school/repository';
import type { SchoolYear } from '@/domains/school/schema';

import { ChangeDateSheet } from './ChangeDateSheet';
import { PeriodsSheet } from './PeriodsSheet';
import { SlotGrid, WEEKDAYS } from './SlotGrid';
import { SlotSheet } from './SlotSheet';
import { SlotTypePicker } from './SlotTypePicker';
import { getSlotTypeId, listSlotTypes } from './slotTypes';
import { useDiscardGuard } from './useDiscardGuard';
import { VersionPicker } from './VersionPicker';

const DEFAULT_FREE_TIMES: TimeRange = { startTime: '16:00', endTime: '17:00' };

function hasEnded({ validUntil }: TimetableVersion, date: CalendarDate): boolean {
  return validUntil !== null && validUntil < date;
}

interface VersionEditorProps {
  year: SchoolYear;
  versions: TimetableVersion[];
  /** The one of `versions` to edit. Sync can change it during the edit. */
  version: TimetableVersion;
  onVersionChange: (version: TimetableVersion) => void;
}

function VersionEditor({
  year,
  versions,
  version,
  onVersionChange,
}: VersionEditorProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { database, clock, haptics } = useServices();
  const { isTablet } = useWindowLayout();
  const groups = useLiveQuery(listGroups, year.id);
  const [baseVersion] = useState(version);
  const [initialPeriods] = useState(() => calculatePeriodTimes(toSchoolDay(version.periods)));
  const [periods, setPeriods] = useState(initialPeriods);
  const [slots, setSlots] = useState(version.slots);
  const [chosenTypeId, setChosenTypeId] = useState<string>();
  const [roomsByTypeId, setRoomsByTypeId] = useState<Record<string, string>>({});
  const [editedSlot, setEditedSlot] = useState<SlotDraft | null>(null);
  const [openSheet, setOpenSheet] = useState<'periods' | 'changeDate' | null>(
    version.periods.length === 0 && groups.length > 0 ? 'periods' : null,
  );
  const isDirty = slots !== baseVersion.slots || periods !== initialPeriods;
  const { leaveScreen, discardSheet } = useDiscardGuard(isDirty);

  const types = listSlotTypes(groups);
  const type = types.find(({ id }) => id === chosenTypeId) ?? types[0];
  const room =
    roomsByTypeId[type?.id ?? ''] ??
    slots.find((slot) => getSlotTypeId(slot) === type?.id)?.room ??
    '';
  const overlappingSlots = findOverlappingSlots(slots);
  const overlapWeekdays = WEEKDAYS.filter((weekday) =>
    overlappingSlots.some((slot) => slot.weekday === weekday),
  );
  const tomorrow = addCalendarDays(toCalendarDate(clock.now()), 1);

  function createDraft(weekday: number, { startTime, endTime }: TimeRange): SlotDraft {
    return {
      kind: type?.kind ?? 'other',
      groupId: type?.groupId ?? null,
      title: '',
      weekday,
      startTime,
      endTime,
      room: room.trim(),
    };
  }

  function addSlot(weekday: number, times: TimeRange): void {
    haptics.play('selection');
    setSlots([...slots, createDraft(weekday, times)]);
  }

  /** Also renames the room in the slots of the selected type that had the previous one. */
  function changeRoom(newRoom: string): void {
    if (!type) return;
    setRoomsByTypeId({ ...roomsByTypeId, [type.id]: newRoom });
    setSlots(
      slots.map((slot) =>
        getSlotTypeId(slot) === type.id && slot.room === room.trim()
          ? { ...slot, room: newRoom.trim() }
          : slot,
      ),
    );
  }

  function replaceEditedSlot(...replacements: SlotDraft[]): void {
    setSlots([...slots.filter((slot) => slot !== editedSlot), ...replacements]);
    setEditedSlot(null);
  }

  /** Selects the slot's type, so that the next tap on a cell moves the slot there. */
  function removeSlot(slot: SlotDraft): void {
    setChosenTypeId(getSlotTypeId(slot));
    replaceEditedSlot();
  }

  function changePeriods(newPeriods: PeriodTimes[]): void {
    setSlots(slots.map((slot) => retimeSlot(slot, periods, newPeriods)));
    setPeriods(newPeriods);
  }

  function saveChanges({ validFrom, validUntil }: Validity): void {
    const draft = mergeTimetables(baseVersion, { slots, periods }, version);
    const change = saveTimetable(database, year.id, draft, validFrom, validUntil);
    setOpenSheet(null);
    leaveScreen();
    showShiftToast(change, t('editor.saved'));
  }

  function requestSave(): void {
    const hasHistory =
      versions.length > 1 || (version.slots.length > 0 && year.startDate < tomorrow);
    if (!isDirty) leaveScreen();
    else if (hasHistory) setOpenSheet('changeDate');
    else runAction(() => saveChanges(version));
  }

  return (
    <Screen
      hasBackButton
      title={t('editor.title')}
      context={year.name}
      actions={
        <Button label={t('common:action.save')} isCompact={!isTablet} onPress={requestSave} />
      }
    >
      {groups.length === 0 && (
        <Banner
          message={t('editor.noGroups')}
          action={{ label: t('common:navigation.subjects'), onPress: () => openArea('subjects') }}
        />
      )}
      <VersionPicker
        versions={versions.filter((candidate) => !hasEnded(candidate, tomorrow))}
        selectedVersion={version}
        isLocked={isDirty}
        onSelect={onVersionChange}
      />
      <Text variant="secondary" color="textSecondary">
        {t('editor.hint')}
      </Text>
      <SlotTypePicker types={types} selectedId={type?.id} onSelect={setChosenTypeId} />
      <SlotGrid
        periods={periods}
        slots={slots}
        overlappingSlots={overlappingSlots}
        types={types}
        onAdd={addSlot}
        onEdit={setEditedSlot}
      />
      {overlapWeekdays.length > 0 && (
        <Banner
          tone="warning"
          message={t('editor.overlaps', {
            weekdays: overlapWeekdays.map(formatWeekdayInSentence).join(', '),
          })}
        />
      )}
      <Row gap="sm" align="flex-end" wrap>
        <Row fill style={styles.room}>
          <TextField
            fill
            label={t('editor.roomFor', { name: type?.label })}
            placeholder={t('field.roomPlaceholder')}
            maxLength={MAX_TITLE_LENGTH}
            value={room}
            onChangeText={changeRoom}
          />
        </Row>
        <Button
          variant="secondary"
          icon={IconClock}
          label={t('periods.title')}
          style={!isTablet && styles.growing}
          onPress={() => setOpenSheet('periods')}
        />
        <Button
          variant="secondary"
          icon={IconPlus}
          label={t('editor.otherTime')}
          style={!isTablet && styles.growing}
          onPress={() => setEditedSlot(createDraft(1, DEFAULT_FREE_TIMES))}
        />
      </Row>
      {editedSlot && (
        <SlotSheet
          slot={editedSlot}
          types={types}
          onSave={(slot) => replaceEditedSlot(slot)}
          onRemove={slots.includes(editedSlot) ? () => removeSlot(editedSlot) : undefined}
          onClose={() => setEditedSlot(null)}
        />
      )}
      {openSheet === 'periods' && (
        <PeriodsSheet periods={periods} onSave={changePeriods} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'changeDate' && (
        <ChangeDateSheet
          year={year}
          versions={versions}
          version={version}
          tomorrow={tomorrow}
          onSubmit={saveChanges}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

/** Starts with the version that is in force tomorrow. */
function TimetableEditor({ year }: { year: SchoolYear }): ReactElement | undefined {
  const { clock } = useServices();
  const { versions } = useLiveQuery(getTimetable, year.id);
  const [tomorrow] = useState(() => addCalendarDays(toCalendarDate(clock.now()), 1));
  const [editedDate, setEditedDate] = useState(tomorrow);
  const version = versions.find((candidate) => !hasEnded(candidate, editedDate));
  return (
    version && (
      <VersionEditor
        key={editedDate}
        year={year}
        versions={versions}
        version={version}
        onVersionChange={({ validFrom }) =>
          setEditedDate(validFrom && validFrom > tomorrow ? validFrom : tomorrow)
        }
      />
    )
  );
}

export function TimetableEditorScreen({ yearId }: { yearId: string }): ReactElement {
  const year = useLiveQuery(getYear, yearId);
  return year && !year.isArchived ? (
    <TimetableEditor key={year.id} year={year} />
  ) : (
    <MissingState />
  );
}

const styles = StyleSheet.create({ room: { minWidth: 280 }, growing: { flexGrow: 1 } });
