import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupScreen } from '@/components/backup/BackupScreen';

export default function BackupRoute(): ReactElement {
  const { uri } = useLocalSearchParams<{ uri?: string }>();
  return <BackupScreen backupUri={uri} />;
}
