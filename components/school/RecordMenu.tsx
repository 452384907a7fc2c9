import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, navigateBack } from '@/components/ui';

import { DeleteRecordSheet } from './DeleteRecordSheet';

interface RecordMenuProps {
  kind: 'subject' | 'group';
  record: { id: string; name: string };
  groups: { id: string }[];
  renderEditSheet: (onClose: () => void) => ReactElement;
}

/** The header menu of a subject's or a group's screen, which closes when the record is deleted. */
export function RecordMenu({ renderEditSheet, ...deletion }: RecordMenuProps): ReactElement {
  const { t } = useTranslation(['school', 'common']);
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <MenuButton
        variant="outlined"
        label={t('common:action.moreFor', { name: deletion.record.name })}
        items={[
          {
            label: t(`${deletion.kind}.edit`),
            icon: IconPencil,
            onPress: () => setOpenSheet('edit'),
          },
          {
            label: t('common:action.delete'),
            icon: IconTrash,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'edit' && renderEditSheet(closeSheet)}
      {openSheet === 'delete' && (
        <DeleteRecordSheet {...deletion} onDeleted={navigateBack} onClose={closeSheet} />
      )}
    </>
  );
}
