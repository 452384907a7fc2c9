import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  ListCard,
  ListRow,
  MissingState,
  Screen,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { joinDetails } from '@/core/text';
import { proposeGroupName } from '@/domains/school/groupNames';
import { formatCurriculumLevel } from '@/domains/school/labels';
import type { GroupDetails } from '@/domains/school/queries';
import { getSubject } from '@/domains/school/repository';
import { listUnits } from '@/domains/units/queries';

import { ArchivedBanner } from './ArchivedBanner';
import { CardGrid } from './CardGrid';
import { countActiveStudents } from './groupCounts';
import { GroupSheet } from './GroupSheet';
import { NoGroupsState } from './NoGroupsState';
import { RecordMenu } from './RecordMenu';
import { getSubjectIcon } from './subjectIcons';
import { SubjectSheet } from './SubjectSheet';

/** The width of the group's icon, so that the unit titles line up with its name. */
const UNIT_NUMBER_STYLE = { width: 40 };

function GroupCard({ group }: { group: GroupDetails }): ReactElement {
  const { t } = useTranslation('school');
  const units = useLiveQuery(listUnits, group.id);
  const studentCount = useLiveQuery(countActiveStudents, [group.id]);
  const subtitle = joinDetails(
    studentCount > 0
      ? t('count.students', { count: studentCount })
      : formatCurriculumLevel(group.curriculumLevel),
    units.length === 0 ? t('group.noUnits') : t('count.units', { count: units.length }),
  );
  return (
    <ListCard>
      <ListRow
        title={group.name}
        subtitle={subtitle}
        leading={
          <IconTile
            icon={getSubjectIcon(group.subject.icon)}
            accent={group.subject.color}
            isFilled
          />
        }
        onPress={() => router.navigate(`/group/${group.id}`)}
      />
      {units.map((unit, index) => (
        <ListRow
          key={unit.id}
          title={unit.title}
          leading={
            <Text variant="mono" color="textSecondary" align="center" style={UNIT_NUMBER_STYLE}>
              {index + 1}
            </Text>
          }
          onPress={() => router.navigate(`/unit/${unit.id}`)}
        />
      ))}
    </ListCard>
  );
}

interface SubjectScreenProps {
  subjectId: string;
  /** Opens the form of a new group at once. */
  startsWithGroupForm: boolean;
}

export function SubjectScreen({
  subjectId,
  startsWithGroupForm,
}: SubjectScreenProps): ReactElement {
  const { t } = useTranslation('school');
  const { isTablet } = useWindowLayout();
  const subject = useLiveQuery(getSubject, subjectId);
  const [isAddingGroup, setIsAddingGroup] = useState(startsWithGroupForm);
  if (!subject) return <MissingState />;

  const { year, groups } = subject;
  const addAction = {
    icon: IconPlus,
    label: t('group.new'),
    onPress: () => setIsAddingGroup(true),
  };
  const actions = !year.isArchived && (
    <>
      {isTablet && <Button {...addAction} />}
      <RecordMenu
        kind="subject"
        record={subject}
        groups={groups}
        renderEditSheet={(onClose) => (
          <SubjectSheet yearId={year.id} subject={subject} onClose={onClose} />
        )}
      />
    </>
  );
  return (
    <Screen hasBackButton title={subject.name} context={year.name} actions={actions}>
      <ArchivedBanner year={year} />
      {!isTablet && !year.isArchived && groups.length > 0 && (
        <Button variant="tonal" {...addAction} />
      )}
      {groups.length === 0 ? (
        <NoGroupsState subject={subject} onAdd={year.isArchived ? undefined : addAction.onPress} />
      ) : (
        <CardGrid>
          {groups.map((group) => (
            <GroupCard key={group.id} group={group} />
          ))}
        </CardGrid>
      )}
      {isAddingGroup && (
        <GroupSheet
          subjectId={subjectId}
          proposedName={proposeGroupName(groups.at(-1)?.name ?? '')}
          onClose={() => setIsAddingGroup(false)}
        />
      )}
    </Screen>
  );
}
