import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconButton,
  ListCard,
  ListRow,
  PromptSheet,
  runAction,
  showToast,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import type { WheelItem } from '@/domains/tools/schema';
import {
  addWheelItems,
  deleteWheelItem,
  listWheelItems,
  renameWheelItem,
  restoreWheelItem,
} from '@/domains/tools/wheel';
import { radii } from '@/tokens';

import { getWheelColor } from '../toolColors';

const SUGGESTION_KEYS = ['music', 'seats', 'game', 'homework', 'outside', 'freeTime'] as const;

export function WheelItemList({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('tools');
  const database = useDatabase();
  const items = useLiveQuery(listWheelItems, groupId);
  const [editedItem, setEditedItem] = useState<WheelItem | 'new' | null>(null);

  function deleteItem({ id }: WheelItem): void {
    deleteWheelItem(database, id);
    showToast({ message: t('wheel.itemDeleted'), onUndo: () => restoreWheelItem(database, id) });
  }

  function addSuggestions(): void {
    addWheelItems(
      database,
      groupId,
      SUGGESTION_KEYS.map((key) => t(`wheel.suggestion.${key}`)),
    );
  }

  const sheetProps = { label: t('wheel.item'), onClose: () => setEditedItem(null) };
  return (
    <>
      <Button
        variant="tonal"
        icon={IconPlus}
        label={t('wheel.addItem')}
        onPress={() => setEditedItem('new')}
      />
      {items.length === 0 ? (
        <Button
          variant="text"
          label={t('wheel.addSuggestions')}
          onPress={() => runAction(addSuggestions)}
        />
      ) : (
        <ListCard>
          {items.map((item, index) => (
            <ListRow
              key={item.id}
              leading={<View style={[styles.swatch, { backgroundColor: getWheelColor(index) }]} />}
              title={item.label}
              onPress={() => setEditedItem(item)}
              control={
                <IconButton
                  icon={IconTrash}
                  label={t('wheel.deleteItem', { label: item.label })}
                  onPress={() => runAction(() => deleteItem(item))}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {editedItem === 'new' && (
        <PromptSheet
          {...sheetProps}
          title={t('wheel.addItem')}
          onSubmit={(label) => addWheelItems(database, groupId, [label])}
        />
      )}
      {editedItem && editedItem !== 'new' && (
        <PromptSheet
          {...sheetProps}
          title={t('wheel.editItem')}
          initialValue={editedItem.label}
          onSubmit={(label) => renameWheelItem(database, editedItem.id, label)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ swatch: { width: 14, height: 14, borderRadius: radii.pill } });
