import IconBookmark from '@tabler/icons-react-native/IconBookmark';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconNote from '@tabler/icons-react-native/IconNote';
import IconPin from '@tabler/icons-react-native/IconPin';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchivedBanner } from '@/components/school/ArchivedBanner';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  runAction,
  Screen,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { Columns } from '@/components/ui/Columns';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { formatTimeRange } from '@/domains/planner/agenda';
import {
  EMPTY_CONTENT,
  getLastClassNote,
  getResumePoint,
  updateLesson,
} from '@/domains/planner/lessons';
import {
  getAdjacentOccurrences,
  getOccurrence,
  isTakingPlace,
  type AdjacentOccurrences,
  type Occurrence,
} from '@/domains/planner/occurrences';
import { spacing } from '@/tokens';

import { LessonMenu } from './LessonMenu';
import { MaterialsSection, TasksSection } from './LessonResources';
import { openClassMode } from './navigation';
import { PlanFields } from './PlanFields';
import { formatResumePoint } from './resumeText';
import { UnscheduledPlanScreen, type LessonScreenProps } from './UnscheduledPlanScreen';

interface OccurrenceProps {
  occurrence: Occurrence;
  onKeyChange: LessonScreenProps['onKeyChange'];
}

/** The date, time and state of the lesson, between the buttons to its neighbors. */
function LessonStepper({
  occurrence,
  previous,
  next,
  onKeyChange,
}: OccurrenceProps & AdjacentOccurrences): ReactElement {
  const { t } = useTranslation('planner');
  const { date, room, status, slotId, lesson } = occurrence;
  const hasBadges = status !== 'planned' || !slotId || lesson?.isPinned;
  return (
    <Card style={{ padding: spacing.sm }}>
      <Row gap="xs">
        <IconButton
          icon={IconChevronLeft}
          label={t('lesson.previous')}
          disabled={!previous}
          onPress={() => previous && onKeyChange(previous.key)}
        />
        <Column fill align="center" style={{ paddingVertical: spacing.xs }}>
          <Text variant="section" align="center">
            {formatDate(date, 'full')}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {joinDetails(formatTimeRange(occurrence), room)}
          </Text>
          {hasBadges && (
            <Row gap="xs" justify="center" wrap style={{ paddingTop: spacing.xs }}>
              {status !== 'planned' && (
                <Badge
                  tone={status === 'done' ? 'success' : 'primary'}
                  label={t(`status.${status}`)}
                />
              )}
              {!slotId && <Badge label={t('status.extra')} />}
              {lesson?.isPinned && <Badge icon={IconPin} label={t('status.pinned')} />}
            </Row>
          )}
        </Column>
        <IconButton
          icon={IconChevronRight}
          label={t('lesson.next')}
          disabled={!next}
          onPress={() => next && onKeyChange(next.key)}
        />
      </Row>
    </Card>
  );
}

function LessonNotices({
  occurrence,
  previous,
}: {
  occurrence: Occurrence;
  previous: Occurrence | null;
}): ReactElement {
  const { t } = useTranslation('planner');
  const database = useDatabase();
  const { key, group, isCancelled, isOnDayOff } = occurrence;
  const resumePoint = useLiveQuery(getResumePoint, key);
  const isResumeRecent = [occurrence, previous].some(
    (candidate) => candidate?.lesson?.id === resumePoint?.progress.lessonId,
  );
  const resumeText = isResumeRecent && formatResumePoint(resumePoint);
  const note = useLiveQuery(getLastClassNote, key);
  const lastHomework = previous?.lesson?.homework.trim();
  const restoreAction = {
    label: t('lesson.restore'),
    onPress: () => runAction(() => updateLesson(database, key, { isCancelled: false })),
  };
  return (
    <>
      <ArchivedBanner year={group.year} />
      {isCancelled && (
        <Banner
          tone="neutral"
          message={t('lesson.cancelledNotice')}
          action={group.year.isArchived ? undefined : restoreAction}
        />
      )}
      {isOnDayOff && <Banner tone="warning" message={t('lesson.dayOffNotice')} />}
      {previous && !!lastHomework && (
        <Banner
          icon={IconHistory}
          title={t('lesson.lastHomework', { date: formatDate(previous.date, 'weekdayDayMonth') })}
          message={lastHomework}
        />
      )}
      {!!resumeText && <Banner tone="neutral" icon={IconBookmark} message={resumeText} />}
      {!!note && (
        <Banner tone="neutral" icon={IconNote} message={t('lesson.classNote', { note })} />
      )}
    </>
  );
}

function OccurrenceScreen({ occurrence, onKeyChange }: OccurrenceProps): ReactElement {
  const { t } = useTranslation('planner');
  const database = useDatabase();
  const { isTablet } = useWindowLayout();
  const { key, group, lesson, status } = occurrence;
  const adjacent = useLiveQuery(getAdjacentOccurrences, key);
  const contentProps = {
    lessonKey: key,
    content: lesson ?? EMPTY_CONTENT,
    isReadOnly: group.year.isArchived,
  };
  const startButton = !group.year.isArchived && isTakingPlace(occurrence) && (
    <Button
      fill={!isTablet}
      icon={IconPlayerPlayFilled}
      label={t(status === 'planned' ? 'lesson.start' : 'lesson.resume')}
      onPress={() => runAction(() => openClassMode(database, key))}
    />
  );
  return (
    <Screen
      hasBackButton
      title={group.name}
      context={group.subject.name}
      actions={
        <>
          {isTablet && startButton}
          <LessonMenu occurrence={occurrence} onKeyChange={onKeyChange} />
        </>
      }
      footer={!isTablet && startButton}
    >
      <Columns
        start={
          <>
            <LessonStepper occurrence={occurrence} {...adjacent} onKeyChange={onKeyChange} />
            <LessonNotices occurrence={occurrence} previous={adjacent.previous} />
            <PlanFields key={key} {...contentProps} />
          </>
        }
        end={
          <>
            <MaterialsSection
              {...contentProps}
              groupId={group.id}
              suggestedUnitId={adjacent.previous?.lesson?.unitId}
            />
            <TasksSection key={key} {...contentProps} lessonId={lesson?.id ?? null} />
          </>
        }
      />
    </Screen>
  );
}

export function LessonScreen(props: LessonScreenProps): ReactElement {
  const occurrence = useLiveQuery(getOccurrence, props.lessonKey);
  return occurrence ? (
    <OccurrenceScreen occurrence={occurrence} onKeyChange={props.onKeyChange} />
  ) : (
    <UnscheduledPlanScreen {...props} />
  );
}
