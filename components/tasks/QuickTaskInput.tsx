import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BareInput, IconButton, Row, runAction, useTheme } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { createTask } from '@/domains/planner/tasks';
import { spacing } from '@/tokens';

/** A list row that adds a task, linked to `lessonKey` when given, and stays focused for the next. */
export function QuickTaskInput({ lessonKey }: { lessonKey?: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const database = useDatabase();
  const { colors } = useTheme();
  const [title, setTitle] = useState('');
  const hasTitle = title.trim() !== '';

  function addTask(): void {
    if (!hasTitle) return;
    runAction(() => {
      createTask(database, { title, lessonKey });
      setTitle('');
    });
  }

  return (
    <Row gap="md" style={styles.row}>
      <IconPlus size={22} color={colors.primaryText} />
      <BareInput
        aria-label={t('quickAdd')}
        placeholder={t('quickAdd')}
        value={title}
        onChangeText={setTitle}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addTask}
        style={styles.input}
      />
      {hasTitle && (
        <IconButton
          icon={IconArrowUp}
          label={t('add')}
          iconColor={colors.primaryText}
          onPress={addTask}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  input: { flex: 1, minWidth: 0, minHeight: 50, padding: 0 },
});
