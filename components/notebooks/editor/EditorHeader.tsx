import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasUnsavedInk } from '@/components/ink';
import {
  Column,
  createThemedStyles,
  IconButton,
  navigateBack,
  Row,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { joinDetails } from '@/core/text';
import { spacing } from '@/tokens';

import type { NotebookSession } from '../useNotebookSession';

interface EditorHeaderProps {
  session: NotebookSession;
  pageIndex: number;
  /** A button between Back and the title. */
  leading?: ReactNode;
  children: ReactNode;
}

export function EditorHeader({
  session,
  pageIndex,
  leading,
  children,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation(['notebooks', 'common']);
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const hasUnsavedInk = useHasUnsavedInk();
  const restingStatus = session.isReadOnly ? t('editor.readOnly') : isTablet && t('editor.saved');
  const position =
    pageIndex >= 0 &&
    t('editor.position', { number: pageIndex + 1, count: session.pageIds.length });
  return (
    <Row style={[styles.header, isTablet && styles.tabletHeader]}>
      <IconButton icon={IconChevronLeft} label={t('common:action.back')} onPress={navigateBack} />
      {leading}
      <Column fill style={isTablet && styles.tabletTitle}>
        <Text role="heading" variant="section" numberOfLines={1}>
          {session.notebook.title}
        </Text>
        <Text
          variant="secondary"
          color={hasUnsavedInk ? 'error' : 'textSecondary'}
          numberOfLines={1}
        >
          {hasUnsavedInk
            ? joinDetails(isTablet && position, t('editor.notSaved'))
            : joinDetails(position, restingStatus)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { padding: spacing.xs, borderBottomWidth: 1, borderColor: colors.divider },
  tabletHeader: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  tabletTitle: { paddingHorizontal: spacing.sm },
}));
