import IconBug from '@tabler/icons-react-native/IconBug';
import IconShare from '@tabler/icons-react-native/IconShare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  ListCard,
  runAction,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '@/components/ui';
import { createExportUri } from '@/core/files';
import { useServices } from '@/core/services';
import { listCrashReports, resetCrashLog } from '@/domains/system/crashReports';

import { useCrashLog } from './useCrashLog';

export function CrashReportsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const services = useServices();
  const logText = useCrashLog();
  const isOn = logText !== null;
  const reports = listCrashReports(logText);

  function resetLog(isEnabled: boolean): void {
    runAction(() => resetCrashLog(services.crashLogFile, isEnabled));
  }

  async function shareReports(): Promise<void> {
    const uri = createExportUri(services, `Pauta ${t('crashReports.title')}`, 'txt');
    await services.files.writeBytes(uri, new TextEncoder().encode(logText ?? ''));
    await services.sharing.shareFile(uri, 'text/plain');
  }

  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        label={t('common:action.delete')}
        onPress={() => resetLog(true)}
      />
      <Button
        fill
        icon={IconShare}
        label={t('common:action.share')}
        onPress={() => runAction(shareReports)}
      />
    </>
  );

  return (
    <Screen
      title={t('crashReports.title')}
      context={t('title')}
      hasBackButton
      isNarrow
      footer={reports.length > 0 && footer}
    >
      <ListCard>
        <SwitchRow
          title={t('crashReports.keep')}
          subtitle={t('crashReports.explanation')}
          value={isOn}
          onChange={resetLog}
        />
      </ListCard>
      {reports.length === 0 ? (
        <EmptyState
          icon={IconBug}
          accent="green"
          title={t('crashReports.emptyTitle')}
          message={t(isOn ? 'crashReports.emptyOn' : 'crashReports.emptyOff')}
        />
      ) : (
        <Section title={t('crashReports.count', { count: reports.length })}>
          <Text variant="secondary" color="textSecondary">
            {t('crashReports.review')}
          </Text>
          <Card>
            <Text variant="mono" selectable>
              {logText}
            </Text>
          </Card>
        </Section>
      )}
    </Screen>
  );
}
