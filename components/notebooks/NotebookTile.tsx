import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Column,
  COVER_ASPECT_RATIO,
  createThemedStyles,
  IconTile,
  NotebookCover,
  Text,
  Touchable,
} from '@/components/ui';
import { formatRelativeDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import type { NotebookSummary } from '@/domains/notebooks/queries';
import { applyOpacity, spacing } from '@/tokens';

import { openNotebook } from './navigation';

const MIN_WIDTH_FOR_DATE = 130;

interface NotebookTileProps {
  notebook: NotebookSummary;
  width: number;
  /** An icon button beside the title. */
  control?: ReactNode;
}

/** A cover with its title, which opens the notebook. */
export function NotebookTile({ notebook, width, control }: NotebookTileProps): ReactElement {
  const { t } = useTranslation('notebooks');
  const styles = useStyles();
  const nowMs = useCurrentMinute();
  const year = notebook.group?.year;
  const date = year?.isArchived ? year.name : formatRelativeDate(notebook.lastUsedAt, nowMs);
  const details = joinDetails(
    t('pageCount', { count: notebook.pageCount }),
    width >= MIN_WIDTH_FOR_DATE && date,
  );
  return (
    <View style={{ width }}>
      <Touchable onPress={() => openNotebook(notebook.id)} style={styles.tile}>
        <NotebookCover
          color={notebook.coverColor}
          width={width}
          title={notebook.title}
          caption={notebook.group?.name ?? t(`paper.caption.${notebook.paper.type}`)}
        />
        <Column>
          <Text variant="bodyStrong" numberOfLines={1} style={!!control && styles.beforeControl}>
            {notebook.title}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        </Column>
      </Touchable>
      {!!control && (
        <View style={[styles.control, { top: width / COVER_ASPECT_RATIO }]}>{control}</View>
      )}
    </View>
  );
}

export function NewNotebookTile({
  width,
  onPress,
}: {
  width: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('notebooks');
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.newTile, { width }]}>
      <IconTile icon={IconPlus} size={48} />
      <Text variant="bodyStrong" color="primaryText" align="center">
        {t('notebook.new')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { gap: spacing.md },
  beforeControl: { paddingRight: spacing.xl },
  control: { position: 'absolute', right: -spacing.md },
  newTile: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: 6,
    borderTopRightRadius: 16,
    borderBottomRightRadius: 16,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.outline, 0.55),
  },
}));
