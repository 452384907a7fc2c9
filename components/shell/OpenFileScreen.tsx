import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState, navigateBack } from '@/components/ui';
import { isStorageFullError } from '@/core/errors';
import { useServices } from '@/core/services';
import { receiveFile } from '@/domains/incoming/receiveFile';

const importPaths = {
  unit: '/import/unit',
  backup: '/settings/backup',
  spreadsheet: '/import/spreadsheet',
};

/** Receives a file from "Open with", and continues to the import for its kind. */
export function OpenFileScreen({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    let isMounted = true;
    receiveFile(services, uri).then((file) => {
      // After Back, `replace` would remove whichever screen the teacher returned to.
      if (isMounted)
        router.replace({ pathname: importPaths[file.kind], params: { uri: file.uri } });
    }, setError);
    return () => {
      isMounted = false;
    };
  }, [services, uri]);

  if (!error) return <LoadingState />;
  return (
    <ErrorState
      title={t('error.fileTitle')}
      message={t(isStorageFullError(error) ? 'error.storageFull' : 'error.fileMessage')}
      action={{ label: t('action.back'), onPress: navigateBack }}
    />
  );
}
