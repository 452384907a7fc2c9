import { FlashList } from '@shopify/flash-list';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconCheckbox from '@tabler/icons-react-native/IconCheckbox';
import IconNote from '@tabler/icons-react-native/IconNote';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  IconButton,
  MenuButton,
  Row,
  Screen,
  SearchField,
  showToast,
  Text,
  Touchable,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatRelativeDate } from '@/core/i18n/format';
import { useServices } from '@/core/services';
import { createTextMatcher } from '@/core/text';
import { convertIdeaToTask, deleteIdea, listIdeas, restoreIdea } from '@/domains/tools/ideas';
import type { Idea } from '@/domains/tools/schema';
import { truncateText } from '@/domains/tools/truncateText';
import { spacing } from '@/tokens';

import { IdeaNote } from './IdeaNote';
import { IdeaSheet } from './IdeaSheet';
import { UnitNoteSheet } from './UnitNoteSheet';

const CELL_PADDING = 6;
const MIN_COLUMN_WIDTH = 320;

type OpenSheet = { name: 'edit'; idea?: Idea } | { name: 'unitNote'; idea: Idea };

function IdeaCard({
  idea,
  onOpenSheet,
}: {
  idea: Idea;
  onOpenSheet: (sheet: OpenSheet) => void;
}): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const { clock, database } = useServices();
  function editIdea(): void {
    onOpenSheet({ name: 'edit', idea });
  }
  function convertToTask(): void {
    convertIdeaToTask(database, idea);
    showToast({ message: t('ideas.taskCreated') });
  }
  function deleteWithUndo(): void {
    deleteIdea(database, idea.id);
    showToast({ message: t('ideas.deleted'), onUndo: () => restoreIdea(database, idea.id) });
  }
  return (
    <Card style={styles.card}>
      <Touchable onPress={editIdea}>
        <IdeaNote text={idea.text} maxLineCount={10} />
      </Touchable>
      <Row justify="space-between" style={styles.cardFooter}>
        <Text variant="label" color="textSecondary">
          {formatRelativeDate(idea.createdAt, clock.now())}
        </Text>
        <MenuButton
          label={t('common:action.moreFor', { name: truncateText(idea.text, 60) })}
          items={[
            { label: t('common:action.edit'), icon: IconPencil, onPress: editIdea },
            { label: t('ideas.toTask'), icon: IconCheckbox, onPress: convertToTask },
            {
              label: t('ideas.toNote'),
              icon: IconNote,
              onPress: () => onOpenSheet({ name: 'unitNote', idea }),
            },
            {
              label: t('common:action.delete'),
              icon: IconTrash,
              isDestructive: true,
              onPress: deleteWithUndo,
            },
          ]}
        />
      </Row>
    </Card>
  );
}

export function IdeasScreen({ groupId }: { groupId: string | null }): ReactElement {
  const { t } = useTranslation('tools');
  const { width } = useWindowLayout();
  const ideas = useLiveQuery(listIdeas);
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const matchesQuery = createTextMatcher(query);
  const matchingIdeas = ideas.filter(({ text }) => matchesQuery(text));
  const newAction = { label: t('ideas.new'), onPress: () => setSheet({ name: 'edit' }) };

  return (
    <Screen
      title={t('name.ideas')}
      context={t('ideas.count', { count: ideas.length })}
      hasBackButton
      isScrollable={false}
      actions={<IconButton variant="primary" icon={IconPlus} {...newAction} />}
    >
      {ideas.length === 0 ? (
        <EmptyState
          icon={IconBulb}
          accent="amber"
          title={t('ideas.emptyTitle')}
          message={t('ideas.emptyMessage')}
          action={newAction}
        />
      ) : (
        <>
          <SearchField label={t('ideas.search')} value={query} onChangeText={setQuery} />
          <View style={styles.grid}>
            <FlashList
              masonry
              numColumns={Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH))}
              data={matchingIdeas}
              keyExtractor={({ id }) => id}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.gridContent}
              renderItem={({ item }) => <IdeaCard idea={item} onOpenSheet={setSheet} />}
              ListEmptyComponent={
                <EmptyState
                  icon={IconSearch}
                  accent="slate"
                  title={t('ideas.noMatchTitle')}
                  message={t('ideas.noMatchMessage')}
                />
              }
            />
          </View>
        </>
      )}
      {sheet?.name === 'edit' && <IdeaSheet idea={sheet.idea} onClose={() => setSheet(null)} />}
      {sheet?.name === 'unitNote' && (
        <UnitNoteSheet idea={sheet.idea} initialGroupId={groupId} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -CELL_PADDING, marginTop: -CELL_PADDING },
  gridContent: { paddingBottom: spacing.xxl },
  card: { margin: CELL_PADDING, padding: 10, paddingBottom: 0 },
  cardFooter: { paddingLeft: spacing.md },
});
