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
  usePreference,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { createExportUri } from '@/core/files';
import { useServices } from '@/core/services';
import {
  clearCrashReports,
  crashReportsPreference,
  formatCrashReports,
  listCrashReports,
} from '@/domains/system/crashReports';

export function CrashReportsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const services = useServices();
  const [isOn, setIsOn] = usePreference(crashReportsPreference);
  const reports = useLiveQuery(listCrashReports);
  const reportText = formatCrashReports(reports);

  async function shareReports(): Promise<void> {
    const uri = createExportUri(services, `Pauta ${t('crashReports.title')}`, 'txt');
    await services.files.writeBytes(uri, new TextEncoder().encode(reportText));
    await services.sharing.shareFile(uri, 'text/plain');
  }

  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        label={t('common:action.delete')}
        onPress={() => runAction(() => clearCrashReports(services.database))}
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
          onChange={setIsOn}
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
              {reportText}
            </Text>
          </Card>
        </Section>
      )}
    </Screen>
  );
}
