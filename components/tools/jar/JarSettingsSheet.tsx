import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, FormTextField, Stepper } from '@/components/ui';
import { RecordSheet } from '@/components/ui/RecordSheet';
import { useDatabase } from '@/core/services';
import {
  jarSettingsSchema,
  MAX_JAR_TARGET,
  MAX_REWARD_LENGTH,
  MIN_JAR_TARGET,
  updateJar,
  type Jar,
} from '@/domains/tools/jar';

export function JarSettingsSheet({
  groupId,
  jar,
  onClose,
}: {
  groupId: string;
  jar: Jar;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('tools');
  const database = useDatabase();
  const form = useForm({
    resolver: zodResolver(jarSettingsSchema),
    defaultValues: { target: jar.target, reward: jar.reward },
  });
  return (
    <RecordSheet
      title={t('jar.settings')}
      width={440}
      form={form}
      isNew={false}
      onSave={(settings) => updateJar(database, groupId, settings)}
      onClose={onClose}
    >
      <Field label={t('jar.target')}>
        <Controller
          control={form.control}
          name="target"
          render={({ field }) => (
            <Stepper
              label={t('jar.target')}
              value={field.value}
              onChange={field.onChange}
              min={MIN_JAR_TARGET}
              max={MAX_JAR_TARGET}
              step={5}
            />
          )}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="reward"
        label={t('jar.reward')}
        placeholder={t('jar.rewardExample')}
        maxLength={MAX_REWARD_LENGTH}
      />
    </RecordSheet>
  );
}
