import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconHandClick from '@tabler/icons-react-native/IconHandClick';
import IconX from '@tabler/icons-react-native/IconX';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  hideToast,
  IconButton,
  IconIllustration,
  Row,
  runAction,
  Text,
  useOverlayStore,
  useWindowLayout,
} from '@/components/ui';
import { joinDetails } from '@/core/text';
import { isInvalidDraft } from '@/domains/gradebook/entry';
import { getPeriodActivities, getRecordGrade } from '@/domains/gradebook/gradebook';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Activity, Student } from '@/domains/gradebook/schema';
import { spacing } from '@/tokens';

import { CommentSheet } from '../CommentSheet';
import { useRecord, useStructure } from '../GradebookProvider';
import { useEntry, useEntryState } from './EntryProvider';
import { HardwareKeyboardInput } from './HardwareKeyboardInput';
import { DigitKeys, NextKeys, ShortcutKeys } from './KeypadKeys';
import { useUndo } from './useUndo';

/** Below this window height the keys take their minimum size. */
const TALL_WINDOW_HEIGHT = 800;

export interface Selection {
  student: Student;
  activity: Activity;
}

export function useSelection(): Selection | null {
  const structure = useStructure();
  const cell = useEntryState((state) => state.cell);
  const { scope } = useEntry();
  // Only the page of a withdrawn student shows their cells.
  const student = [
    ...structure.students,
    ...(scope.studentId ? structure.withdrawnStudents : []),
  ].find(({ id }) => id === cell?.studentId);
  const activity = getPeriodActivities(structure, scope.periodId).find(
    ({ id }) => id === cell?.activityId,
  );
  return student && activity ? { student, activity } : null;
}

/**
 * `panel` is a card beside the grid. The others are docked: `stacked` under a phone's content,
 * `split` under a tablet's, and `side` beside that of a phone in landscape.
 */
type KeypadLayout = 'panel' | 'stacked' | 'split' | 'side';

export function Keypad({
  student,
  activity,
  layout,
}: Selection & { layout: KeypadLayout }): ReactElement {
  const { t } = useTranslation('gradebook');
  const entry = useEntry();
  const { presentGrade, presentText } = useGradePresenter();
  const { students } = useStructure();
  const { height } = useWindowLayout();
  const draft = useEntryState((state) => state.draft);
  const hasOverlay = useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
  const [isCommenting, setIsCommenting] = useState(false);
  const savedGrade = getRecordGrade(useRecord(student.id), activity.id);
  const grade = presentGrade(savedGrade);
  const isInvalid = isInvalidDraft(draft);
  const position = t('entry.position', {
    position: students.indexOf(student) + 1,
    total: students.length,
  });
  // The title is what Next changes.
  const [context, title] = entry.scope.studentId
    ? [student.displayName, activity.title]
    : [joinDetails(position, activity.title), student.displayName];
  const draftColor = isInvalid ? 'error' : 'primaryText';

  // A toast could cover the keys, and its Undo could be taken for the keypad's.
  useEffect(() => hideToast(), []);

  const value = (
    <Text
      variant="monoLarge"
      color={draft === null ? 'textPrimary' : draftColor}
      aria-live="polite"
      numberOfLines={1}
    >
      {draft === null ? grade.text : presentText(draft || ' ')}
    </Text>
  );
  const display = (
    <Column gap="xs">
      <Row gap="sm">
        <Column fill>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {context}
          </Text>
          <Text variant="section" numberOfLines={1}>
            {title}
          </Text>
        </Column>
        {layout !== 'panel' && value}
        {layout !== 'panel' && (
          <IconButton
            icon={IconX}
            label={t('entry.close')}
            onPress={() => runAction(entry.closeEntry)}
            style={styles.close}
          />
        )}
      </Row>
      {layout === 'panel' && value}
      <Text
        role={isInvalid ? 'alert' : undefined}
        variant="caption"
        color={isInvalid ? 'error' : 'textSecondary'}
        numberOfLines={2}
        style={layout === 'panel' ? styles.panelMessage : styles.message}
      >
        {isInvalid ? t('entry.invalid') : grade.comment}
      </Text>
    </Column>
  );
  const shortcutKeys = <ShortcutKeys activity={activity} studentId={student.id} grade={grade} />;
  const digitKeys = (
    <DigitKeys
      grade={grade}
      rowHeight={height < TALL_WINDOW_HEIGHT ? 44 : 50}
      onComment={() => entry.commitDraft() && setIsCommenting(true)}
    />
  );

  return (
    <>
      {layout === 'split' && (
        <Row align="stretch" gap="xl">
          <Column fill justify="space-between">
            {display}
            <Column style={styles.stack}>
              {shortcutKeys}
              <NextKeys />
            </Column>
          </Column>
          <Column fill>{digitKeys}</Column>
        </Row>
      )}
      {layout === 'side' && (
        <Column style={styles.stack}>
          {display}
          {shortcutKeys}
          <Row align="stretch" style={styles.stack}>
            <Column style={styles.digits}>{digitKeys}</Column>
            <NextKeys isVertical />
          </Row>
        </Column>
      )}
      {(layout === 'panel' || layout === 'stacked') && (
        <Column style={styles.stack}>
          {display}
          {shortcutKeys}
          {digitKeys}
          <NextKeys />
        </Column>
      )}
      {!hasOverlay && <HardwareKeyboardInput />}
      {isCommenting && (
        <CommentSheet
          title={student.displayName}
          subtitle={activity.title}
          label={t('entry.comment')}
          initialText={savedGrade.comment}
          onSave={(comment) => entry.editCell({ comment })}
          onClose={() => setIsCommenting(false)}
        />
      )}
    </>
  );
}

function IdlePanel(): ReactElement {
  const { t } = useTranslation(['gradebook', 'common']);
  const { canUndo, undoEdit } = useUndo();
  return (
    <Card align="center" justify="center" gap="sm" style={styles.idle}>
      <IconIllustration icon={IconHandClick} />
      <Text variant="section" align="center">
        {t('entry.idleTitle')}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('entry.idleMessage')}
      </Text>
      {canUndo && (
        <Button
          variant="secondary"
          isCompact
          icon={IconArrowBackUp}
          label={t('common:action.undo')}
          onPress={() => runAction(undoEdit)}
        />
      )}
    </Card>
  );
}

/** The keypad as a card beside the grid. */
export function KeypadPanel(): ReactElement {
  const selection = useSelection();
  return selection ? (
    <Card>
      <Keypad {...selection} layout="panel" />
    </Card>
  ) : (
    <IdlePanel />
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  close: { marginRight: -spacing.sm },
  message: { minHeight: 16 },
  panelMessage: { minHeight: 32 },
  idle: { flexGrow: 3 },
  digits: { flex: 2.2 },
});
