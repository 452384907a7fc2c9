import IconNote from '@tabler/icons-react-native/IconNote';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openClassMode, openLesson } from '@/components/lessons/navigation';
import { formatResumePoint } from '@/components/lessons/resumeText';
import {
  Button,
  Column,
  createThemedStyles,
  Row,
  runAction,
  Text,
  useTheme,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { formatTimeRange } from '@/domains/planner/agenda';
import { countMinutesUntil } from '@/domains/planner/dateRanges';
import { getLastClassNote, getPlanSummary, getResumePoint } from '@/domains/planner/lessons';
import type { CurrentLesson } from '@/domains/planner/occurrences';
import { applyOpacity, radii, shadows, spacing } from '@/tokens';

const MINUTES_PER_HOUR = 60;

/** The longest name that fits on one line of the card on a small phone. */
const MAX_UNBROKEN_LENGTH = 14;

function preventLineBreaks(name: string): string {
  return name.length <= MAX_UNBROKEN_LENGTH ? name.replaceAll(' ', '\u00a0') : name;
}

export function CurrentLessonCard({
  occurrence,
  isNow,
  nowMs,
}: CurrentLesson & { nowMs: number }): ReactElement {
  const { t } = useTranslation(['home', 'planner']);
  const database = useDatabase();
  const styles = useStyles();
  const { colors } = useTheme();
  const { key, group, date, startTime, endTime, room, lesson, status } = occurrence;
  const resumePoint = useLiveQuery(getResumePoint, key);
  const note = useLiveQuery(getLastClassNote, key);
  const isSameUnit = !lesson?.unitId || lesson.unitId === resumePoint?.material?.unitId;
  const details = joinDetails(
    room,
    (isSameUnit && formatResumePoint(resumePoint)) ||
      getPlanSummary(lesson) ||
      t('planner:status.noPlan'),
  );

  function formatCountdown(): string {
    const count = countMinutesUntil(date, isNow ? endTime : startTime, nowMs);
    if (isNow) return t('minutesLeft', { count });
    if (count < MINUTES_PER_HOUR) return t('startsInMinutes', { count });
    return t('startsInHours', {
      hours: Math.floor(count / MINUTES_PER_HOUR),
      minutes: count % MINUTES_PER_HOUR,
    });
  }

  return (
    <Column gap="md" style={styles.card}>
      <Row gap="sm" justify="space-between" wrap>
        <Row gap="xs" style={styles.pill}>
          {isNow && <View style={styles.dot} />}
          <Text variant="overline" color="onPrimary">
            {joinDetails(t(isNow ? 'now' : 'next'), formatTimeRange(occurrence))}
          </Text>
        </Row>
        <Text variant="mono" color="onPrimary">
          {status === 'done' ? t('planner:status.done') : formatCountdown()}
        </Text>
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="heading" color="onPrimary" numberOfLines={3}>
          {joinDetails(group.subject.name, preventLineBreaks(group.name))}
        </Text>
        <Text color="onPrimary" numberOfLines={3}>
          {details}
        </Text>
      </Column>
      {!!note && (
        <Row gap="sm" align="flex-start" style={styles.note}>
          <IconNote size={18} color={colors.onPrimary} />
          <Text variant="secondary" color="onPrimary" numberOfLines={3} style={styles.noteText}>
            {t('planner:lesson.classNote', { note })}
          </Text>
        </Row>
      )}
      <Row gap="sm" wrap>
        <Button
          variant="inverse"
          icon={IconPlayerPlayFilled}
          label={t(status === 'planned' ? 'planner:lesson.start' : 'planner:lesson.resume')}
          style={styles.button}
          onPress={() => runAction(() => openClassMode(database, key))}
        />
        <Button
          label={t('planner:lesson.title')}
          style={[styles.button, styles.secondaryButton]}
          onPress={() => openLesson(key)}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  // The strongest white tint under which white text keeps a 4.5:1 contrast.
  const tint = applyOpacity(colors.onPrimary, 0.09);
  return {
    card: {
      padding: 18,
      borderRadius: radii.card + 2,
      backgroundColor: colors.primary,
      boxShadow: shadows.primary,
    },
    pill: {
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: tint,
    },
    note: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: tint,
    },
    noteText: { flex: 1 },
    dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
    button: { flexGrow: 1, paddingHorizontal: spacing.md },
    secondaryButton: {
      backgroundColor: tint,
      borderWidth: 1,
      borderColor: applyOpacity(colors.onPrimary, 0.3),
    },
  };
});
