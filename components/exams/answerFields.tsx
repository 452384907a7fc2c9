import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Checkbox,
  Column,
  Field,
  FormTextField,
  IconButton,
  Row,
  SegmentedControl,
  Stepper,
  Text,
} from '@/components/ui';
import {
  EMPTY_OPTION,
  MAX_LINE_COUNT,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  type QuestionFormValues,
} from '@/domains/exams/forms';
import { getOptionLetter } from '@/domains/exams/labels';
import { answerSpaces, type QuestionContent } from '@/domains/exams/schema';

interface AnswerFieldsProps {
  control: Control<QuestionFormValues, unknown, QuestionContent>;
}

function OpenAnswerFields({ control }: AnswerFieldsProps): ReactElement {
  const { t } = useTranslation('exams');
  const label = t('question.answerSpace');
  return (
    <>
      <Field label={label}>
        <Row gap="sm" wrap>
          <View style={styles.growing}>
            <Controller
              control={control}
              name="space"
              render={({ field }) => (
                <SegmentedControl
                  label={label}
                  options={answerSpaces.map((value) => ({
                    value,
                    label: t(`question.space.${value}`),
                  }))}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </View>
          <View style={styles.growing}>
            <Controller
              control={control}
              name="lineCount"
              render={({ field }) => (
                <Stepper
                  label={label}
                  min={0}
                  max={MAX_LINE_COUNT}
                  value={field.value}
                  onChange={field.onChange}
                  formatValue={(count) => t('question.lineCount', { count })}
                />
              )}
            />
          </View>
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="modelAnswer"
        label={t('question.modelAnswer')}
        multiline
        style={styles.shortInput}
      />
    </>
  );
}

function MultipleChoiceFields({ control }: AnswerFieldsProps): ReactElement {
  const { t } = useTranslation('exams');
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  return (
    <Column gap="sm">
      {fields.map((option, index) => {
        const letter = getOptionLetter(index);
        return (
          <Row key={option.id} gap="xs" align="flex-start">
            <View style={styles.besideInput}>
              <Controller
                control={control}
                name={`options.${index}.isCorrect`}
                rules={{ deps: ['options'] }}
                render={({ field }) => (
                  <Checkbox
                    label={t('question.markCorrect', { letter })}
                    isChecked={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </View>
            <FormTextField
              fill
              control={control}
              name={`options.${index}.text`}
              label={t('question.option', { letter })}
            />
            <IconButton
              icon={IconX}
              label={t('question.removeOption', { letter })}
              disabled={fields.length <= MIN_OPTION_COUNT}
              onPress={() => remove(index)}
              style={styles.besideInput}
            />
          </Row>
        );
      })}
      <Row gap="md" justify="space-between">
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          {t('question.correctHint')}
        </Text>
        <Button
          variant="tonal"
          isCompact
          icon={IconPlus}
          label={t('question.addOption')}
          disabled={fields.length >= MAX_OPTION_COUNT}
          onPress={() => append(EMPTY_OPTION)}
        />
      </Row>
    </Column>
  );
}

function TrueFalseFields({ control }: AnswerFieldsProps): ReactElement {
  const { t } = useTranslation('exams');
  return (
    <Field label={t('question.correctAnswer')}>
      <Controller
        control={control}
        name="isTrue"
        render={({ field }) => (
          <SegmentedControl
            label={t('question.correctAnswer')}
            options={[
              { value: 'true', label: t('question.true') },
              { value: 'false', label: t('question.false') },
            ]}
            value={String(field.value)}
            onChange={(value) => field.onChange(value === 'true')}
          />
        )}
      />
    </Field>
  );
}

export const answerFields = {
  open: OpenAnswerFields,
  multipleChoice: MultipleChoiceFields,
  trueFalse: TrueFalseFields,
};

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  shortInput: { minHeight: 68 },
  besideInput: { marginTop: 26 },
  hint: { flex: 1 },
});
