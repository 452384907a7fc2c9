import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import packages from '@/assets/licenses.json';
import { ListCard, ListRow, runAction, Screen, Section, Text } from '@/components/ui';
import { useServices } from '@/core/services';

/** A package may have several licenses, such as one for its code and one for its font. */
function listLicenseIds(expression: string): string[] {
  return expression.split(/[()]| AND | OR /).filter(Boolean);
}

const licenseIds = [...new Set(packages.flatMap(({ license }) => listLicenseIds(license)))].sort();

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  return (
    <Screen title={t('licenses.title')} context={t('about.title')} hasBackButton isNarrow>
      <Text color="textSecondary">{t('licenses.introduction')}</Text>
      {licenseIds.map((licenseId) => (
        <Section
          key={licenseId}
          title={licenseId}
          action={{
            label: t('licenses.read'),
            onPress: () =>
              runAction(() => device.openUrl(`https://spdx.org/licenses/${licenseId}.html`)),
          }}
        >
          <ListCard>
            {packages
              .filter(({ license }) => listLicenseIds(license).includes(licenseId))
              .map(({ name, copyright }) => (
                <ListRow key={name} title={name} subtitle={copyright} />
              ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
