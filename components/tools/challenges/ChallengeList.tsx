import IconFlame from '@tabler/icons-react-native/IconFlame';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListCard,
  ListRow,
  MenuButton,
  runAction,
  showError,
  showToast,
  useTheme,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { startChallenge } from '@/domains/tools/challengeRun';
import {
  deleteChallenge,
  listCustomChallenges,
  presetChallenges,
  restoreChallenge,
  type Challenge,
  type CustomChallenge,
} from '@/domains/tools/challenges';
import { startNoiseSession } from '@/domains/tools/noiseSession';

import { formatGoal, formatPrize } from './challengeText';

function ChallengeRow({
  groupId,
  challenge,
  control,
}: {
  groupId: string;
  challenge: Challenge;
  control?: ReactNode;
}): ReactElement {
  const services = useServices();
  const { colors } = useTheme();
  function startRun(): void {
    startNoiseSession(services, groupId, showError);
    startChallenge(services.database, groupId, challenge);
  }
  return (
    <ListRow
      leading={
        challenge.kind === 'stayGreen' ? (
          <IconTile icon={IconLeaf} accent="green" />
        ) : (
          <IconTile icon={IconFlame} accent="rose" />
        )
      }
      title={formatGoal(challenge)}
      subtitle={formatPrize(challenge)}
      trailing={!control && <IconPlayerPlayFilled size={16} color={colors.primaryText} />}
      control={control}
      onPress={() => runAction(startRun)}
    />
  );
}

/** The teacher's challenges, then the presets. A tap starts one. */
export function ChallengeList({
  groupId,
  onEdit,
}: {
  groupId: string;
  onEdit: (challenge: CustomChallenge) => void;
}): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const { database } = useServices();
  const customChallenges = useLiveQuery(listCustomChallenges, groupId);

  function deleteWithUndo(challengeId: string): void {
    deleteChallenge(database, challengeId);
    showToast({
      message: t('challenge.deleted'),
      onUndo: () => restoreChallenge(database, challengeId),
    });
  }

  return (
    <ListCard>
      {customChallenges.map((challenge) => (
        <ChallengeRow
          key={challenge.id}
          groupId={groupId}
          challenge={challenge}
          control={
            <MenuButton
              label={t('common:action.moreFor', { name: formatGoal(challenge) })}
              items={[
                {
                  label: t('common:action.edit'),
                  icon: IconPencil,
                  onPress: () => onEdit(challenge),
                },
                {
                  label: t('common:action.delete'),
                  icon: IconTrash,
                  isDestructive: true,
                  onPress: () => deleteWithUndo(challenge.id),
                },
              ]}
            />
          }
        />
      ))}
      {presetChallenges.map((challenge) => (
        <ChallengeRow
          key={`${challenge.kind}${challenge.targetSec}`}
          groupId={groupId}
          challenge={challenge}
        />
      ))}
    </ListCard>
  );
}
