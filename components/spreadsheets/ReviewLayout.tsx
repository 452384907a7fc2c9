import IconFolderOpen from '@tabler/icons-react-native/IconFolderOpen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsWide } from '@/components/gradebook/layout';
import {
  Banner,
  Button,
  IconButton,
  LoadingState,
  Row,
  runAction,
  Screen,
  SegmentedControl,
} from '@/components/ui';
import { yieldToEventLoop } from '@/core/async';
import { joinDetails } from '@/core/text';
import type { GroupDetails } from '@/domains/school/queries';
import type { Question } from '@/domains/spreadsheets/mapping';
import type { Sheet } from '@/domains/spreadsheets/workbook';
import { spacing } from '@/tokens';

const steps = ['mapping', 'preview'] as const;

export type ReviewStep = (typeof steps)[number];

/** What the reviews of a table and of a rubric share. */
export interface ReviewContext {
  /** Empty for a file received by "Open with". */
  fileName: string;
  sheet: Sheet;
  headerRowNumber: number | null;
  group: GroupDetails | null;
  hasGroups: boolean;
  layoutQuestions: Question[];
  sourceFields: ReactNode;
  /** Undefined until the first review of the file has chosen where to start. */
  step: ReviewStep | undefined;
  onStepChange: (step: ReviewStep) => void;
  onPickFile: () => void;
}

interface ReviewLayoutProps {
  context: ReviewContext;
  questions: Question[];
  /** Starts at the mapping even without `questions`. */
  isMappingIncomplete?: boolean;
  mappingFields: ReactNode;
  preview: ReactNode;
  /** Undefined disables Confirm. */
  onConfirm: (() => void) | undefined;
}

/** The mapping beside its preview or, in a narrow window, as two steps. A clean file starts at the second. */
export function ReviewLayout({
  context,
  questions,
  isMappingIncomplete,
  mappingFields,
  preview,
  onConfirm,
}: ReviewLayoutProps): ReactElement {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const isWide = useIsWide();
  const { onStepChange } = context;
  const step =
    context.step ?? (questions.length > 0 || isMappingIncomplete ? 'mapping' : 'preview');
  useEffect(() => onStepChange(step), [onStepChange, step]);
  const [isImporting, setIsImporting] = useState(false);

  async function runImport(): Promise<void> {
    setIsImporting(true);
    try {
      // The import is one synchronous transaction, so its indicator must render first.
      await yieldToEventLoop();
      onConfirm?.();
    } finally {
      setIsImporting(false);
    }
  }

  const confirmButton = (
    <Button
      fill={!isWide}
      label={t('preview.confirm')}
      disabled={!onConfirm || isImporting}
      onPress={() => runAction(runImport)}
      style={styles.confirm}
    />
  );
  const continueButton = (
    <Button fill label={t('common:action.continue')} onPress={() => onStepChange('preview')} />
  );

  return (
    <Screen
      title={isWide ? t('title') : t('shortTitle')}
      context={joinDetails(context.group?.name, context.fileName)}
      hasBackButton
      isScrollable={false}
      actions={
        <>
          <IconButton
            variant="outlined"
            icon={IconFolderOpen}
            label={t('start.chooseAnother')}
            onPress={context.onPickFile}
          />
          {isWide && confirmButton}
        </>
      }
      footer={!isWide && (step === 'mapping' ? continueButton : confirmButton)}
    >
      {!isWide && (
        <SegmentedControl
          label={t('step.label')}
          options={steps.map((value) => ({ value, label: t(`step.${value}`) }))}
          value={step}
          onChange={onStepChange}
        />
      )}
      <Row fill align="stretch" style={styles.panes}>
        {(isWide || step === 'mapping') && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={isWide ? styles.sidePane : styles.pane}
            contentContainerStyle={styles.content}
          >
            {questions.length > 0 && (
              <Banner
                title={t('question.title')}
                message={questions.map((question) => t(`question.${question}`)).join(' ')}
              />
            )}
            {context.sourceFields}
            {mappingFields}
          </ScrollView>
        )}
        {(isWide || step === 'preview') && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.pane}
            contentContainerStyle={styles.content}
          >
            {isImporting ? <LoadingState message={t('preview.importing')} /> : preview}
          </ScrollView>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  confirm: { minWidth: 140 },
  // The panes extend past the screen's inset, so that they do not clip the cards' shadows.
  panes: { marginHorizontal: -spacing.md },
  pane: { flex: 1 },
  sidePane: { width: 404, flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xxl,
  },
});
