import IconArrowForward from '@tabler/icons-react-native/IconArrowForward';
import IconCursorText from '@tabler/icons-react-native/IconCursorText';
import IconExternalLink from '@tabler/icons-react-native/IconExternalLink';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconWriting from '@tabler/icons-react-native/IconWriting';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/notebooks/ExportSheet';
import { PromptSheet, showToast, type MenuItems } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { getNotebook } from '@/domains/notebooks/queries';
import { deleteMaterial, renameMaterial, restoreMaterial } from '@/domains/units/repository';
import type { Material } from '@/domains/units/schema';

import { LinkSheet } from './LinkSheet';
import { findFileUri, openExternally, shareAnnotatedPdf, shareOriginal } from './materialActions';
import { MoveMaterialSheet } from './MoveMaterialSheet';
import { NoteSheet } from './NoteSheet';

type SheetName = 'edit' | 'rename' | 'move' | 'exportNotebook';

interface MaterialMenuOptions {
  isReadOnly: boolean;
  /** Listed before Delete. */
  extraItems?: MenuItems;
  onDeleted?: () => void;
}

interface MaterialMenu {
  items: MenuItems;
  /** The open sheet, which the caller renders. */
  sheet: ReactNode;
  /** Set for a link or a note that may be changed. */
  openEditor: (() => void) | undefined;
}

/** The actions on a material, shared by its row and its viewer. */
export function useMaterialMenu(material: Material, options: MaterialMenuOptions): MaterialMenu {
  const { t } = useTranslation(['units', 'common']);
  const services = useServices();
  const { database } = services;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { id, kind, title, url, notebookId, pageRuns } = material;
  const notebook = useLiveQuery(getNotebook, notebookId ?? '');
  const isEditable = kind === 'link' || kind === 'note';
  const openEditor = isEditable && !options.isReadOnly ? () => setSheetName('edit') : undefined;
  const slidesUri = kind === 'slides' && findFileUri(services, material);

  function deleteWithUndo(): void {
    deleteMaterial(database, id);
    options.onDeleted?.();
    showToast({
      message: t(notebookId ? 'material.removed' : 'deleted', { title }),
      onUndo: () => restoreMaterial(database, id),
    });
  }

  const readItems: MenuItems = [
    !!url && {
      label: t('link.openInBrowser'),
      icon: IconExternalLink,
      onPress: () => services.device.openUrl(url),
    },
    !!slidesUri && {
      label: t('viewer.openExternally'),
      icon: IconExternalLink,
      onPress: () => openExternally(services, slidesUri, title),
    },
    !!pageRuns && {
      label: t('viewer.exportAnnotated'),
      icon: IconWriting,
      onPress: () => shareAnnotatedPdf(services, material),
    },
    {
      label: t(pageRuns ? 'viewer.shareOriginal' : 'common:action.share'),
      icon: IconShare2,
      onPress: () =>
        notebookId ? setSheetName('exportNotebook') : shareOriginal(services, material),
    },
  ];

  const writeItems: MenuItems = [
    openEditor
      ? { label: t('common:action.edit'), icon: IconPencil, onPress: openEditor }
      : {
          label: t('common:action.rename'),
          icon: IconCursorText,
          onPress: () => setSheetName('rename'),
        },
    ...(options.extraItems ?? []),
    {
      label: t('material.moveToUnit'),
      icon: IconArrowForward,
      onPress: () => setSheetName('move'),
    },
    {
      label: t(notebookId ? 'material.remove' : 'common:action.delete'),
      icon: IconTrash,
      isDestructive: true,
      onPress: deleteWithUndo,
    },
  ];

  const onClose = (): void => setSheetName(null);
  const EditSheet = kind === 'link' ? LinkSheet : NoteSheet;
  const sheets: Record<SheetName, ReactNode> = {
    edit: <EditSheet unitId={material.unitId} material={material} onClose={onClose} />,
    rename: (
      <PromptSheet
        title={t('common:action.rename')}
        label={t('unit.title')}
        initialValue={title}
        onSubmit={(newTitle) => renameMaterial(database, material, newTitle)}
        onClose={onClose}
      />
    ),
    move: <MoveMaterialSheet material={material} onClose={onClose} />,
    exportNotebook: notebook && <ExportSheet notebook={notebook} onClose={onClose} />,
  };

  return {
    items: options.isReadOnly ? readItems : [...readItems, ...writeItems],
    sheet: sheetName && sheets[sheetName],
    openEditor,
  };
}
