import IconShare2 from '@tabler/icons-react-native/IconShare2';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeMaterial, findFileUri } from '@/components/materials/materialActions';
import {
  Banner,
  Button,
  CheckboxRow,
  Field,
  ListCard,
  runAction,
  runJob,
  Sheet,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { listMaterials, type UnitDetails } from '@/domains/units/queries';
import type { Material } from '@/domains/units/schema';
import { exportUnitFile } from '@/domains/units/unitFile/exporting';
import { UNIT_FILE_MIME_TYPE } from '@/domains/units/unitFile/format';

import { AnnotationsSwitch } from './AnnotationsSwitch';
import { useExclusions } from './useExclusions';

interface ShareUnitSheetProps {
  unit: UnitDetails;
  onClose: () => void;
}

export function ShareUnitSheet({ unit, onClose }: ShareUnitSheetProps): ReactElement {
  const { t } = useTranslation(['units', 'common']);
  const services = useServices();
  const allMaterials = useLiveQuery(listMaterials, unit.id);
  const { isIncluded, setIncluded } = useExclusions();
  const [includesAnnotations, setIncludesAnnotations] = useState(false);
  const isAvailable = (material: Material): boolean =>
    !material.filePath || findFileUri(services, material) !== null;
  const materials = allMaterials.filter(
    (material) => isAvailable(material) && isIncluded(material.id),
  );
  const criterionCount = unit.criterionIds.length;

  async function shareUnit(): Promise<void> {
    const uri = await runJob(t('file.exporting'), (options) =>
      exportUnitFile(services, { unit, materials, includesAnnotations }, options),
    );
    if (!uri) return;
    await services.sharing.shareFile(uri, UNIT_FILE_MIME_TYPE);
    onClose();
  }

  return (
    <Sheet
      title={t('file.share')}
      subtitle={t('file.shareSubtitle')}
      onClose={onClose}
      footer={
        <Button
          fill
          icon={IconShare2}
          label={t('common:action.share')}
          onPress={() => runAction(shareUnit)}
        />
      }
    >
      <Field
        label={t('file.contents')}
        hint={joinDetails(
          unit.title,
          t('materialCount', { count: materials.length }),
          criterionCount > 0 && t('criterionCount', { count: criterionCount }),
        )}
      >
        {allMaterials.length > 0 && (
          <ListCard>
            {allMaterials.map((material) => (
              <CheckboxRow
                key={material.id}
                label={material.title}
                description={describeMaterial(services, material)}
                isChecked={materials.includes(material)}
                disabled={!isAvailable(material)}
                onChange={(isChecked) => setIncluded(material.id, isChecked)}
              />
            ))}
          </ListCard>
        )}
      </Field>
      {materials.some(({ pageRuns }) => pageRuns) && (
        <AnnotationsSwitch value={includesAnnotations} onChange={setIncludesAnnotations} />
      )}
      <Banner tone="success" icon={IconShieldCheck} message={t('file.privacy')} />
    </Sheet>
  );
}
