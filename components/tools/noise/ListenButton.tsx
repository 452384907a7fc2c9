import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import IconPlayerStopFilled from '@tabler/icons-react-native/IconPlayerStopFilled';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showError } from '@/components/ui';
import { useServices } from '@/core/services';
import { startNoiseSession, stopNoiseSession, useNoiseStore } from '@/domains/tools/noiseSession';

/** True while the noise session, listening or paused, is that of `groupId`. */
export function useHasSession(groupId: string | null): boolean {
  return useNoiseStore((state) => state.status !== 'off' && state.groupId === groupId);
}

export function ListenButton({ groupId }: { groupId: string | null }): ReactElement {
  const { t } = useTranslation('tools');
  const services = useServices();
  return useHasSession(groupId) ? (
    <Button
      fill
      variant="destructive"
      icon={IconPlayerStopFilled}
      label={t('noise.stop')}
      onPress={stopNoiseSession}
    />
  ) : (
    <Button
      fill
      icon={IconMicrophone}
      label={t('noise.start')}
      onPress={() => startNoiseSession(services, groupId, showError)}
    />
  );
}
