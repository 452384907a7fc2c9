import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import type { CatalogueState } from '@/domains/curriculum/hooks';

/** Stands in for the criteria while the catalogue is loading, missing or unreadable. */
export function CatalogueNotice({ status, retry }: CatalogueState): ReactElement {
  const { t } = useTranslation(['curriculum', 'common']);
  if (status === 'missing') {
    return (
      <EmptyState
        icon={IconListCheck}
        accent="slate"
        title={t('missing.title')}
        message={t('missing.message')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <ErrorState
        title={t('failed.title')}
        message={t('failed.message')}
        action={{ label: t('common:action.retry'), onPress: retry }}
      />
    );
  }
  return <LoadingState message={t('loading')} />;
}
