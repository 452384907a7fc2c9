import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Divider,
  ListRow,
  LoadingState,
  runAction,
  Screen,
  Sheet,
  showError,
  Text,
} from '@/components/ui';
import { useServices } from '@/core/services';
import { spacing } from '@/tokens';

interface Notice {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Empty when the package includes no license file. */
  text: string;
}

/** scripts/buildLicenses.mts writes the file. It is large, so it is evaluated only on this screen. */
async function loadNotices(): Promise<Notice[]> {
  return (await import('@/assets/generated/licenses.json')).default;
}

/** Removes the line breaks and horizontal rules that assume a fixed width. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[-=]{4,}[ \t]*$/gm, '')
    .replace(/(\r?\n){3,}/g, '\n\n')
    .replace(/(\S)[ \t]*\r?\n[ \t]*(?=\S)/g, '$1 ');
}

function NoticeSheet({ notice, onClose }: { notice: Notice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const { name, license, text } = notice;
  return (
    <Sheet title={name} subtitle={license} onClose={onClose}>
      {text ? (
        <Text variant="secondary" selectable>
          {unwrapParagraphs(text)}
        </Text>
      ) : (
        <Button
          variant="tonal"
          label={t('licenses.read')}
          onPress={() =>
            runAction(() => device.openUrl(`https://spdx.org/licenses/${license}.html`))
          }
        />
      )}
    </Sheet>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [notices, setNotices] = useState<Notice[] | null>(null);
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  useEffect(() => void loadNotices().then(setNotices, showError), []);
  return (
    <Screen
      title={t('licenses.title')}
      context={t('about.title')}
      hasBackButton
      isNarrow
      isScrollable={false}
    >
      <Text color="textSecondary">{t('licenses.introduction')}</Text>
      {notices ? (
        <Card fill style={styles.list}>
          <FlashList
            data={notices}
            keyExtractor={({ name }) => name}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                subtitle={item.license}
                onPress={() => setOpenNotice(item)}
              />
            )}
          />
        </Card>
      ) : (
        <LoadingState />
      )}
      {openNotice && <NoticeSheet notice={openNotice} onClose={() => setOpenNotice(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 0, overflow: 'hidden', marginBottom: spacing.xl },
});
