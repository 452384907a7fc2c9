import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Column,
  ProgressBar,
  Row,
  runAction,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { useOfferedCatalogues } from '@/domains/curriculum/hooks';
import {
  getGroupCurriculum,
  listGroupCriteria,
  setGroupCurriculum,
} from '@/domains/curriculum/repository';
import { getGroup } from '@/domains/school/queries';

import { BlockList } from './BlockList';
import { BlockSummary } from './BlockSummary';
import { CatalogueNotice } from './CatalogueNotice';
import { CriterionContent } from './CriterionRow';

const COLLAPSED_CRITERION_COUNT = 3;

interface CoverageProps {
  groupId: string;
  coveredCriterionIds: readonly string[];
}

function Coverage({ groupId, coveredCriterionIds }: CoverageProps): ReactElement {
  const { t } = useTranslation('curriculum');
  const [isExpanded, setIsExpanded] = useState(false);
  const criteria = useLiveQuery(listGroupCriteria, groupId);
  const uncoveredCriteria = criteria.filter(({ id }) => !coveredCriterionIds.includes(id));
  const coveredCount = criteria.length - uncoveredCriteria.length;
  const summary = t('coverage.summary', { coveredCount, count: criteria.length });
  const expandLabel =
    uncoveredCriteria.length > COLLAPSED_CRITERION_COUNT
      ? t('coverage.showAll', { count: uncoveredCriteria.length })
      : t('coverage.showFullText');
  return (
    <>
      <Column gap="sm">
        <ProgressBar fraction={coveredCount / criteria.length} label={summary} />
        <Text variant="label" color={uncoveredCriteria.length > 0 ? 'textSecondary' : 'success'}>
          {summary}
        </Text>
      </Column>
      {uncoveredCriteria.length > 0 && (
        <Column gap="md">
          <Text variant="overline" color="textSecondary">
            {t('coverage.uncovered')}
          </Text>
          {uncoveredCriteria
            .slice(0, isExpanded ? undefined : COLLAPSED_CRITERION_COUNT)
            .map((criterion) => (
              <Row key={criterion.id}>
                <CriterionContent criterion={criterion} isCompact={!isExpanded} />
              </Row>
            ))}
          <Button
            variant="secondary"
            isCompact
            label={isExpanded ? t('coverage.collapse') : expandLabel}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Column>
      )}
    </>
  );
}

/** The group's curriculum subject, and those of its criteria that no unit covers. */
export function UncoveredCriteriaSection(props: CoverageProps): ReactElement {
  const { groupId } = props;
  const { t } = useTranslation('curriculum');
  const database = useDatabase();
  const catalogue = useOfferedCatalogues();
  const [isChoosingBlock, setIsChoosingBlock] = useState(false);
  const { blocks, block } = useLiveQuery(getGroupCurriculum, groupId);
  const isArchived = useLiveQuery(getGroup, groupId)?.year.isArchived;
  const openChooser = isArchived ? undefined : () => setIsChoosingBlock(true);

  function renderContent(): ReactElement {
    if (catalogue.status === 'missing')
      return <Banner tone="neutral" title={t('missing.title')} message={t('missing.message')} />;
    if (catalogue.status !== 'ready') return <CatalogueNotice {...catalogue} />;
    if (!block) {
      return (
        <Card gap="md">
          <Text color="textSecondary">{t('subject.unmatched')}</Text>
          {openChooser && (
            <Button variant="tonal" label={t('subject.choose')} onPress={openChooser} />
          )}
        </Card>
      );
    }
    return (
      <Card gap="lg">
        <BlockSummary block={block} onChange={openChooser} />
        <Coverage {...props} />
      </Card>
    );
  }

  return (
    <Section title={t('title')}>
      {renderContent()}
      {isChoosingBlock && (
        <Sheet
          title={t('subject.title')}
          subtitle={t('subject.hint')}
          isFullHeight
          onClose={() => setIsChoosingBlock(false)}
        >
          <BlockList
            blocks={blocks}
            selectedBlockId={block?.id}
            onSelect={({ id }) =>
              runAction(() => {
                setGroupCurriculum(database, groupId, id);
                setIsChoosingBlock(false);
              })
            }
          />
        </Sheet>
      )}
    </Section>
  );
}
