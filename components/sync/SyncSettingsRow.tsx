import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import { useSyncPhase } from '@/domains/sync/hooks';

import { phaseIcons } from './phaseIcons';

export function SyncSettingsRow(): ReactElement {
  const { t } = useTranslation('sync');
  const phase = useSyncPhase();
  return (
    <ListRow
      leading={
        phase ? <IconTile {...phaseIcons[phase]} /> : <IconTile icon={IconRefresh} accent="slate" />
      }
      title={t('details.title')}
      subtitle={phase ? t(`phase.${phase}`) : t('details.offSummary')}
      onPress={() => router.push('/settings/sync')}
    />
  );
}
