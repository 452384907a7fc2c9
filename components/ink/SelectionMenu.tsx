import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconClipboard from '@tabler/icons-react-native/IconClipboard';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconCopyPlus from '@tabler/icons-react-native/IconCopyPlus';
import IconCrop from '@tabler/icons-react-native/IconCrop';
import IconCut from '@tabler/icons-react-native/IconCut';
import IconPalette from '@tabler/icons-react-native/IconPalette';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, IconButton, Popover, runAction, useMenuAnchor, useTheme } from '@/components/ui';
import { getPageCamera, toCanvasPoint } from '@/domains/ink/camera';
import type { InkEditor } from '@/domains/ink/editor';
import { clamp, getBounds, intersectRects, toRect, type Size } from '@/domains/ink/geometry';
import { isStroke } from '@/domains/ink/model';
import { getSelectionOutline, getSingleImage, type Selection } from '@/domains/ink/selection';
import {
  copySelection,
  cutSelection,
  deleteSelection,
  duplicateSelection,
  inkClipboard,
  pasteClipboard,
  recolorSelection,
  setCropping,
} from '@/domains/ink/selectionCommands';
import { spacing } from '@/tokens';

import { PaletteGrid } from './ColorPicker';
import { TOOLBAR_HEIGHT, TOOLBAR_INSET, ToolbarSurface } from './ToolbarSurface';

const ESTIMATED_MENU_WIDTH = 232;

interface SelectionProps {
  editor: InkEditor;
  selection: Selection;
}

const SelectionActions = memo(function SelectionActions({ editor, selection }: SelectionProps) {
  const { t } = useTranslation(['ink', 'common']);
  const { colors } = useTheme();
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  const strokes = selection.items.filter(isStroke);
  // Highlighting keeps its color when it is selected along with writing.
  const recolorKind = strokes.some(({ kind }) => kind === 'pen') ? 'pen' : 'highlighter';
  const bindCommand = (command: (editor: InkEditor) => void) => () =>
    runAction(() => command(editor));

  function recolor(color: string): void {
    closeMenu();
    runAction(() => recolorSelection(editor, recolorKind, color));
  }

  if (selection.isCropping) {
    return (
      <Button
        isCompact
        icon={IconCheck}
        label={t('common:action.done')}
        onPress={() => setCropping(editor, false)}
      />
    );
  }
  return (
    <>
      <IconButton icon={IconCut} label={t('selection.cut')} onPress={bindCommand(cutSelection)} />
      <IconButton
        icon={IconCopy}
        label={t('selection.copy')}
        onPress={bindCommand(copySelection)}
      />
      <IconButton
        icon={IconCopyPlus}
        label={t('common:action.duplicate')}
        onPress={bindCommand(duplicateSelection)}
      />
      {strokes.length > 0 && (
        <IconButton
          ref={anchorRef}
          icon={IconPalette}
          label={t('selection.recolor')}
          onPress={openMenu}
        />
      )}
      {getSingleImage(selection.items) && (
        <IconButton
          icon={IconCrop}
          label={t('selection.crop')}
          onPress={() => setCropping(editor, true)}
        />
      )}
      <IconButton
        icon={IconTrash}
        iconColor={colors.error}
        label={t('common:action.delete')}
        onPress={bindCommand(deleteSelection)}
      />
      {isOpen && (
        <Popover title={t('selection.recolor')} anchorRef={anchorRef} onClose={closeMenu}>
          <PaletteGrid kind={recolorKind} value={null} onChange={recolor} />
        </Popover>
      )}
    </>
  );
});

function FloatingActions({
  editor,
  selection,
  size,
}: SelectionProps & { size: Size }): ReactElement | null {
  const { t } = useTranslation('ink');
  const [width, setWidth] = useState(ESTIMATED_MENU_WIDTH);
  const camera = useStore(editor.viewport.motion, (state) => state.camera);
  const isDragging = useStore(editor.state, ({ drag }) => drag !== null);
  const placed = editor.viewport.findPageById(selection.surfaceId);
  if (!placed || isDragging) return null;
  const { corners, rotationHandle } = getSelectionOutline(selection.items, camera.scale);
  const handles = rotationHandle ? [...corners, rotationHandle] : corners;
  const pageCamera = getPageCamera(camera, placed);
  const bounds = getBounds(handles.map((handle) => toCanvasPoint(pageCamera, handle)));
  if (!intersectRects(bounds, toRect(size))) return null;
  const above = bounds.y - spacing.xxl - TOOLBAR_HEIGHT;
  const below = bounds.y + bounds.height + spacing.xxl;
  const position = {
    left: clamp(bounds.x + (bounds.width - width) / 2, spacing.sm, size.width - width - spacing.sm),
    top: Math.min(
      above >= TOOLBAR_INSET ? above : below,
      size.height - TOOLBAR_HEIGHT - spacing.xxxl,
    ),
  };
  return (
    <ToolbarSurface
      aria-label={t('selection.title')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.floating, position]}
    >
      <SelectionActions editor={editor} selection={selection} />
    </ToolbarSurface>
  );
}

/** The actions beside the selection, or Paste when the lasso has selected nothing. */
export function SelectionMenu({
  editor,
  size,
}: {
  editor: InkEditor;
  size: Size;
}): ReactElement | null {
  const { t } = useTranslation('ink');
  const selection = useStore(editor.state, (state) => state.selection);
  const isLasso = useStore(editor.state, ({ tool }) => tool === 'lasso');
  const canPaste = useStore(inkClipboard, ({ items }) => items.length > 0);
  if (selection) return <FloatingActions editor={editor} selection={selection} size={size} />;
  if (!isLasso || !canPaste) return null;
  return (
    <ToolbarSurface aria-label={t('selection.title')} style={[styles.floating, styles.paste]}>
      <Button
        isCompact
        variant="tonal"
        icon={IconClipboard}
        label={t('selection.paste')}
        onPress={() => runAction(() => pasteClipboard(editor))}
      />
    </ToolbarSurface>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute' },
  paste: { top: TOOLBAR_INSET, alignSelf: 'center' },
});
