import IconMessagePlus from '@tabler/icons-react-native/IconMessagePlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  ChipGroup,
  createThemedStyles,
  getToneColors,
  Popover,
  runAction,
  showToast,
  Text,
  Touchable,
  useMenuAnchor,
  useTheme,
} from '@/components/ui';
import { formatDate } from '@/core/i18n/format';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { updateAssessments, type AssessmentChange } from '@/domains/gradebook/assessments';
import { getGradingPeriod } from '@/domains/gradebook/labels';
import { getMarkScale } from '@/domains/gradebook/marks';
import type { MeetingRow } from '@/domains/gradebook/meeting';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import { MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

import { CommentSheet } from '../CommentSheet';
import { useIsReadOnly, useStructure } from '../GradebookProvider';

export interface MeetingCellProps {
  row: MeetingRow;
  periodId: string;
}

/** Returns a function that saves the changes and offers to undo them. */
export function useSaveAssessments(): (changes: AssessmentChange[], message: string) => void {
  const database = useDatabase();
  return (changes, message) => {
    const inverseChanges = updateAssessments(database, changes);
    showToast({ message, onUndo: () => updateAssessments(database, inverseChanges) });
  };
}

export function MarkCell({ row, periodId }: MeetingCellProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const styles = useStyles();
  const { colors } = useTheme();
  const { group } = useStructure();
  const isReadOnly = useIsReadOnly();
  const saveAssessments = useSaveAssessments();
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  const { presentMark, isMasked } = useGradePresenter();
  const { text, label, isFailing, fraction } = presentMark(row.mark);
  const isConfirmed = fraction !== null && !row.isProposed;
  const { foreground, background } = getToneColors(colors, isFailing ? 'error' : 'primary');
  const value = !isMasked && row.isProposed ? `${label}, ${t('meeting.proposed')}` : label;

  function setMark(mark: string | null): void {
    closeMenu();
    runAction(() =>
      saveAssessments([{ studentId: row.student.id, periodId, mark }], t('meeting.saved')),
    );
  }

  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={t('grid.cell', {
          student: row.student.displayName,
          column: t('meeting.officialMark'),
          value,
        })}
        onPress={isReadOnly ? undefined : openMenu}
        hitSlop={4}
        style={[
          styles.mark,
          isConfirmed ? { borderColor: foreground, backgroundColor: background } : styles.proposed,
        ]}
      >
        <Text
          variant="monoStrong"
          style={{ color: isConfirmed || isFailing ? foreground : colors.textSecondary }}
        >
          {text}
        </Text>
      </Touchable>
      {isOpen && (
        <Popover
          title={joinDetails(t('meeting.officialMark'), row.student.displayName)}
          anchorRef={anchorRef}
          onClose={closeMenu}
        >
          <ChipGroup
            label={t('meeting.officialMark')}
            options={getMarkScale(group.curriculumLevel).map(({ mark }) => ({
              value: mark,
              label: mark,
            }))}
            value={isConfirmed ? row.mark : null}
            onChange={setMark}
          />
          {(isConfirmed || isMasked) && (
            <Button
              variant="secondary"
              isCompact
              label={t('meeting.useProposed', { mark: presentMark(row.proposedMark).text })}
              onPress={() => setMark(null)}
            />
          )}
        </Popover>
      )}
    </>
  );
}

export function MissingWorkCell({ row }: Pick<MeetingCellProps, 'row'>): ReactElement | null {
  const { t } = useTranslation('gradebook');
  const styles = useStyles();
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  const { isMasked } = useGradePresenter();
  const count = row.missingActivities.length;
  if (isMasked || count === 0) return null;
  return (
    <>
      <Touchable ref={anchorRef} onPress={openMenu} style={styles.missing}>
        <Badge tone="warning" label={t('meeting.missingCount', { count })} />
      </Touchable>
      {isOpen && (
        <Popover title={t('meeting.missingWork')} anchorRef={anchorRef} onClose={closeMenu}>
          {row.missingActivities.map(({ id, title, date }) => (
            <Text key={id}>{joinDetails(title, formatDate(date, 'short'))}</Text>
          ))}
        </Popover>
      )}
    </>
  );
}

export function CommentCell({ row, periodId }: MeetingCellProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const styles = useStyles();
  const { colors } = useTheme();
  const { terms } = useStructure();
  const isReadOnly = useIsReadOnly();
  const saveAssessments = useSaveAssessments();
  const [isEditing, setIsEditing] = useState(false);
  const text = useGradePresenter().presentText(row.comment);
  const { id: studentId, displayName } = row.student;
  const placeholder = isReadOnly ? '' : t('meeting.addComment');
  return (
    <>
      <Touchable
        aria-label={t('grid.cell', {
          student: displayName,
          column: t('entry.comment'),
          value: text || placeholder,
        })}
        onPress={isReadOnly ? undefined : () => setIsEditing(true)}
        style={styles.comment}
      >
        {text === '' && !isReadOnly && <IconMessagePlus size={16} color={colors.textSecondary} />}
        <Text
          variant="secondary"
          color={text === '' ? 'textSecondary' : 'textPrimary'}
          numberOfLines={3}
          style={styles.commentText}
        >
          {text || placeholder}
        </Text>
      </Touchable>
      {isEditing && (
        <CommentSheet
          title={displayName}
          subtitle={joinDetails(t('meeting.title'), getGradingPeriod(terms, periodId).name)}
          label={t('entry.comment')}
          initialText={row.comment}
          onSave={(comment) =>
            saveAssessments([{ studentId, periodId, comment }], t('meeting.saved'))
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    minWidth: 54,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.small,
  },
  proposed: { borderStyle: 'dashed', borderColor: colors.outline },
  missing: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  comment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  commentText: { flex: 1 },
}));
