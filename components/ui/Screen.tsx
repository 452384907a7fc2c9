import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '@/tokens';

import { AutoScrollView } from './AutoScrollView';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { MAX_TITLE_FONT_SCALE, Text } from './Text';
import { createThemedStyles, useWindowLayout } from './theme';
import { ToastClearance } from './ToastClearance';

/** Goes back, or to Home when the screen was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenHeaderProps {
  title: string;
  /** The small line above the title. */
  context?: string;
  hasBackButton?: boolean;
  /** A small control right after the title, such as a switcher. */
  titleAccessory?: ReactNode;
  /** Buttons at the end of the header. A phone fits two icon buttons. */
  actions?: ReactNode;
}

function ScreenHeader({
  title,
  context,
  hasBackButton,
  titleAccessory,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  return (
    <Row gap="md" style={useStyles().header}>
      {hasBackButton && (
        <IconButton
          variant="outlined"
          icon={IconChevronLeft}
          label={t('action.back')}
          onPress={navigateBack}
        />
      )}
      <Column fill>
        {!!context && (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {context}
          </Text>
        )}
        <Row>
          <Text
            style={{ flexShrink: 1 }}
            role="heading"
            variant={hasBackButton && !isTablet ? 'heading' : 'title'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            numberOfLines={isTablet ? 2 : 3}
          >
            {title}
          </Text>
          {titleAccessory}
        </Row>
      </Column>
      {!!actions && <Row gap="sm">{actions}</Row>}
    </Row>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  /** Set to false when `children` fill the screen with their own list or grid. */
  isScrollable?: boolean;
  /** Limits the width on tablets, for forms, settings and reading. */
  isNarrow?: boolean;
  /** Buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: safe areas, keyboard avoidance, header and scrolling. */
export function Screen({
  isScrollable = true,
  isNarrow,
  footer,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { screenInset, isTablet } = useWindowLayout();
  const widthStyle = [{ paddingHorizontal: screenInset }, isNarrow && styles.narrow];
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={[widthStyle, { paddingTop: isTablet ? spacing.xxl : spacing.md }]}>
          <ScreenHeader {...header} />
        </View>
        {isScrollable ? (
          <AutoScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrollContent, widthStyle]}
          >
            {children}
          </AutoScrollView>
        ) : (
          <View style={[styles.screen, styles.content, widthStyle]}>{children}</View>
        )}
        {!!footer && (
          <Row gap="sm" style={[styles.footer, widthStyle]}>
            {footer}
            <ToastClearance />
          </Row>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 65, paddingBottom: spacing.sm },
  narrow: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  scrollContent: { flexGrow: 1, paddingBottom: 40 },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.xl },
}));
