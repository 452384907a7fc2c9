import IconUsers from '@tabler/icons-react-native/IconUsers';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, MissingState, Screen } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getGroup } from '@/domains/school/queries';
import { toolNames } from '@/domains/tools/toolNames';

import { ChallengeScreen } from './challenges/ChallengeScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { IdeasScreen } from './ideas/IdeasScreen';
import { JarScreen } from './jar/JarScreen';
import { NoiseScreen } from './noise/NoiseScreen';
import { TimerScreen } from './TimerScreen';
import { useDefaultGroup } from './useDefaultGroup';
import { WheelScreen } from './wheel/WheelScreen';

const groupScreens = {
  jar: JarScreen,
  challenges: ChallengeScreen,
  wheel: WheelScreen,
  history: HistoryScreen,
};

/** Without `groupId`, the tool is for the group that is being taught when it opens. */
export function ToolScreen({ name, groupId }: { name: string; groupId?: string }): ReactElement {
  const { t } = useTranslation('tools');
  const [defaultGroup] = useState(useDefaultGroup().defaultGroup);
  const group = useLiveQuery(getGroup, groupId ?? defaultGroup?.id ?? '');
  const tool = toolNames.find((toolName) => toolName === name);

  if (tool === 'timer') return <TimerScreen />;
  const isArchived = group?.year.isArchived;
  if (tool === 'ideas') return <IdeasScreen groupId={group && !isArchived ? group.id : null} />;
  if (!tool || (groupId && !group)) return <MissingState />;
  if (isArchived) return <HistoryScreen group={group} />;
  if (tool === 'noise') return <NoiseScreen group={group} />;
  const GroupScreen = groupScreens[tool];
  if (group) return <GroupScreen group={group} />;
  return (
    <Screen title={t(`name.${tool}`)} hasBackButton>
      <EmptyState
        icon={IconUsers}
        title={t('noGroup.title')}
        message={t('noGroup.message')}
        action={{ label: t('noGroup.action'), onPress: () => router.dismissTo('/subjects') }}
      />
    </Screen>
  );
}
