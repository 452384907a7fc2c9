import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, ListRow, NotebookCover, Sheet } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { joinDetails } from '@/core/text';
import { listNotebooks } from '@/domains/notebooks/queries';

import type { PageSheetProps } from './PaperSheet';

/** Chooses the notebook that pages move to. */
export function TransferSheet({
  session: { notebook, actions },
  pageIds,
  onClose,
}: PageSheetProps): ReactElement {
  const { t } = useTranslation('notebooks');
  const destinations = useLiveQuery(listNotebooks).filter(
    ({ id, orientation, group }) =>
      id !== notebook.id && orientation === notebook.orientation && !group?.year.isArchived,
  );
  return (
    <Sheet title={t('page.move')} subtitle={t('page.moveHint')} onClose={onClose}>
      {destinations.length === 0 ? (
        <EmptyState
          icon={IconNotebook}
          title={t('page.noDestinationTitle')}
          message={t('page.noDestinationMessage')}
        />
      ) : (
        <ListCard>
          {destinations.map((destination) => (
            <ListRow
              key={destination.id}
              title={destination.title}
              subtitle={joinDetails(
                destination.group?.name,
                t('pageCount', { count: destination.pageCount }),
              )}
              leading={<NotebookCover color={destination.coverColor} width={36} />}
              onPress={() => {
                onClose();
                actions.transferPages(pageIds, destination);
              }}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
