import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, showToast } from '@/components/ui';
import { RecordSheet } from '@/components/ui/RecordSheet';
import { useDatabase } from '@/core/services';
import { createIdea, ideaSchema, updateIdea } from '@/domains/tools/ideas';
import type { Idea } from '@/domains/tools/schema';

/** Captures a new idea, or edits `idea`. */
export function IdeaSheet({ idea, onClose }: { idea?: Idea; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tools');
  const database = useDatabase();
  const form = useForm({
    resolver: zodResolver(ideaSchema),
    defaultValues: { text: idea?.text ?? '' },
  });
  function saveIdea({ text }: { text: string }): void {
    if (idea) return updateIdea(database, idea.id, text);
    createIdea(database, text);
    showToast({ message: t('ideas.saved') });
  }
  return (
    <RecordSheet
      title={t(idea ? 'ideas.edit' : 'ideas.new')}
      form={form}
      isNew={!idea}
      onSave={saveIdea}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('ideas.label')}
        placeholder={t('ideas.placeholder')}
        multiline
        autoFocus
      />
    </RecordSheet>
  );
}
