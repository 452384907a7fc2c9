import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AccentPicker,
  Column,
  Field,
  FormSheet,
  FormTextField,
  NotebookCover,
  Row,
  SegmentedControl,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { orientations } from '@/domains/notebooks/paper';
import {
  createNotebook,
  DEFAULT_NOTEBOOK_VALUES,
  notebookFormSchema,
  updateNotebook,
} from '@/domains/notebooks/repository';
import type { Notebook } from '@/domains/notebooks/schema';
import { getGroup } from '@/domains/school/queries';

import { openNotebook } from './navigation';
import { OptionalGroupField } from './OptionalGroupField';
import { PaperPicker } from './PaperPicker';

interface NotebookFormSheetProps {
  /** The notebook to edit. Without it the sheet creates one. */
  notebook?: Notebook;
  /** The initial group of a new notebook. */
  groupId?: string;
  /** Opens the new notebook by default. */
  onCreated?: (notebookId: string) => void;
  onClose: () => void;
}

export function NotebookFormSheet({
  notebook,
  groupId,
  onCreated = openNotebook,
  onClose,
}: NotebookFormSheetProps): ReactElement {
  const { t } = useTranslation(['notebooks', 'common']);
  const database = useDatabase();
  const { isTablet } = useWindowLayout();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(notebookFormSchema),
    defaultValues: notebook ?? { ...DEFAULT_NOTEBOOK_VALUES, groupId: groupId ?? null },
  });
  const [title, coverColor, selectedGroupId, paper] = useWatch({
    control,
    name: ['title', 'coverColor', 'groupId', 'paper'],
  });
  const groupName = useLiveQuery(getGroup, selectedGroupId ?? '')?.name;

  const saveNotebook = handleSubmit(({ orientation, paper, ...details }) => {
    if (notebook) {
      updateNotebook(database, notebook.id, details);
      onClose();
      return;
    }
    const notebookId = createNotebook(database, { ...details, orientation, paper });
    onClose();
    onCreated(notebookId);
  });

  return (
    <FormSheet
      title={t(notebook ? 'notebook.edit' : 'notebook.new')}
      submitLabel={t(notebook ? 'common:action.save' : 'common:action.create')}
      width={600}
      isDirty={formState.isDirty}
      onSubmit={saveNotebook}
      onClose={onClose}
    >
      <Row gap="xl" align="flex-start">
        <NotebookCover
          color={coverColor}
          width={isTablet ? 116 : 84}
          title={title || t('notebook.new')}
          caption={groupName ?? t(`paper.caption.${paper.type}`)}
        />
        <Column fill gap="md">
          <FormTextField
            control={control}
            name="title"
            label={t('notebook.title')}
            placeholder={t('notebook.titlePlaceholder')}
            returnKeyType="done"
          />
          <Controller
            control={control}
            name="groupId"
            render={({ field }) => (
              <OptionalGroupField value={field.value} onChange={field.onChange} />
            )}
          />
        </Column>
      </Row>
      <Controller
        control={control}
        name="coverColor"
        render={({ field }) => (
          <AccentPicker label={t('notebook.cover')} value={field.value} onChange={field.onChange} />
        )}
      />
      {!notebook && (
        <>
          <Controller
            control={control}
            name="paper"
            render={({ field }) => <PaperPicker value={field.value} onChange={field.onChange} />}
          />
          <Controller
            control={control}
            name="orientation"
            render={({ field }) => (
              <Field label={t('notebook.orientation')}>
                <SegmentedControl
                  label={t('notebook.orientation')}
                  options={orientations.map((value) => ({ value, label: t(`notebook.${value}`) }))}
                  value={field.value}
                  onChange={field.onChange}
                />
              </Field>
            )}
          />
        </>
      )}
    </FormSheet>
  );
}
