import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  Appear,
  Column,
  createThemedStyles,
  IconButton,
  ProgressBar,
  Row,
  Text,
} from '@/components/ui';
import { MIN_TARGET_SIZE, spacing } from '@/tokens';

export interface StepPosition {
  /** From 1. */
  number: number;
  total: number;
  onBack: () => void;
}

interface StepFrameProps {
  /** Absent on the welcome screen. */
  position?: StepPosition;
  illustration?: ReactNode;
  title?: string;
  message?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** One centered question, with its buttons fixed below. */
export function StepFrame({
  position,
  illustration,
  title,
  message,
  footer,
  children,
}: StepFrameProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {position && (
          <Row gap="lg" style={[styles.column, styles.header]}>
            <IconButton
              variant="outlined"
              icon={IconChevronLeft}
              label={t('common:action.back')}
              onPress={position.onBack}
            />
            {position.total > 1 && (
              <>
                <Column fill>
                  <ProgressBar
                    fraction={position.number / position.total}
                    label={t('progress', { number: position.number, total: position.total })}
                  />
                </Column>
                <Text
                  variant="mono"
                  color="textSecondary"
                  align="center"
                  style={styles.counter}
                >{`${position.number}/${position.total}`}</Text>
              </>
            )}
          </Row>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.scrollContent]}
        >
          <Appear style={styles.content}>
            {!!illustration && <View style={styles.illustration}>{illustration}</View>}
            {!!title && (
              <Column gap="sm">
                <Text role="heading" variant="title" align="center">
                  {title}
                </Text>
                {!!message && (
                  <Text color="textSecondary" align="center" style={styles.message}>
                    {message}
                  </Text>
                )}
              </Column>
            )}
            {children}
          </Appear>
        </ScrollView>
        <Column gap="xs" style={[styles.column, styles.footer]}>
          {footer}
        </Column>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: 540, alignSelf: 'center', paddingHorizontal: spacing.xl },
  header: { paddingTop: spacing.lg },
  counter: { minWidth: MIN_TARGET_SIZE },
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.lg },
  content: { gap: spacing.xl },
  message: { maxWidth: 420, alignSelf: 'center' },
  illustration: { alignItems: 'center' },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.xl },
}));
