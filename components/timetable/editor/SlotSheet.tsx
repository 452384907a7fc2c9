import { zodResolver } from '@hookform/resolvers/zod';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormRoomField, FormTimeRangeFields } from '@/components/calendar/formFields';
import { Button, FormTextField, RecordSheet, SelectField } from '@/components/ui';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { formatWeekday } from '@/domains/planner/agenda';
import { formatSlotTitle, slotSchema, type SlotDraft } from '@/domains/planner/timetable';

import { WEEKDAYS } from './SlotGrid';
import { getSlotTypeId, type SlotType } from './slotTypes';

interface SlotSheetProps {
  slot: SlotDraft;
  types: SlotType[];
  onSave: (slot: SlotDraft) => void;
  /** Absent while the slot is new. */
  onRemove?: () => void;
  onClose: () => void;
}

export function SlotSheet({
  slot,
  types,
  onSave,
  onRemove,
  onClose,
}: SlotSheetProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const form = useForm({
    resolver: zodResolver(slotSchema),
    defaultValues: slot,
  });
  const { control, setValue } = form;
  const [kind, groupId] = useWatch({ control, name: ['kind', 'groupId'] });

  function selectType(typeId: string): void {
    const type = types.find(({ id }) => id === typeId);
    if (!type) return;
    setValue('kind', type.kind, { shouldDirty: true });
    setValue('groupId', type.groupId, { shouldDirty: true });
    if (type.groupId) setValue('title', '');
  }

  return (
    <RecordSheet
      title={t(onRemove ? 'editor.editSlot' : 'editor.newSlot')}
      submitLabel={t('common:action.done')}
      form={form}
      onSave={onSave}
      onClose={onClose}
    >
      <SelectField
        label={t('editor.slotType')}
        options={types.map(({ id, fullLabel }) => ({ value: id, label: fullLabel }))}
        value={getSlotTypeId({ kind, groupId })}
        onChange={selectType}
      />
      {kind !== 'class' && (
        <FormTextField
          control={control}
          name="title"
          label={t('field.title')}
          placeholder={formatSlotTitle({ kind, title: '' })}
          maxLength={MAX_TITLE_LENGTH}
        />
      )}
      <Controller
        control={control}
        name="weekday"
        render={({ field }) => (
          <SelectField
            label={t('field.weekday')}
            options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'weekday') }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTimeRangeFields control={control} />
      <FormRoomField control={control} name="room" />
      {onRemove && (
        <Button
          variant="secondary"
          icon={IconTrash}
          label={t('editor.removeSlot')}
          onPress={onRemove}
        />
      )}
    </RecordSheet>
  );
}
