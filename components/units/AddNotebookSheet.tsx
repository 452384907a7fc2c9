import IconPlus from '@tabler/icons-react-native/IconPlus';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MaterialFormProps } from '@/components/materials/LinkSheet';
import { NotebookFormSheet } from '@/components/notebooks/NotebookFormSheet';
import {
  Button,
  Divider,
  ListRow,
  NotebookCover,
  runAction,
  runAfterDismissal,
  Sheet,
  Text,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { listNotebooks } from '@/domains/notebooks/queries';
import { getUnit, listMaterials } from '@/domains/units/queries';
import { addNotebookMaterial } from '@/domains/units/repository';

/** Adds a new notebook to the unit, or one from the library. */
export function AddNotebookSheet({
  unitId,
  onSaved,
  onClose,
}: MaterialFormProps): ReactElement | null {
  const { t } = useTranslation('units');
  const database = useDatabase();
  const groupId = useLiveQuery(getUnit, unitId)?.groupId;
  const addedIds = useLiveQuery(listMaterials, unitId).map(({ notebookId }) => notebookId);
  const notebooks = useLiveQuery(listNotebooks).filter(({ id }) => !addedIds.includes(id));
  const [step, setStep] = useState<'list' | 'dismissing' | 'form'>(
    notebooks.length > 0 ? 'list' : 'form',
  );

  function addNotebook(notebookId: string): void {
    addNotebookMaterial(database, unitId, notebookId);
    onClose();
    onSaved?.();
  }

  function openForm(): void {
    setStep('dismissing');
    runAfterDismissal(() => setStep('form'));
  }

  if (step === 'dismissing') return null;
  if (step === 'form') {
    return <NotebookFormSheet groupId={groupId} onCreated={addNotebook} onClose={onClose} />;
  }
  return (
    <Sheet title={t('kind.notebook')} isFullHeight onClose={onClose}>
      <Button variant="tonal" icon={IconPlus} label={t('add.newNotebook')} onPress={openForm} />
      <Text variant="overline" color="textSecondary">
        {t('add.existingNotebooks')}
      </Text>
      <FlashList
        data={notebooks}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            subtitle={joinDetails(item.group?.name, t('pageCount', { count: item.pageCount }))}
            leading={<NotebookCover color={item.coverColor} width={36} />}
            onPress={() => runAction(() => addNotebook(item.id))}
          />
        )}
      />
    </Sheet>
  );
}
