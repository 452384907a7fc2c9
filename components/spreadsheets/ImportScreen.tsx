import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentDataGuard } from '@/components/gradebook/masking/StudentDataGuard';
import { Banner, EmptyState, ErrorState, LoadingState, runAction, Screen } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useOfferedCatalogues } from '@/domains/curriculum/hooks';
import { formatGroupTitle } from '@/domains/school/labels';
import { listGroups } from '@/domains/school/queries';
import type { ImportKind } from '@/domains/spreadsheets/mapping';
import { proposeKind } from '@/domains/spreadsheets/proposeLayout';

import { FileReview } from './FileReview';
import { KindControl } from './SourceFields';
import { useSpreadsheetFile } from './useSpreadsheetFile';

interface ImportScreenProps {
  groupId?: string;
  kind?: ImportKind;
  /** A file received by "Open with". */
  uri?: string;
}

export function ImportScreen({
  groupId: initialGroupId,
  kind: initialKind,
  uri,
}: ImportScreenProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { state, pickFile } = useSpreadsheetFile(uri);
  const [chosenKind, setChosenKind] = useState(initialKind);
  const [groupId, setGroupId] = useState(initialGroupId ?? null);
  const groups = useLiveQuery(listGroups).filter(({ year }) => !year.isArchived);
  const group = groups.find(({ id }) => id === groupId) ?? null;
  const onPickFile = (): void => runAction(pickFile);
  // Column titles and rubric rows may be criterion codes.
  useOfferedCatalogues();

  if (state.status === 'ready') {
    return (
      <StudentDataGuard>
        <FileReview
          key={state.uri}
          file={state.file}
          kind={chosenKind ?? proposeKind(state.file.sheets)}
          group={group}
          groups={groups}
          onKindChange={setChosenKind}
          onGroupChange={setGroupId}
          onPickFile={onPickFile}
        />
      </StudentDataGuard>
    );
  }

  const kind = chosenKind ?? 'roster';
  return (
    <Screen
      title={t('title')}
      context={group ? formatGroupTitle(group) : undefined}
      hasBackButton
      isNarrow
    >
      {state.status === 'reading' && <LoadingState message={t('start.reading')} />}
      {state.status === 'refused' && (
        <ErrorState
          title={t('refusal.title')}
          message={state.message}
          action={{ label: t('start.chooseAnother'), onPress: onPickFile }}
        />
      )}
      {state.status === 'none' && (
        <>
          <KindControl value={kind} onChange={setChosenKind} />
          <EmptyState
            icon={IconFileSpreadsheet}
            accent="green"
            title={t('start.title')}
            message={t(`start.${kind}`)}
            action={{
              label: t('start.choose'),
              onPress: () => {
                setChosenKind(kind);
                onPickFile();
              },
            }}
          />
          <Banner tone="neutral" message={t('start.privacy')} />
        </>
      )}
    </Screen>
  );
}
