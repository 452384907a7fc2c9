import IconGift from '@tabler/icons-react-native/IconGift';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import IconTarget from '@tabler/icons-react-native/IconTarget';
import IconTrafficLights from '@tabler/icons-react-native/IconTrafficLights';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  runAction,
  showToast,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import type { GroupDetails } from '@/domains/school/queries';
import { addMarbles, getJar, isJarFull, updateJar } from '@/domains/tools/jar';

import { useHasSession } from '../noise/ListenButton';
import { openTool } from '../openTool';
import { ToolLayout } from '../ToolLayout';
import { JarSettingsSheet } from './JarSettingsSheet';
import { useJarReset } from './useJarReset';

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
