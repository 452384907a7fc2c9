import { FlashList } from '@shopify/flash-list';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, ListRow, SearchField, Text, useTheme } from '@/components/ui';
import { createTextMatcher } from '@/core/text';
import type { CurriculumBlock } from '@/domains/curriculum/schema';
import { spacing } from '@/tokens';

import { formatBlockDetails } from './labels';

interface BlockListProps {
  blocks: CurriculumBlock[];
  selectedBlockId: string | undefined;
  onSelect: (block: CurriculumBlock) => void;
}

/** Searchable curriculum subjects, as the content of a full-height sheet. */
export function BlockList({ blocks, selectedBlockId, onSelect }: BlockListProps): ReactElement {
  const { t } = useTranslation('curriculum');
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  return (
    <>
      <SearchField label={t('subject.search')} value={query} onChangeText={setQuery} />
      <View style={styles.list}>
        <FlashList
          data={blocks.filter((block) =>
            matchesQuery(`${block.name} ${formatBlockDetails(block)}`),
          )}
          keyExtractor={(block) => block.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text color="textSecondary" align="center">
              {t('subject.noResults')}
            </Text>
          }
          renderItem={({ item: block }) => (
            <ListRow
              title={block.name}
              subtitle={formatBlockDetails(block)}
              trailing={
                block.id === selectedBlockId ? (
                  <IconCheck size={20} color={colors.primaryText} />
                ) : (
                  <View />
                )
              }
              onPress={() => onSelect(block)}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -spacing.lg } });
