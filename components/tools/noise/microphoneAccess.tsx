import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import IconMicrophoneOff from '@tabler/icons-react-native/IconMicrophoneOff';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState, runAction, Screen, showError } from '@/components/ui';
import type { MicrophonePermission } from '@/core/ports/tools';
import { useServices } from '@/core/services';

/** Null until it is known. It is read again on every return, such as from the system settings. */
function useMicrophonePermission(): [
  MicrophonePermission | null,
  (permission: MicrophonePermission) => void,
] {
  const { lifecycle, microphone } = useServices();
  const [permission, setPermission] = useState<MicrophonePermission | null>(null);
  useEffect(() => {
    function readPermission(): void {
      microphone.getPermission().then(setPermission, showError);
    }
    readPermission();
    return lifecycle.subscribe(readPermission);
  }, [lifecycle, microphone]);
  return [permission, setPermission];
}

interface MicrophoneGateProps {
  title: string;
  /** Called when the teacher grants the permission here. */
  onGrant?: () => void;
  children: ReactElement;
}

/** Explains, then asks for the microphone. It shows `children` once the permission is granted. */
export function MicrophoneGate({ title, onGrant, children }: MicrophoneGateProps): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const { device, microphone } = useServices();
  const [permission, setPermission] = useMicrophonePermission();
  if (permission === 'granted') return children;

  async function requestPermission(): Promise<void> {
    const result = await microphone.requestPermission();
    setPermission(result);
    if (result === 'granted') onGrant?.();
  }

  return (
    <Screen title={title} hasBackButton>
      {permission === null && <LoadingState />}
      {permission === 'undetermined' && (
        <EmptyState
          icon={IconMicrophone}
          accent="green"
          title={t('microphone.explainTitle')}
          message={t('microphone.explainMessage')}
          action={{
            label: t('common:action.continue'),
            onPress: () => runAction(requestPermission),
          }}
        />
      )}
      {(permission === 'denied' || permission === 'requestable') && (
        <EmptyState
          icon={IconMicrophoneOff}
          accent="amber"
          title={t('microphone.deniedTitle')}
          message={t('microphone.deniedMessage')}
          action={{
            label: t('common:action.openSettings'),
            onPress: () => runAction(device.openSystemSettings),
          }}
          secondaryAction={
            permission === 'requestable'
              ? { label: t('microphone.askAgain'), onPress: () => runAction(requestPermission) }
              : undefined
          }
        />
      )}
    </Screen>
  );
}
