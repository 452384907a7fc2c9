import IconChecklist from '@tabler/icons-react-native/IconChecklist';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivitySheet } from '@/components/gradebook/activities/ActivitySheet';
import { openRubricScoring } from '@/components/gradebook/navigation';
import { useDefaultGroup } from '@/components/gradebook/useDefaultGroup';
import {
  Banner,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  MissingState,
  navigateBack,
  Screen,
  Section,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { getRubric, listRubricActivities } from '@/domains/rubrics/repository';
import { formatGroupTitle } from '@/domains/school/labels';

import { RubricSheet } from './form/RubricSheet';
import { formatRubricSize } from './labels';
import { RubricGrid } from './RubricGrid';
import { RubricMenu } from './RubricMenu';

export function RubricScreen({ rubricId }: { rubricId: string }): ReactElement {
  const { t } = useTranslation('rubrics');
  // Unlike `router`, it addresses this screen even when Undo is pressed on another one.
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
  const { isTablet } = useWindowLayout();
  const rubric = useLiveQuery(getRubric, rubricId);
  const activities = useLiveQuery(listRubricActivities, rubricId);
  const defaultGroup = useDefaultGroup();
  const [openSheet, setOpenSheet] = useState<'rubric' | 'activity' | null>(null);
  const isListed = rubric?.deletedAt === null;
  if (!rubric || (!isListed && activities.length === 0)) return <MissingState />;

  const editAction = { icon: IconPencil, label: t('edit'), onPress: () => setOpenSheet('rubric') };
  const footer = isListed && (
    <>
      {isTablet ? (
        <Button fill isCompact variant="secondary" {...editAction} />
      ) : (
        <IconButton variant="outlined" {...editAction} />
      )}
      <Button fill isCompact label={t('createActivity')} onPress={() => setOpenSheet('activity')} />
    </>
  );
  return (
    <Screen
      title={rubric.title}
      context={formatRubricSize(rubric)}
      hasBackButton
      actions={<RubricMenu variant="outlined" rubric={rubric} onDeleted={navigateBack} />}
      footer={footer}
    >
      {!isListed && <Banner message={t('retired')} />}
      <RubricGrid rubric={rubric} />
      <Section title={t('activities')}>
        {activities.length === 0 ? (
          <Text color="textSecondary">{t('noActivities')}</Text>
        ) : (
          <ListCard>
            {activities.map(({ id, title, date, group }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={joinDetails(formatGroupTitle(group), formatDate(date, 'medium'))}
                leading={<IconTile icon={IconChecklist} accent={group.subject.color} />}
                onPress={() => openRubricScoring(id)}
              />
            ))}
          </ListCard>
        )}
      </Section>
      {openSheet === 'rubric' && (
        <RubricSheet
          rubric={rubric}
          groupId={activities.at(-1)?.groupId ?? defaultGroup?.id}
          onSaved={(id) => navigation.setParams({ id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'activity' && (
        <ActivitySheet
          initialValues={{
            title: rubric.title,
            type: 'project',
            rubricId,
          }}
          onCreated={(activityId, values) => values.rubricId && openRubricScoring(activityId)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
