import IconCloud from '@tabler/icons-react-native/IconCloud';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Column,
  createThemedStyles,
  IconTile,
  ListCard,
  NotebookCover,
  Row,
  Text,
  type Icon,
} from '@/components/ui';
import { radii, shadows, spacing, type AccentName } from '@/tokens';

function DottedLink(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {[0.3, 0.6, 0.3].map((opacity, index) => (
        <View key={index} style={[styles.dot, { opacity }]} />
      ))}
    </Row>
  );
}

/** The same notebooks on a tablet and on a phone, joined through a cloud. */
function DevicesIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="sm" justify="center">
      <Row gap="sm" justify="center" style={[styles.device, styles.tablet]}>
        <NotebookCover color="blue" width={38} />
        <NotebookCover color="green" width={38} />
      </Row>
      <DottedLink />
      <IconTile icon={IconCloud} size={48} isFilled />
      <DottedLink />
      <Column gap="xs" align="center" justify="center" style={[styles.device, styles.phone]}>
        <NotebookCover color="blue" width={22} />
        <NotebookCover color="green" width={22} />
      </Column>
    </Row>
  );
}

interface ExplanationRowProps {
  icon: Icon;
  accent: AccentName;
  title: string;
  message: string;
}

/** Unlike `ListRow`, it never cuts its text short. */
export function ExplanationRow({
  icon,
  accent,
  title,
  message,
}: ExplanationRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start" style={styles.explanation}>
      <IconTile icon={icon} accent={accent} />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

export function PrivacyRow(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <ExplanationRow
      icon={IconShieldLock}
      accent="amber"
      title={t('intro.privacyTitle')}
      message={t('intro.privacyMessage')}
    />
  );
}

export function ProvidersRow(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <ExplanationRow
      icon={IconCloud}
      accent="cyan"
      title={t('help.providersTitle')}
      message={t('help.providersMessage')}
    />
  );
}

/** What a teacher should know before turning sync on. */
export function SyncIntroduction(): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  return (
    <Column gap="xl" style={styles.introduction}>
      <DevicesIllustration />
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {t('intro.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('intro.message')}
        </Text>
      </Column>
      <ListCard>
        <PrivacyRow />
        <ExplanationRow
          icon={IconFolder}
          accent="blue"
          title={t('intro.folderTitle')}
          message={t('intro.folderMessage')}
        />
        <ExplanationRow
          icon={IconWifiOff}
          accent="green"
          title={t('intro.offlineTitle')}
          message={t('intro.offlineMessage')}
        />
        <ProvidersRow />
      </ListCard>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  introduction: { paddingTop: spacing.sm },
  explanation: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  device: {
    borderWidth: 3,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  tablet: { width: 118, height: 86, borderRadius: radii.input },
  phone: { width: 46, height: 86, borderRadius: 11 },
  dot: { width: 5, height: 5, borderRadius: radii.pill, backgroundColor: colors.primaryText },
}));
