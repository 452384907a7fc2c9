import { zodResolver } from '@hookform/resolvers/zod';
import IconGift from '@tabler/icons-react-native/IconGift';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import IconTarget from '@tabler/icons-react-native/IconTarget';
import IconTrafficLights from '@tabler/icons-react-native/IconTrafficLights';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Field,
  FormSheet,
  FormTextField,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  runAction,
  showToast,
  Stepper,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase, useServices } from '@/core/services';
import type { GroupDetails } from '@/domains/school/queries';
import {
  addMarbles,
  getJar,
  isJarFull,
  jarSettingsSchema,
  MAX_JAR_TARGET,
  MAX_REWARD_LENGTH,
  MIN_JAR_TARGET,
  updateJar,
  type Jar,
} from '@/domains/tools/jar';

import { useHasSession } from '../noise/ListenButton';
import { openTool } from '../openTool';
import { ToolLayout } from '../ToolLayout';
import { useJarReset } from './useJarReset';

function JarSettingsSheet({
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
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(jarSettingsSchema),
    defaultValues: { target: jar.target, reward: jar.reward },
  });
  const saveSettings = handleSubmit((settings) => {
    updateJar(database, groupId, settings);
    onClose();
  });
  return (
    <FormSheet
      title={t('jar.settings')}
      width={440}
      isDirty={formState.isDirty}
      onSubmit={saveSettings}
      onClose={onClose}
    >
      <Field label={t('jar.target')}>
        <Controller
          control={control}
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
        control={control}
        name="reward"
        label={t('jar.reward')}
        placeholder={t('jar.rewardExample')}
        maxLength={MAX_REWARD_LENGTH}
      />
    </FormSheet>
  );
}

export function JarScreen({ group }: { group: GroupDetails }): ReactElement {
  const { t } = useTranslation('tools');
  const { database, haptics } = useServices();
  const jar = useLiveQuery(getJar, group.id);
  const hasSession = useHasSession(group.id);
  const [isEditing, setIsEditing] = useState(false);
  useJarReset(group.id);

  function changeMarbleCount(count: number): void {
    haptics.play('impact');
    runAction(() => addMarbles(database, group.id, count));
  }

  function emptyJar(): void {
    const { marbleCount } = jar;
    updateJar(database, group.id, { marbleCount: 0 });
    showToast({
      message: t('jar.emptied'),
      onUndo: () => addMarbles(database, group.id, marbleCount),
    });
  }

  const controls = (
    <>
      <IconButton
        variant="outlined"
        icon={IconMinus}
        label={t('jar.remove')}
        disabled={jar.marbleCount === 0}
        onPress={() => changeMarbleCount(-1)}
      />
      {isJarFull(jar) ? (
        <Button fill label={t('jar.restart')} onPress={() => runAction(emptyJar)} />
      ) : (
        <Button fill icon={IconPlus} label={t('jar.add')} onPress={() => changeMarbleCount(1)} />
      )}
    </>
  );

  return (
    <>
      <ToolLayout tool="jar" group={group} controls={controls}>
        <ListCard>
          <ListRow
            leading={<IconTile icon={IconTarget} />}
            title={t('jar.target')}
            subtitle={t('marbles', { count: jar.target })}
            onPress={() => setIsEditing(true)}
          />
          <ListRow
            leading={<IconTile icon={IconGift} accent="rose" />}
            title={t('jar.reward')}
            subtitle={jar.reward || t('jar.noReward')}
            onPress={() => setIsEditing(true)}
          />
          <ListRow
            leading={<IconTile icon={IconTrafficLights} accent="green" />}
            title={t('name.noise')}
            subtitle={t(hasSession ? 'noise.listening' : 'noise.zone.off')}
            onPress={() => openTool('noise', group.id)}
          />
          {jar.marbleCount > 0 && (
            <ListRow
              leading={<IconTile icon={IconRotate} accent="slate" />}
              title={t('jar.empty')}
              trailing={false}
              onPress={() => runAction(emptyJar)}
            />
          )}
        </ListCard>
        <Banner message={t('jar.rule')} />
      </ToolLayout>
      {isEditing && (
        <JarSettingsSheet groupId={group.id} jar={jar} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
