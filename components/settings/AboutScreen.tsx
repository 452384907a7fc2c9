import IconCloudLock from '@tabler/icons-react-native/IconCloudLock';
import IconDeviceTablet from '@tabler/icons-react-native/IconDeviceTablet';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import IconLicense from '@tabler/icons-react-native/IconLicense';
import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueCredits } from '@/components/curriculum/CatalogueCredits';
import {
  Card,
  Column,
  CoversIllustration,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useServices } from '@/core/services';

const privacyPoints = [
  { key: 'tracking', icon: IconEyeOff, accent: 'violet' },
  { key: 'device', icon: IconDeviceTablet, accent: 'blue' },
  { key: 'sync', icon: IconCloudLock, accent: 'cyan' },
  { key: 'permissions', icon: IconMicrophone, accent: 'green' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { runtime } = useServices();
  return (
    <Screen title={t('about.title')} context={t('title')} hasBackButton isNarrow>
      <Column align="center" gap="xs">
        <CoversIllustration title="Pauta" />
        <Text variant="section" align="center">
          {t('about.tagline')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('about.version', { version: runtime.appVersion })}
        </Text>
      </Column>
      <Section title={t('section.privacy')}>
        <Card gap="lg">
          {privacyPoints.map(({ key, icon, accent }) => (
            <Row key={key} gap="md" align="flex-start">
              <IconTile icon={icon} accent={accent} />
              <Column fill>
                <Text variant="bodyStrong">{t(`about.privacy.${key}.title`)}</Text>
                <Text variant="secondary" color="textSecondary">
                  {t(`about.privacy.${key}.text`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Card>
      </Section>
      <Section title={t('about.credits')}>
        <Card>
          <CatalogueCredits />
        </Card>
        <ListCard>
          <ListRow
            leading={<IconTile icon={IconLicense} accent="slate" />}
            title={t('licenses.title')}
            onPress={() => router.push('/settings/licenses')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
