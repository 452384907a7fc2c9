import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CriteriaField } from '@/components/curriculum/CriteriaField';
import { RubricField } from '@/components/rubrics/RubricField';
import {
  Banner,
  ChipGroup,
  DateField,
  Field,
  FormTextField,
  ListCard,
  RecordSheet,
  Row,
  SelectField,
  Sheet,
  showToast,
  SwitchRow,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import {
  activityFormSchema,
  createActivity,
  deleteActivity,
  listActivities,
  proposeSchedule,
  updateActivity,
  type ActivityValues,
} from '@/domains/gradebook/activities';
import { formatWeight, getGradingPeriod } from '@/domains/gradebook/labels';
import { activityTypes, type Activity } from '@/domains/gradebook/schema';
import { getWeights } from '@/domains/gradebook/weights';
import { formatGroupTitle } from '@/domains/school/labels';
import {
  findTermForDate,
  getGroup,
  listCurrentGroups,
  listTerms,
  type GroupDetails,
} from '@/domains/school/queries';

import { useToday } from '../GradebookProvider';
import { useSizeScale } from '../layout';
import { NoGroupsState } from '../NoGroupsState';
import { useDefaultGroup } from '../useDefaultGroup';
import { WeightsSheet } from './WeightsSheet';

const MIN_SCHEDULE_FIELD_WIDTH = 160;

interface ActivitySheetProps {
  /** The activity to edit. Without it the sheet creates one. */
  activity?: Activity;
  /** Without it, or `activity`, the sheet asks for a group of the current year. */
  groupId?: string;
  initialValues?: Partial<ActivityValues>;
  /** By default, the new activity's term opens in the gradebook. */
  onCreated?: (activityId: string, values: ActivityValues) => void;
  onClose: () => void;
}

function openGradebook(_activityId: string, { groupId, termId }: ActivityValues): void {
  router.navigate({ pathname: '/grades', params: { groupId, termId } });
}

function InitialWeights({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation('gradebook');
  const [isEditing, setIsEditing] = useState(false);
  const weights = useLiveQuery(getWeights, groupId);
  if (useLiveQuery(listActivities, groupId).length > 0) return null;
  const message = joinDetails(
    ...activityTypes.map((type) => `${t(`type.${type}`)} ${formatWeight(weights[type])}`),
  );
  return (
    <>
      <Banner
        title={t('weights.initial')}
        message={message}
        action={{ label: t('weights.change'), onPress: () => setIsEditing(true) }}
      />
      {isEditing && <WeightsSheet groupId={groupId} onClose={() => setIsEditing(false)} />}
    </>
  );
}

interface ActivityFormProps extends ActivitySheetProps {
  /** The groups to choose from, all of the year `yearId`. */
  groups: GroupDetails[];
  yearId: string;
}

function ActivityForm({
  activity,
  groups,
  yearId,
  initialValues,
  onCreated = openGradebook,
  onClose,
}: ActivityFormProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const database = useDatabase();
  const terms = useLiveQuery(listTerms, yearId);
  const today = useToday();
  const schedule = proposeSchedule(terms, initialValues?.date ?? today, initialValues?.termId);
  const defaultGroupId = useDefaultGroup()?.id;
  const initialGroup = groups.find(({ id }) => groups.length === 1 || id === defaultGroupId);
  const form = useForm<ActivityValues>({
    resolver: zodResolver(activityFormSchema),
    defaultValues: activity ?? {
      groupId: initialGroup?.id ?? '',
      title: '',
      type: 'exam',
      guidanceOnly: false,
      criterionIds: [],
      rubricId: null,
      ...initialValues,
      ...schedule,
    },
  });
  const { control, setValue } = form;
  const groupId = useWatch({ control, name: 'groupId' });
  const scheduleFieldStyle = { flexGrow: 1, flexBasis: MIN_SCHEDULE_FIELD_WIDTH * useSizeScale() };

  function saveActivity(values: ActivityValues): void {
    if (activity) {
      updateActivity(database, activity.id, values);
      showToast({
        message: t('activity.saved'),
        onUndo: () => updateActivity(database, activity.id, activityFormSchema.parse(activity)),
      });
    } else {
      const activityId = createActivity(database, values);
      showToast({
        message: t('activity.created'),
        onUndo: () => deleteActivity(database, activityId),
      });
      onCreated(activityId, values);
    }
  }

  return (
    <RecordSheet
      title={t(activity ? 'activity.edit' : 'activity.new')}
      subtitle={groups.length === 1 && groups[0] ? formatGroupTitle(groups[0]) : undefined}
      form={form}
      isNew={!activity}
      onSave={saveActivity}
      onClose={onClose}
    >
      {groups.length > 1 && (
        <Controller
          control={control}
          name="groupId"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('activity.group')}
              options={groups.map((group) => ({ value: group.id, label: formatGroupTitle(group) }))}
              value={field.value}
              error={fieldState.error?.message}
              onChange={(nextGroupId) => {
                // Criteria belong to a group's subject and level.
                if (field.value !== '' && nextGroupId !== field.value) setValue('criterionIds', []);
                field.onChange(nextGroupId);
              }}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('activity.title')}
        placeholder={t('activity.titlePlaceholder')}
        autoFocus={!activity && groups.length === 1}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Field label={t('activity.type')}>
            <ChipGroup
              label={t('activity.type')}
              options={activityTypes.map((type) => ({ value: type, label: t(`type.${type}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {groupId !== '' && <InitialWeights groupId={groupId} />}
      <Row gap="md" align="flex-start" wrap>
        <View style={scheduleFieldStyle}>
          <Controller
            control={control}
            name="date"
            render={({ field }) => (
              <DateField
                label={t('activity.date')}
                value={field.value}
                onChange={(date) => {
                  field.onChange(date);
                  // An existing activity changes term only on request: its grades would move with it.
                  if (!activity) setValue('termId', findTermForDate(terms, date)?.id ?? '');
                }}
              />
            )}
          />
        </View>
        <View style={scheduleFieldStyle}>
          <Controller
            control={control}
            name="termId"
            render={({ field, fieldState }) => (
              <SelectField
                label={t('period.label')}
                options={terms.map(({ id }) => ({
                  value: id,
                  label: getGradingPeriod(terms, id).name,
                }))}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </Row>
      {groupId !== '' && (
        <Controller
          control={control}
          name="criterionIds"
          render={({ field }) => (
            <CriteriaField groupId={groupId} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <Controller
        control={control}
        name="rubricId"
        render={({ field }) => (
          <RubricField groupId={groupId || null} value={field.value} onChange={field.onChange} />
        )}
      />
      <ListCard>
        <Controller
          control={control}
          name="guidanceOnly"
          render={({ field }) => (
            <SwitchRow
              title={t('activity.guidanceOnly')}
              subtitle={t('activity.guidanceOnlyHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListCard>
    </RecordSheet>
  );
}

export function ActivitySheet(props: ActivitySheetProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const givenGroup = useLiveQuery(getGroup, props.activity?.groupId ?? props.groupId ?? '');
  const currentGroups = useLiveQuery(listCurrentGroups, useToday());
  const groups = givenGroup ? [givenGroup] : currentGroups;
  if (groups[0]) return <ActivityForm {...props} groups={groups} yearId={groups[0].year.id} />;
  return (
    <Sheet title={t('activity.new')} onClose={props.onClose}>
      <NoGroupsState onLeave={props.onClose} />
    </Sheet>
  );
}
