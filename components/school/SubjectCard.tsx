import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Column,
  IconTile,
  ProgressBar,
  Row,
  Text,
  Touchable,
  useTheme,
} from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { joinDetails } from '@/core/text';
import { getUnitProgress } from '@/domains/planner/overview';
import type { GroupDetails } from '@/domains/school/queries';
import type { SubjectDetails } from '@/domains/school/repository';
import { MIN_TARGET_SIZE, spacing } from '@/tokens';

import { countActiveStudents } from './groupCounts';
import { getSubjectIcon } from './subjectIcons';

function GroupProgressRow({
  group,
  today,
}: {
  group: GroupDetails;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation('school');
  const { accents } = useTheme();
  const { currentUnit, unitNumber, unitCount } = useLiveQuery(getUnitProgress, group.id, today);
  const unitLabel =
    currentUnit?.title ??
    (unitCount === 0 ? t('group.noUnits') : t('count.units', { count: unitCount }));
  return (
    <Touchable onPress={() => router.navigate(`/group/${group.id}`)} style={styles.group}>
      <Row gap="sm">
        <Text variant="labelStrong" numberOfLines={1} style={styles.groupName}>
          {group.name}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.unit}>
          {unitLabel}
        </Text>
        {unitCount > 0 && (
          <Text variant="mono" color="textSecondary">{`${unitNumber}/${unitCount}`}</Text>
        )}
      </Row>
      <View aria-hidden>
        <ProgressBar
          fraction={unitCount > 0 ? unitNumber / unitCount : 0}
          label={t('group.unitProgress', { name: group.name })}
          color={accents[group.subject.color]}
        />
      </View>
    </Touchable>
  );
}

/** A subject with how far each of its groups is through its units. */
export function SubjectCard({
  subject,
  today,
}: {
  subject: SubjectDetails;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation('school');
  const { colors } = useTheme();
  const studentCount = useLiveQuery(
    countActiveStudents,
    subject.groups.map(({ id }) => id),
  );
  const groupCount = subject.groups.length;
  return (
    <Card style={groupCount > 0 && styles.cardWithGroups}>
      <Touchable onPress={() => router.navigate(`/subject/${subject.id}`)} style={styles.header}>
        <IconTile
          icon={getSubjectIcon(subject.icon)}
          accent={subject.color}
          size={MIN_TARGET_SIZE}
        />
        <Column fill>
          <Text variant="section" numberOfLines={2}>
            {subject.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              groupCount > 0 ? t('count.groups', { count: groupCount }) : t('subject.noGroups'),
              studentCount > 0 && t('count.students', { count: studentCount }),
            )}
          </Text>
        </Column>
        <IconChevronRight size={18} color={colors.textSecondary} />
      </Touchable>
      {subject.groups.map((group) => (
        <GroupProgressRow key={group.id} group={group} today={today} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithGroups: { paddingBottom: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  group: { minHeight: MIN_TARGET_SIZE, justifyContent: 'flex-end', gap: 6 },
  groupName: { maxWidth: '55%', fontSize: 14 },
  unit: { flex: 1 },
});
