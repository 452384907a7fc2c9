import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, SearchField, Text } from '@/components/ui';
import { createTextMatcher, joinDetails } from '@/core/text';
import type { Criterion } from '@/domains/curriculum/repository';
import { spacing } from '@/tokens';

import { CriterionOption } from './CriterionRow';
import { formatBlockDetails } from './labels';

interface CriterionOptionsProps {
  blockCriteria: Criterion[];
  /** Linked criteria of other subjects, levels or regions. */
  otherCriteria: Criterion[];
  selectedIds: readonly string[];
  onToggle: (criterionId: string) => void;
}

interface Heading {
  id: string;
  title: string;
  description: string;
}

/** Puts each heading before the criteria that have it. */
function groupUnderHeadings(
  criteria: Criterion[],
  getHeading: (criterion: Criterion) => Heading,
): (Heading | Criterion)[] {
  const sections = new Map<string, (Heading | Criterion)[]>();
  for (const criterion of criteria) {
    const heading = getHeading(criterion);
    sections.set(heading.id, [...(sections.get(heading.id) ?? [heading]), criterion]);
  }
  return [...sections.values()].flat();
}

function HeadingRow({ title, description }: Heading): ReactElement {
  return (
    <Column gap="xs" style={styles.heading}>
      <Text role="heading" variant="overline" color="primaryText">
        {title}
      </Text>
      {!!description && (
        <Text variant="label" color="textSecondary">
          {description}
        </Text>
      )}
    </Column>
  );
}

/** Searchable criteria, grouped by specific competence. */
export function CriterionOptions({
  blockCriteria,
  otherCriteria,
  selectedIds,
  onToggle,
}: CriterionOptionsProps): ReactElement {
  const { t } = useTranslation('curriculum');
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const isMatch = ({ code, text, competenceCodes }: Criterion): boolean =>
    matchesQuery([code, text, ...competenceCodes].join(' '));

  const items = [
    ...groupUnderHeadings(otherCriteria.filter(isMatch), ({ block }) => ({
      id: block?.id ?? 'unresolved',
      title: t('picker.otherLinks'),
      description: block ? joinDetails(block.name, formatBlockDetails(block)) : '',
    })),
    ...groupUnderHeadings(blockCriteria.filter(isMatch), ({ specificCompetence: competence }) => ({
      id: competence?.id ?? 'unassigned',
      title: competence ? t('specificCompetence', { code: competence.code }) : t('title'),
      description: competence?.text ?? '',
    })),
  ];

  return (
    <Column fill gap="xs">
      <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
      <View style={styles.list}>
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          getItemType={(item) => ('title' in item ? 'heading' : 'criterion')}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <Text color="textSecondary" align="center" style={styles.heading}>
              {t('picker.noResults')}
            </Text>
          }
          renderItem={({ item }) =>
            'title' in item ? (
              <HeadingRow {...item} />
            ) : (
              <CriterionOption
                criterion={item}
                isChecked={selectedIds.includes(item.id)}
                onToggle={() => onToggle(item.id)}
              />
            )
          }
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: -spacing.md },
  heading: { paddingVertical: spacing.md },
});
