import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { RecordSheet } from '@/components/ui/RecordSheet';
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
  const { t } = useTranslation('units');
  const database = useDatabase();
  const form = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { url: material?.url ?? '', title: material?.title ?? '' },
  });
  return (
    <RecordSheet
      title={t(material ? 'link.editTitle' : 'link.addTitle')}
      form={form}
      isNew={!material}
      onSave={(link) => {
        if (material) updateMaterial(database, material.id, link);
        else addMaterial(database, unitId, { kind: 'link', ...link });
        onSaved?.();
      }}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="url"
        label={t('link.address')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!material}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('unit.title')}
        hint={t('link.titleHint')}
        maxLength={MAX_TITLE_LENGTH}
      />
    </RecordSheet>
  );
}
