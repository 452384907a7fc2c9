import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/components/spreadsheets/ImportScreen';
import { importKinds } from '@/domains/spreadsheets/mapping';

export default function ImportSpreadsheetRoute(): ReactElement {
  const { groupId, kind, uri } = useLocalSearchParams<{
    groupId?: string;
    kind?: string;
    uri?: string;
  }>();
  return (
    <ImportScreen
      key={uri}
      groupId={groupId}
      kind={importKinds.find((candidate) => candidate === kind)}
      uri={uri}
    />
  );
}
