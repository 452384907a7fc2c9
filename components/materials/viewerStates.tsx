import IconCloudDown from '@tabler/icons-react-native/IconCloudDown';
import IconLock from '@tabler/icons-react-native/IconLock';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  createThemedStyles,
  EmptyState,
  ErrorState,
  LoadingState,
  runAction,
} from '@/components/ui';
import type { PdfProblem } from '@/core/ports/units';
import { useServices } from '@/core/services';
import { useAttachmentState } from '@/domains/sync/hooks';
import type { Material } from '@/domains/units/schema';

import { findFileUri, openExternally } from './materialActions';

/** Lets a state scroll when the viewer is shorter than it. */
export function StateFrame({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={useStyles().state}>{children}</ScrollView>;
}

/** Covers a view that must stay mounted while it loads. */
export function LoadingCover(): ReactElement {
  const { t } = useTranslation('units');
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().cover]}>
      <LoadingState message={t('viewer.opening')} />
    </View>
  );
}

interface UnreadableStateProps {
  material: Material;
  uri: string;
  problem?: PdfProblem;
}

export function UnreadableState({ material, uri, problem }: UnreadableStateProps): ReactElement {
  const { t } = useTranslation('units');
  const services = useServices();
  return (
    <StateFrame>
      <ErrorState
        {...(problem === 'passwordRequired' && { icon: IconLock })}
        title={t('viewer.unreadableTitle')}
        message={t(problem ? `problem.${problem}` : 'viewer.unreadableMessage')}
        action={{
          label: t('viewer.openExternally'),
          onPress: () => runAction(() => openExternally(services, uri, material.title)),
        }}
      />
    </StateFrame>
  );
}

interface FileGuardProps {
  material: Material;
  children: (uri: string) => ReactNode;
}

/** Renders its content only when the material's file is on this device. */
export function FileGuard({ material, children }: FileGuardProps): ReactNode {
  const { t } = useTranslation('units');
  const isWaiting = useAttachmentState(material.filePath) === 'waiting';
  const uri = findFileUri(useServices(), material);
  if (uri) return children(uri);
  return (
    <StateFrame>
      <EmptyState
        icon={IconCloudDown}
        accent="slate"
        title={t(isWaiting ? 'viewer.waitingTitle' : 'viewer.missingTitle')}
        message={t(isWaiting ? 'viewer.waitingMessage' : 'viewer.missingMessage')}
        action={{ label: t('viewer.openSync'), onPress: () => router.dismissTo('/settings/sync') }}
      />
    </StateFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  state: { flexGrow: 1, backgroundColor: colors.background },
  cover: { backgroundColor: colors.background },
}));
