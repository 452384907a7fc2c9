import IconSearch from '@tabler/icons-react-native/IconSearch';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  SearchField,
  Section,
  Text,
} from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useProjectionMode } from '@/core/projectionMode';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { getCurrentYear, listYears } from '@/domains/school/queries';
import {
  MAX_RESULTS_PER_KIND,
  searchRecords,
  type SearchKind,
  type SearchResult,
} from '@/domains/search/search';

import { searchKinds } from './searchKinds';

function ResultSection({
  kind,
  results,
}: {
  kind: SearchKind;
  results: SearchResult[];
}): ReactElement {
  const { t } = useTranslation('search');
  const { icon, accent, getPath } = searchKinds[kind];

  /** An event opens in the timetable, which is a tab below this screen. */
  function openResult(result: SearchResult): void {
    if (kind === 'event') router.dismissTo(getPath(result));
    else router.navigate(getPath(result));
  }

  return (
    <Section title={t(`kind.${kind}`)}>
      <ListCard>
        {results.map((result) => (
          <ListRow
            key={result.id}
            leading={<IconTile icon={icon} accent={accent} />}
            title={result.title}
            subtitle={joinDetails(
              result.parentTitle,
              result.group?.name,
              result.date && formatDate(result.date, 'medium'),
            )}
            onPress={() => openResult(result)}
          />
        ))}
      </ListCard>
      {results.length === MAX_RESULTS_PER_KIND && (
        <Text variant="secondary" color="textSecondary">
          {t('truncated', { maxCount: MAX_RESULTS_PER_KIND })}
        </Text>
      )}
    </Section>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const [includesAllYears, setIncludesAllYears] = useState(false);
  const query = useDeferredValue(text.trim().slice(0, MAX_TITLE_LENGTH));
  const currentYear = useLiveQuery(getCurrentYear, toCalendarDate(useCurrentMinute()));
  const hasOtherYears = useLiveQuery(listYears).length > 1;
  const year = includesAllYears ? null : currentYear;
  const isMirrored = useProjectionMode() === 'mirrored';
  const results = useLiveQuery(searchRecords, query, year?.id ?? null).filter(
    ({ kind }) => !isMirrored || kind !== 'student',
  );
  const resultsByKind = Object.groupBy(results, ({ kind }) => kind);

  return (
    <Screen
      title={t('title')}
      context={hasOtherYears ? (year?.name ?? t('allYears')) : undefined}
      hasBackButton
      isNarrow
    >
      <SearchField label={t('placeholder')} value={text} onChangeText={setText} autoFocus />
      {query === '' && (
        <EmptyState icon={IconSearch} title={t('intro.title')} message={t('intro.message')} />
      )}
      {query !== '' && results.length === 0 && (
        <EmptyState
          icon={IconSearch}
          accent="slate"
          title={t('empty.title')}
          message={t('empty.message', { query })}
        />
      )}
      {(Object.keys(searchKinds) as SearchKind[]).map(
        (kind) =>
          resultsByKind[kind] && (
            <ResultSection key={kind} kind={kind} results={resultsByKind[kind]} />
          ),
      )}
      {query !== '' && hasOtherYears && year && (
        <Button
          variant="secondary"
          label={t('searchAllYears')}
          onPress={() => setIncludesAllYears(true)}
        />
      )}
    </Screen>
  );
}
