import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useOfferedCatalogues } from '@/domains/curriculum/hooks';
import { listLoadedCatalogues } from '@/domains/curriculum/repository';

import { CatalogueNotice } from './CatalogueNotice';

/** The legal texts and data credits of every catalogue in use on this device. */
export function CatalogueCredits(): ReactElement {
  const { t } = useTranslation('curriculum');
  const catalogue = useOfferedCatalogues();
  const catalogues = useLiveQuery(listLoadedCatalogues);
  if (catalogue.status !== 'ready') return <CatalogueNotice {...catalogue} />;
  return (
    <Column gap="lg">
      <Text color="textSecondary">{t('credits.notice')}</Text>
      {catalogues.map(({ scope, legalReferences, credits }) => (
        <Column key={scope} gap="xs">
          <Text variant="overline" color="textSecondary">
            {scope === 'es' ? t('national') : t('credits.regional')}
          </Text>
          <Text variant="label">{legalReferences.join(' · ')}</Text>
          {credits.map((credit) => (
            <Text key={credit} variant="secondary" color="textSecondary">
              {credit}
            </Text>
          ))}
        </Column>
      ))}
    </Column>
  );
}
