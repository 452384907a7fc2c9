import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconCursorText from '@tabler/icons-react-native/IconCursorText';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet, showToast, type MenuItems } from '@/components/ui';
import { useDatabase } from '@/core/services';
import type { UnitDetails } from '@/domains/units/queries';
import { deleteUnit, restoreUnit, updateUnit } from '@/domains/units/repository';

import { CopyUnitSheet } from './CopyUnitSheet';
import { ShareUnitSheet } from './ShareUnitSheet';

type SheetName = 'share' | 'copy' | 'rename';

interface UnitMenu {
  items: MenuItems;
  /** The open sheet, which the caller renders. */
  sheet: ReactNode;
  openShareSheet: () => void;
}

/** The actions on a unit, shared by its row and its screen. */
export function useUnitMenu(
  unit: UnitDetails,
  { extraItems = [], onDeleted }: { extraItems?: MenuItems; onDeleted?: () => void },
): UnitMenu {
  const { t } = useTranslation(['units', 'common']);
  const database = useDatabase();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const onClose = (): void => setSheetName(null);
  const openShareSheet = (): void => setSheetName('share');

  function deleteWithUndo(): void {
    deleteUnit(database, unit.id);
    onDeleted?.();
    showToast({
      message: t('deleted', { title: unit.title }),
      onUndo: () => restoreUnit(database, unit.id),
    });
  }

  const readItems: MenuItems = [
    { label: t('file.share'), icon: IconShare2, onPress: openShareSheet },
    { label: t('copy.toGroup'), icon: IconCopy, onPress: () => setSheetName('copy') },
  ];
  const writeItems: MenuItems = [
    {
      label: t('common:action.rename'),
      icon: IconCursorText,
      onPress: () => setSheetName('rename'),
    },
    ...extraItems,
    {
      label: t('common:action.delete'),
      icon: IconTrash,
      isDestructive: true,
      onPress: deleteWithUndo,
    },
  ];
  const sheets: Record<SheetName, ReactNode> = {
    share: <ShareUnitSheet unit={unit} onClose={onClose} />,
    copy: <CopyUnitSheet unitId={unit.id} onClose={onClose} />,
    rename: (
      <PromptSheet
        title={t('common:action.rename')}
        label={t('unit.title')}
        initialValue={unit.title}
        onSubmit={(title) => updateUnit(database, unit.id, { title })}
        onClose={onClose}
      />
    ),
  };

  return {
    items: unit.group.year.isArchived ? readItems : [...readItems, ...writeItems],
    sheet: sheetName && sheets[sheetName],
    openShareSheet,
  };
}
