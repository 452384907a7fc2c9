import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, FormTextField, showToast } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { createIdea, ideaSchema, updateIdea } from '@/domains/tools/ideas';
import type { Idea } from '@/domains/tools/schema';

/** Captures a new idea, or edits `idea`. */
export function IdeaSheet({ idea, onClose }: { idea?: Idea; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tools');
  const database = useDatabase();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ideaSchema),
    defaultValues: { text: idea?.text ?? '' },
  });
  const saveIdea = handleSubmit(({ text }) => {
    if (idea) updateIdea(database, idea.id, text);
    else createIdea(database, text);
    onClose();
    if (!idea) showToast({ message: t('ideas.saved') });
  });
  return (
    <FormSheet
      title={t(idea ? 'ideas.edit' : 'ideas.new')}
      isDirty={formState.isDirty}
      onSubmit={saveIdea}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('ideas.label')}
        placeholder={t('ideas.placeholder')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
