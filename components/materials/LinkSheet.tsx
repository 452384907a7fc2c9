import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, FormTextField } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { linkFormSchema } from '@/domains/units/forms';
import { addMaterial, updateMaterial } from '@/domains/units/repository';
import type { Material } from '@/domains/units/schema';

export interface MaterialFormProps {
  unitId: string;
  /** The material to edit. Without it the form adds one to the unit. */
  material?: Material;
  onSaved?: () => void;
  onClose: () => void;
}

export function LinkSheet({ unitId, material, onSaved, onClose }: MaterialFormProps): ReactElement {
  const { t } = useTranslation(['units', 'common']);
  const database = useDatabase();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { url: material?.url ?? '', title: material?.title ?? '' },
  });
  const saveLink = handleSubmit((link) => {
    if (material) updateMaterial(database, material.id, link);
    else addMaterial(database, unitId, { kind: 'link', ...link });
    onClose();
    onSaved?.();
  });
  return (
    <FormSheet
      title={t(material ? 'link.editTitle' : 'link.addTitle')}
      submitLabel={t(material ? 'common:action.save' : 'common:action.add')}
      isDirty={formState.isDirty}
      onSubmit={saveLink}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="url"
        label={t('link.address')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!material}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('unit.title')}
        hint={t('link.titleHint')}
        maxLength={MAX_TITLE_LENGTH}
      />
    </FormSheet>
  );
}
