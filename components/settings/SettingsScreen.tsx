import IconBook from '@tabler/icons-react-native/IconBook';
import IconBug from '@tabler/icons-react-native/IconBug';
import IconEraser from '@tabler/icons-react-native/IconEraser';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSettingsRow } from '@/components/backup/BackupSettingsRow';
import { StylusSettings } from '@/components/ink';
import { MirroringSwitchRow } from '@/components/projection/MirroringSwitchRow';
import { SyncSettingsRow } from '@/components/sync/SyncSettingsRow';
import { SyncSwitchRow } from '@/components/sync/SyncSwitchRow';
import {
  Column,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
  useWindowLayout,
} from '@/components/ui';
import { useServices } from '@/core/services';

import { DisplaySection } from './DisplaySection';
import { EraseSheet } from './EraseSheet';
import { LockSwitchRow } from './LockSwitchRow';
import { StorageRow } from './StorageRow';
import { useCrashLog } from './useCrashLog';

const TWO_COLUMN_MIN_WIDTH = 1000;

function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('section.data')}>
      <ListCard>
        <SyncSwitchRow />
        <SyncSettingsRow />
        <BackupSettingsRow />
        <ListRow
          leading={<IconTile icon={IconTrash} accent="slate" />}
          title={t('trash.title')}
          subtitle={t('trash.description')}
          onPress={() => router.push('/trash')}
        />
        <StorageRow />
      </ListCard>
    </Section>
  );
}

function PrivacySection(): ReactElement {
  const { t } = useTranslation('settings');
  const areCrashReportsOn = useCrashLog() !== null;
  return (
    <Section title={t('section.privacy')}>
      <ListCard>
        <LockSwitchRow />
        <MirroringSwitchRow />
        <ListRow
          leading={<IconTile icon={IconBug} accent="amber" />}
          title={t('crashReports.title')}
          subtitle={t(areCrashReportsOn ? 'crashReports.on' : 'crashReports.off')}
          onPress={() => router.push('/settings/crash-reports')}
        />
      </ListCard>
    </Section>
  );
}

function HelpSection(): ReactElement {
  const { t } = useTranslation(['settings', 'guide']);
  const { runtime } = useServices();
  return (
    <Section title={t('section.help')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={IconBook} />}
          title={t('guide:title')}
          subtitle={t('guide:description')}
          onPress={() => router.push('/guide')}
        />
        <ListRow
          leading={<IconTile icon={IconInfoCircle} accent="indigo" />}
          title={t('about.title')}
          subtitle={t('about.version', { version: runtime.appVersion })}
          onPress={() => router.push('/settings/about')}
        />
      </ListCard>
    </Section>
  );
}

function EraseCard(): ReactElement {
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={IconEraser} accent="rose" />}
          title={t('erase.title')}
          titleColor="error"
          subtitle={t('erase.description')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && <EraseSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const hasTwoColumns = useWindowLayout().width >= TWO_COLUMN_MIN_WIDTH;
  const Columns = hasTwoColumns ? Row : Column;
  return (
    <Screen title={t('title')} isNarrow={!hasTwoColumns}>
      <Columns gap={hasTwoColumns ? 'xxl' : 'lg'} align="stretch">
        <Column fill={hasTwoColumns} gap="lg">
          <DataSection />
          <PrivacySection />
          {hasTwoColumns && <EraseCard />}
        </Column>
        <Column fill={hasTwoColumns} gap="lg">
          <HelpSection />
          <DisplaySection />
          <StylusSettings />
          {!hasTwoColumns && <EraseCard />}
        </Column>
      </Columns>
    </Screen>
  );
}
