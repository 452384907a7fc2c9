import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, shadows, spacing, typography } from '@/tokens';

import { Appear } from './Appear';
import { AutoScrollView } from './AutoScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { createThemedStyles, useWindowLayout } from './theme';
import { useWindowInsets } from './windowInsets';

/** In a lower window, such as a phone in landscape, the keyboard leaves room for the content only. */
const MIN_PINNED_BARS_HEIGHT = 450;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Width of the dialog on tablets. */
  width?: number;
  /** Takes the full height and does not scroll `children`, which hold their own list. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on phones and a centered dialog on tablets. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  width = 520,
  isFullHeight,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, height } = useWindowLayout();
  const insets = useWindowInsets();
  const areBarsPinned = isFullHeight || height >= MIN_PINNED_BARS_HEIGHT;
  const margin = height >= MIN_PINNED_BARS_HEIGHT ? spacing.xl : spacing.xs;
  const frameStyle = isTablet
    ? [styles.dialog, { width, marginBottom: insets.bottom + margin }]
    : [
        styles.bottomSheet,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];
  const header = (
    <Row gap="sm" align="flex-start" style={styles.header}>
      <Column fill style={styles.titles}>
        <Text role="heading" variant="section" numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton icon={IconX} label={t('action.close')} onPress={onClose} />
    </Row>
  );
  const content = (
    <View
      style={[styles.content, !!footer && styles.aboveFooter, isFullHeight && styles.fullHeight]}
    >
      {children}
    </View>
  );
  const buttons = !!footer && (
    <Row gap="sm" align="stretch" style={styles.footer}>
      {footer}
    </Row>
  );

  return (
    <Overlay
      label={title}
      onClose={onClose}
      hasScrim
      // A full-height sheet has its tabs or its search field at the top.
      toastPosition={isFullHeight ? 'aboveSheetFooter' : 'top'}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the frame already leaves free.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { justifyContent: isTablet ? 'center' : 'flex-end' }]}
      >
        <Appear
          offsetY={isTablet ? 12 : 48}
          style={[
            styles.frame,
            frameStyle,
            { marginTop: insets.top + margin },
            isFullHeight && styles.fullHeight,
          ]}
        >
          {areBarsPinned && header}
          {isFullHeight ? (
            content
          ) : (
            <AutoScrollView keyboardShouldPersistTaps="handled">
              {!areBarsPinned && header}
              {content}
              {!areBarsPinned && buttons}
            </AutoScrollView>
          )}
          {areBarsPinned && buttons}
        </Appear>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  frame: { flexShrink: 1, backgroundColor: colors.surface, boxShadow: shadows.floating },
  bottomSheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  dialog: {
    alignSelf: 'center',
    maxWidth: '94%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  fullHeight: { flex: 1 },
  header: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  // Centers the title's first line on the close button.
  titles: {
    paddingTop: (MIN_TARGET_SIZE - typography.section.lineHeight) / 2,
    paddingBottom: spacing.sm,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  aboveFooter: { paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xl },
}));
