import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useColorScheme } from 'react-native';

import { ColorSchemeContext, ErrorState, navigateBack } from '@/components/ui';
import { reportError } from '@/core/errorReporting';
import { isStorageFullError } from '@/core/errors';
import { palettes } from '@/tokens';

interface RecoveryScreenProps {
  stage: 'start' | 'render';
  error: unknown;
  onRetry: () => void;
}

/** Shown when the app cannot start or render. It needs no provider and never touches the data. */
export function RecoveryScreen({ stage, error, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  function leaveScreen(): void {
    navigateBack();
    onRetry();
  }
  return (
    <ColorSchemeContext value={scheme}>
      <ScrollView
        style={{ backgroundColor: palettes[scheme].background }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <ErrorState
          title={t(`recovery.${stage}Title`)}
          message={t(isStorageFullError(error) ? 'error.storageFull' : 'recovery.message')}
          action={{ label: t('action.retry'), onPress: onRetry }}
          secondaryAction={
            stage === 'render' ? { label: t('action.back'), onPress: leaveScreen } : undefined
          }
        />
      </ScrollView>
    </ColorSchemeContext>
  );
}

export function RenderErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error), [error]);
  return <RecoveryScreen stage="render" error={error} onRetry={() => void retry()} />;
}
