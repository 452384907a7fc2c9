import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Section, SwitchRow, usePreference } from '@/components/ui';
import { fingerDrawingPreference, shapeSnappingPreference } from '@/domains/ink/tools';

export function FingerDrawingRow({ subtitle }: { subtitle?: string }): ReactElement {
  const { t } = useTranslation('ink');
  const [isEnabled, setIsEnabled] = usePreference(fingerDrawingPreference);
  return (
    <SwitchRow
      title={t('settings.fingerDrawing')}
      subtitle={subtitle}
      value={isEnabled ?? true}
      onChange={setIsEnabled}
    />
  );
}

/** A section of the Settings screen. */
export function StylusSettings(): ReactElement {
  const { t } = useTranslation('ink');
  const [snapsShapes, setSnapsShapes] = usePreference(shapeSnappingPreference);
  return (
    <Section title={t('settings.title')}>
      <ListCard>
        <FingerDrawingRow subtitle={t('settings.fingerDrawingHint')} />
        <SwitchRow
          title={t('settings.shapes')}
          subtitle={t('settings.shapesHint')}
          value={snapsShapes}
          onChange={setSnapsShapes}
        />
      </ListCard>
    </Section>
  );
}
