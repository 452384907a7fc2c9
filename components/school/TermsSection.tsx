import IconFlag from '@tabler/icons-react-native/IconFlag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListCard, ListRow, Section } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { containsDate } from '@/domains/planner/dateRanges';
import { listTerms } from '@/domains/school/queries';
import type { SchoolYear } from '@/domains/school/schema';

import { YearSheet } from './YearSheet';

/** The terms of an unarchived year. Each row opens the form with their dates. */
export function TermsSection({
  year,
  today,
}: {
  year: SchoolYear;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation(['school', 'common', 'home']);
  const terms = useLiveQuery(listTerms, year.id);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={t('year.termsOf', { name: year.name })}>
      <ListCard>
        {terms.map((term) => (
          <ListRow
            key={term.id}
            title={t('common:term', { index: term.index })}
            subtitle={`${formatDate(term.startDate, 'short')} – ${formatDate(term.endDate, 'short')}`}
            leading={<IconTile icon={IconFlag} accent="indigo" />}
            trailing={containsDate(term, today) && <Badge label={t('home:now')} tone="primary" />}
            onPress={() => setIsEditing(true)}
          />
        ))}
      </ListCard>
      {isEditing && <YearSheet year={year} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
