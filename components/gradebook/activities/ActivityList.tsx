import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, ListCard, ListRow } from '@/components/ui';
import { countCompletedCells, getPeriodActivities } from '@/domains/gradebook/gradebook';
import { formatActivityDetails } from '@/domains/gradebook/labels';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Activity } from '@/domains/gradebook/schema';
import { spacing } from '@/tokens';

import { useGradebookSelector, useStructure } from '../GradebookProvider';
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
      subtitle={formatActivityDetails(activity, weights)}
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
    <View style={styles.list}>
      <FlashList
        key={periodId}
        data={activities}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ListCard>
              <ActivityRow activity={item} />
            </ListCard>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list extends past the screen's inset, so that it does not clip the cards' shadows.
  list: { flex: 1, marginHorizontal: -spacing.md },
  item: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
