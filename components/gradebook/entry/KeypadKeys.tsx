import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconBackspace from '@tabler/icons-react-native/IconBackspace';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconSquare from '@tabler/icons-react-native/IconSquare';
import IconSquareCheck from '@tabler/icons-react-native/IconSquareCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, runAction } from '@/components/ui';
import { formatDecimal } from '@/core/i18n/format';
import type { Grade } from '@/domains/gradebook/grades';
import type { PresentedGrade } from '@/domains/gradebook/presenter';
import type { Activity } from '@/domains/gradebook/schema';

import { openRubricScoring } from '../navigation';
import { useEntry } from './EntryProvider';
import { Key } from './Key';
import { useUndo } from './useUndo';

const DAILY_WORK_VALUES_TENTHS = [0, 50, 75, 100];

function useEditAndAdvance(): (change: Partial<Grade>) => void {
  const entry = useEntry();
  return (change) => {
    entry.editCell(change);
    entry.selectNext();
  };
}

interface ShortcutKeysProps {
  activity: Activity;
  studentId: string;
  grade: PresentedGrade;
}

/** The one-tap keys of the activity's type and rubric. */
export function ShortcutKeys({
  activity,
  studentId,
  grade,
}: ShortcutKeysProps): ReactElement | null {
  const { t } = useTranslation('gradebook');
  const entry = useEntry();
  const editAndAdvance = useEditAndAdvance();

  function toggleSubmitted(): void {
    if (!entry.commitDraft()) return;
    if (grade.isSubmitted) entry.editCell({ isSubmitted: false });
    else editAndAdvance({ isSubmitted: true, status: null });
  }

  const isDailyWork = activity.type === 'dailyWork';
  const isSubmission = activity.type === 'submission';
  if (!isDailyWork && !isSubmission && !activity.rubricId) return null;
  return (
    <Row style={styles.keys}>
      {isDailyWork &&
        DAILY_WORK_VALUES_TENTHS.map((valueTenths) => {
          const value = formatDecimal(valueTenths / 10);
          return (
            <Key
              key={valueTenths}
              variant="shortcut"
              text={value}
              aria-label={t('entry.quickValue', { value })}
              onPress={() => editAndAdvance({ valueTenths })}
            />
          );
        })}
      {isSubmission && (
        <Key
          variant="action"
          role="checkbox"
          aria-checked={grade.isSubmitted}
          isActive={grade.isSubmitted}
          icon={grade.isSubmitted ? IconSquareCheck : IconSquare}
          text={t('entry.submitted')}
          onPress={toggleSubmitted}
        />
      )}
      {!!activity.rubricId && (
        <Key
          variant="shortcut"
          icon={IconListCheck}
          text={isDailyWork ? undefined : t('entry.rubric')}
          aria-label={t('activity.scoreRubric')}
          onPress={() => openRubricScoring(activity.id, studentId)}
        />
      )}
    </Row>
  );
}

interface DigitKeysProps {
  grade: PresentedGrade;
  rowHeight: number;
  onComment: () => void;
}

export function DigitKeys({ grade, rowHeight, onComment }: DigitKeysProps): ReactElement {
  const { t } = useTranslation(['gradebook', 'common']);
  const entry = useEntry();
  const editAndAdvance = useEditAndAdvance();
  const { canUndo, undoEdit } = useUndo();
  const separator = formatDecimal(0.5).charAt(1);
  const rowProps = { align: 'stretch', style: [styles.keys, { height: rowHeight }] } as const;

  function renderDigits(digits: string): ReactElement[] {
    return [...digits].map((digit) => (
      <Key key={digit} text={digit} onPress={() => entry.typeText(digit)} />
    ));
  }

  function renderStatusKey(status: NonNullable<Grade['status']>): ReactElement {
    const isActive = grade.status === status;
    return (
      <Key
        variant="action"
        role="checkbox"
        aria-checked={isActive}
        aria-label={t(`status.${status}`)}
        text={t(`statusShort.${status}`)}
        isActive={isActive}
        onPress={() => (isActive ? entry.editCell({ status: null }) : editAndAdvance({ status }))}
      />
    );
  }

  return (
    <Column style={styles.keys}>
      <Row {...rowProps}>
        {renderDigits('789')}
        {renderStatusKey('notPresented')}
      </Row>
      <Row {...rowProps}>
        {renderDigits('456')}
        {renderStatusKey('exempt')}
      </Row>
      <Row {...rowProps}>
        {renderDigits('123')}
        <Key
          variant="action"
          icon={IconMessage}
          aria-label={t('entry.comment')}
          isActive={grade.comment !== ''}
          onPress={onComment}
        />
      </Row>
      <Row {...rowProps}>
        <Key
          text={separator}
          aria-label={t('entry.separator')}
          onPress={() => entry.typeText(separator)}
        />
        {renderDigits('0')}
        <Key
          icon={IconBackspace}
          aria-label={t('entry.backspace')}
          onPress={entry.deleteCharacter}
        />
        <Key
          variant="action"
          icon={IconArrowBackUp}
          aria-label={t('common:action.undo')}
          disabled={!canUndo}
          onPress={undoEdit}
        />
      </Row>
    </Column>
  );
}

export function NextKeys({ isVertical }: { isVertical?: boolean }): ReactElement {
  const Layout = isVertical ? Column : Row;
  const { t } = useTranslation('gradebook');
  const entry = useEntry();
  return (
    <Layout fill={isVertical} align="stretch" style={styles.keys}>
      <Button
        variant="secondary"
        isCompact
        label={t('entry.clear')}
        onPress={() => runAction(() => entry.editCell({ valueTenths: null, status: null }))}
      />
      <Button
        fill
        icon={IconArrowDown}
        label={t('entry.next')}
        onPress={() => runAction(entry.selectNext)}
        style={isVertical ? styles.verticalNext : styles.next}
      />
    </Layout>
  );
}

const styles = StyleSheet.create({
  keys: { gap: 6 },
  next: { flexDirection: 'row-reverse' },
  verticalNext: { flexDirection: 'column-reverse', paddingHorizontal: 0 },
});
