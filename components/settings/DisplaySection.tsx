import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionField } from '@/components/school/RegionField';
import { Card, Field, Section, SegmentedControl, usePreference } from '@/components/ui';
import { appearancePreference, languagePreference } from '@/domains/settings/preferences';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const [language, setLanguage] = usePreference(languagePreference);
  const [appearance, setAppearance] = usePreference(appearancePreference);
  return (
    <Section title={t('display.title')}>
      <Card gap="lg">
        <RegionField />
        <Field label={t('display.language')}>
          <SegmentedControl
            label={t('display.language')}
            value={language}
            onChange={setLanguage}
            options={[
              { value: 'system', label: t('display.system') },
              { value: 'es', label: 'Español' },
              { value: 'en', label: 'English' },
            ]}
          />
        </Field>
        <Field label={t('display.appearance')}>
          <SegmentedControl
            label={t('display.appearance')}
            value={appearance}
            onChange={setAppearance}
            options={(['system', 'light', 'dark'] as const).map((value) => ({
              value,
              label: t(`display.${value}`),
            }))}
          />
        </Field>
      </Card>
    </Section>
  );
}
