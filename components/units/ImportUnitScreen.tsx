import IconFileAlert from '@tabler/icons-react-native/IconFileAlert';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialIcon } from '@/components/materials/MaterialIcon';
import {
  Banner,
  Button,
  Card,
  ErrorState,
  getErrorMessage,
  ListCard,
  ListRow,
  LoadingState,
  runAction,
  runJob,
  Screen,
  Section,
  SelectField,
  showToast,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatFileSize } from '@/core/i18n/format';
import { useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { formatCurriculumLevel } from '@/domains/school/labels';
import { listGroups } from '@/domains/school/queries';
import { dropsCriteria } from '@/domains/units/criterionLinks';
import { countPages } from '@/domains/units/pdfPages';
import { importStagedUnit } from '@/domains/units/unitFile/importing';
import {
  stageUnitFile,
  UnreadableUnitFileError,
  type StagedMaterial,
  type StagedUnit,
} from '@/domains/units/unitFile/staging';

import { listGroupOptions } from './options';
import { pickUnitFile } from './pickUnitFile';

type Staging = { unit: StagedUnit } | { error: unknown } | null;

/** Stages the file while the caller is mounted. Null means that it is still being read. */
function useStaging(uri: string): Staging {
  const services = useServices();
  const [staging, setStaging] = useState<Staging>(null);
  useEffect(() => {
    const controller = new AbortController();
    const unitPromise = stageUnitFile(services, uri, { signal: controller.signal }).then(
      (unit) => {
        setStaging({ unit });
        return unit;
      },
      (error: unknown) => setStaging({ error }),
    );
    return () => {
      controller.abort();
      runAction(() => unitPromise.then((unit) => unit && services.files.remove(unit.directoryUri)));
    };
  }, [services, uri]);
  return staging;
}

function StagedMaterialRow({ material }: { material: StagedMaterial }): ReactElement {
  const { t } = useTranslation('units');
  const { definition, byteCount, inkByPage, pageRuns } = material;
  return (
    <ListRow
      title={definition.title}
      subtitle={joinDetails(
        t(`kind.${definition.kind}`),
        'pages' in definition && t('pageCount', { count: definition.pages.length }),
        definition.kind === 'pdf' && pageRuns && t('pageCount', { count: countPages(pageRuns) }),
        'url' in definition && definition.url,
        byteCount !== null && formatFileSize(byteCount),
        'annotations' in definition && inkByPage.size > 0 && t('file.withInk'),
      )}
      leading={<MaterialIcon kind={definition.kind} />}
    />
  );
}

interface UnitPreviewProps {
  unit: StagedUnit;
  initialGroupId: string | undefined;
}

function UnitPreview({ unit, initialGroupId }: UnitPreviewProps): ReactElement {
  const { manifest, materials } = unit;
  const { t } = useTranslation('units');
  const services = useServices();
  const groups = useLiveQuery(listGroups).filter(({ year }) => !year.isArchived);
  const [groupId, setGroupId] = useState(initialGroupId ?? null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const group = groups.find(({ id }) => id === groupId);

  async function importUnit(): Promise<void> {
    setHasSubmitted(true);
    if (!group) return;
    const unitId = await runJob(t('file.importing'), (options) =>
      importStagedUnit(services, unit, group, options),
    );
    if (!unitId) return;
    router.replace(`/unit/${unitId}`);
    showToast({ message: t('file.imported', { title: manifest.title }) });
  }

  return (
    <Screen
      title={manifest.title}
      context={joinDetails(manifest.subjectName, formatCurriculumLevel(manifest.curriculumLevel))}
      hasBackButton
      isNarrow
      footer={
        groups.length > 0 && (
          <Button fill label={t('file.importSubmit')} onPress={() => runAction(importUnit)} />
        )
      }
    >
      {groups.length === 0 ? (
        <Banner
          message={t('file.noGroups')}
          action={{ label: t('add.openSubjects'), onPress: () => router.navigate('/subjects') }}
        />
      ) : (
        <Card gap="md">
          <SelectField
            label={t('file.importInto')}
            options={listGroupOptions(groups)}
            value={groupId}
            onChange={setGroupId}
            error={hasSubmitted && !group ? t('copy.chooseGroup') : undefined}
          />
          {group && dropsCriteria(manifest, group) && (
            <Banner tone="warning" message={t('copy.criteriaDropped')} />
          )}
        </Card>
      )}
      <Section title={t('materialCount', { count: materials.length })}>
        {materials.length > 0 && (
          <ListCard>
            {materials.map((material, index) => (
              <StagedMaterialRow key={index} material={material} />
            ))}
          </ListCard>
        )}
      </Section>
    </Screen>
  );
}

interface ImportUnitScreenProps {
  uri: string;
  initialGroupId: string | undefined;
}

export function ImportUnitScreen({ uri, initialGroupId }: ImportUnitScreenProps): ReactElement {
  const { t } = useTranslation('units');
  const services = useServices();
  const staging = useStaging(uri);
  if (staging && 'unit' in staging) {
    return <UnitPreview unit={staging.unit} initialGroupId={initialGroupId} />;
  }
  return (
    <Screen title={t('file.import')} hasBackButton isNarrow>
      {staging ? (
        <ErrorState
          icon={IconFileAlert}
          title={t('file.unreadable')}
          message={
            staging.error instanceof UnreadableUnitFileError
              ? t('file.unreadableHint')
              : getErrorMessage(staging.error)
          }
          action={{
            label: t('file.chooseAnother'),
            onPress: () => runAction(() => pickUnitFile(services, router.replace, initialGroupId)),
          }}
        />
      ) : (
        <LoadingState message={t('file.reading')} />
      )}
    </Screen>
  );
}
