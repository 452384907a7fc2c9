import IconLibraryPhoto from '@tabler/icons-react-native/IconLibraryPhoto';
import IconFiles from '@tabler/icons-react-native/IconFiles';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkSheet } from '@/components/materials/LinkSheet';
import { materialVisuals } from '@/components/materials/MaterialIcon';
import { NoteSheet } from '@/components/materials/NoteSheet';
import {
  createThemedStyles,
  EmptyState,
  IconTile,
  Row,
  runAction,
  runAfterDismissal,
  SelectField,
  Sheet,
  Text,
  Touchable,
  useWindowLayout,
} from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { getCurrentYear } from '@/domains/school/queries';
import { listGroupsWithUnits } from '@/domains/units/queries';
import { radii, spacing } from '@/tokens';

import { AddNotebookSheet } from './AddNotebookSheet';
import { listUnitOptions } from './options';
import { pickMaterialFiles } from './pickMaterialFiles';

const sources = ['pdf', 'slides', 'link', 'note', 'notebook', 'image', 'photo', 'video'] as const;
const sourceVisuals = {
  ...materialVisuals,
  photo: { ...materialVisuals.image, icon: IconLibraryPhoto },
};
const formSheets = { link: LinkSheet, note: NoteSheet, notebook: AddNotebookSheet };

type Source = (typeof sources)[number];

function SourceGrid({ onSelect }: { onSelect: (source: Source) => void }): ReactElement {
  const { t } = useTranslation('units');
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  return (
    <Row gap="sm" align="stretch" wrap>
      {sources.map((source) => (
        <Touchable
          key={source}
          onPress={() => onSelect(source)}
          style={[styles.tile, isTablet ? styles.tabletTile : styles.phoneTile]}
        >
          <IconTile {...sourceVisuals[source]} size={isTablet ? 48 : 40} />
          <Text variant="labelStrong">{t(`kind.${source}`)}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

interface AddMaterialSheetProps {
  /** Without it the sheet asks for the unit, and opens that unit afterwards. */
  unitId?: string;
  onClose: () => void;
}

export function AddMaterialSheet({
  unitId: givenUnitId,
  onClose,
}: AddMaterialSheetProps): ReactElement | null {
  const { t } = useTranslation('units');
  const services = useServices();
  const year = useLiveQuery(getCurrentYear, toCalendarDate(services.clock.now()));
  const unitOptions = listUnitOptions(useLiveQuery(listGroupsWithUnits, year?.id ?? ''));
  const [unitId, setUnitId] = useState(givenUnitId ?? null);
  const [isUnitMissing, setIsUnitMissing] = useState(false);
  const [step, setStep] = useState<'source' | 'dismissing' | keyof typeof formSheets>('source');

  function showUnit(): void {
    if (!givenUnitId) router.push(`/unit/${unitId}`);
  }

  function selectSource(source: Source): void {
    if (!unitId) return setIsUnitMissing(true);
    if (source === 'link' || source === 'note' || source === 'notebook') {
      setStep('dismissing');
      return runAfterDismissal(() => setStep(source));
    }
    onClose();
    runAfterDismissal(() =>
      runAction(async () => {
        if (await pickMaterialFiles(services, unitId, source)) showUnit();
      }),
    );
  }

  function openSubjects(): void {
    onClose();
    router.navigate('/subjects');
  }

  if (step === 'dismissing') return null;
  if (step !== 'source' && unitId) {
    const MaterialForm = formSheets[step];
    return <MaterialForm unitId={unitId} onSaved={showUnit} onClose={onClose} />;
  }
  return (
    <Sheet title={t('add.title')} width={560} onClose={onClose}>
      {!givenUnitId && unitOptions.length === 0 ? (
        <EmptyState
          icon={IconFiles}
          title={t('add.noUnitsTitle')}
          message={t('add.noUnitsMessage')}
          action={{ label: t('add.openSubjects'), onPress: openSubjects }}
        />
      ) : (
        <>
          {!givenUnitId && (
            <SelectField
              label={t('unit.label')}
              options={unitOptions}
              value={unitId}
              onChange={setUnitId}
              error={isUnitMissing && !unitId ? t('add.chooseUnit') : undefined}
            />
          )}
          <SourceGrid onSelect={selectSource} />
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.card - spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  tabletTile: { flexBasis: '22%', paddingVertical: spacing.lg },
  phoneTile: { flexBasis: '45%', paddingVertical: spacing.md },
}));
