import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BareInput, IconButton, Row, runAction, useTheme } from '@/components/ui';
import { useServices } from '@/core/services';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { createTask } from '@/domains/planner/tasks';
import { spacing } from '@/tokens';

/**
 * A list row that adds a task, linked to `lessonKey` when given, and stays focused for the next.
 * Unsubmitted text is added on blur, on unmount and when the app enters the background.
 */
export function QuickTaskInput({ lessonKey }: { lessonKey?: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const { database, lifecycle } = useServices();
  const { colors } = useTheme();
  const [title, setTitle] = useState('');
  /** Cleared at once by `addTask`, so that a press followed by a blur adds one task. */
  const titleRef = useRef('');

  function changeTitle(text: string): void {
    titleRef.current = text;
    setTitle(text);
  }

  const addTask = useCallback(() => {
    if (titleRef.current.trim() === '') return;
    runAction(() => {
      createTask(database, { title: titleRef.current, lessonKey });
      titleRef.current = '';
      setTitle('');
    });
  }, [database, lessonKey]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe((state) => state === 'background' && addTask());
    return () => {
      unsubscribe();
      addTask();
    };
  }, [lifecycle, addTask]);

  return (
    <Row gap="md" style={styles.row}>
      <IconPlus size={22} color={colors.primaryText} />
      <BareInput
        aria-label={t('quickAdd')}
        placeholder={t('quickAdd')}
        value={title}
        onChangeText={changeTitle}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addTask}
        onBlur={addTask}
        style={styles.input}
      />
      {title.trim() !== '' && (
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
