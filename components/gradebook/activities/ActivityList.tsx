import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Divider, ListRow } from '@/components/ui';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { countCompletedCells, getPeriodActivities } from '@/domains/gradebook/gradebook';
import { formatActivityKind } from '@/domains/gradebook/labels';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Activity } from '@/domains/gradebook/schema';

import { useGradebookSelector, useStructure } from '../GradebookProvider';
import { TableCard } from '../table/TableCard';
import { TypeTile } from './TypeTile';

function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const { students, weights } = useStructure();
  const { isMasked, presentText } = useGradePresenter();
  const completedCount = useGradebookSelector((gradebook) =>
    countCompletedCells(gradebook, activity.id),
  );
  const isComplete = !isMasked && completedCount === students.length;
  return (
    <ListRow
      leading={<TypeTile {...activity} />}
      title={activity.title}
      titleColor={activity.guidanceOnly ? 'textSecondary' : 'textPrimary'}
      subtitle={joinDetails(
        formatActivityKind(activity, weights),
        formatDate(activity.date, 'short'),
      )}
      trailing={
        <Badge
          tone={isComplete ? 'success' : 'neutral'}
          label={presentText(`${completedCount}/${students.length}`)}
        />
      }
      onPress={() => router.push(`/activity/${activity.id}`)}
    />
  );
}

/** A period's activities on a phone, the newest first, each opening its own column. */
export function ActivityList({ periodId }: { periodId: string }): ReactElement {
  const activities = [...getPeriodActivities(useStructure(), periodId)].reverse();
  return (
    <TableCard>
      <FlashList
        key={periodId}
        data={activities}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <>
            <ActivityRow activity={item} />
            <Divider />
          </>
        )}
      />
    </TableCard>
  );
}
