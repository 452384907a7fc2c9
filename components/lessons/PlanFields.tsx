import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BareInput, Card, Section, Text } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { updateLesson, type PlanContent } from '@/domains/planner/lessons';
import { spacing, typography } from '@/tokens';

import { useAutosavedText } from './useAutosavedText';

export interface LessonContentProps {
  /** An occurrence key or a lesson id. */
  lessonKey: string;
  content: PlanContent;
  isReadOnly: boolean;
}

function PlanField({
  lessonKey,
  content,
  isReadOnly,
  name,
}: LessonContentProps & { name: 'plan' | 'homework' }): ReactElement {
  const { t } = useTranslation('planner');
  const database = useDatabase();
  const saveText = useCallback(
    (text: string) => updateLesson(database, lessonKey, { [name]: text }),
    [database, lessonKey, name],
  );
  const { text, hasFailed, changeText, flush } = useAutosavedText(content[name], saveText);
  return (
    <Section title={t(`lesson.${name}`)}>
      <Card style={styles.card}>
        <BareInput
          multiline
          aria-label={t(`lesson.${name}`)}
          placeholder={isReadOnly ? undefined : t(`lesson.${name}Placeholder`)}
          readOnly={isReadOnly}
          scrollEnabled={false}
          value={text}
          onChangeText={changeText}
          onBlur={flush}
          style={[styles.input, styles[name]]}
        />
      </Card>
      {hasFailed && (
        <Text role="alert" variant="label" color="error">
          {t('lesson.notSaved')}
        </Text>
      )}
    </Section>
  );
}

/** The plan and the homework, saved as they are typed. */
export function PlanFields(props: LessonContentProps): ReactElement {
  return (
    <>
      <PlanField {...props} name="plan" />
      <PlanField {...props} name="homework" />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  input: {
    padding: spacing.lg,
    lineHeight: typography.body.lineHeight + 2,
    textAlignVertical: 'top',
  },
  plan: { minHeight: 190 },
  homework: { minHeight: 96 },
});
