import IconBallpen from '@tabler/icons-react-native/IconBallpen';
import IconEraser from '@tabler/icons-react-native/IconEraser';
import IconHighlight from '@tabler/icons-react-native/IconHighlight';
import IconLasso from '@tabler/icons-react-native/IconLasso';
import IconSparkle from '@tabler/icons-react-native/IconSparkle';
import IconPencilMinus from '@tabler/icons-react-native/IconPencilMinus';

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAreControlsHidden } from '@/components/projection/useProjection';
import { IconButton, Popover, useMenuAnchor, usePreference, type Icon } from '@/components/ui';
import type { InkEditor } from '@/domains/ink/editor';
import { insertImage } from '@/domains/ink/insertImage';
import {
  isWritingTool,
  lastWritingToolPreference,
  WRITING_TOOLS,
  writingTools,
  type Tool,
  type WritingTool,
} from '@/domains/ink/tools';
import type { Stroke } from '@/domains/ink/model';
import { spacing } from '@/tokens';

import { IconFountainPen } from './IconFountainPen';
import { ImageButton } from './ImageButton';
import { InkHistoryButtons } from './InkHistoryButtons';
import { CurrentStyleButton, QuickEraserStyle, QuickWritingStyle } from './QuickStyle';
import { ToolbarDivider, ToolbarSurface } from './ToolbarSurface';
import { ToolOptions } from './ToolOptions';

const TOOL_ICONS: Record<Tool, Icon> = {
  fountainPen: IconFountainPen,
  ballpoint: IconBallpen,
  highlighter: IconHighlight,
  fineHighlighter: IconPencilMinus,
  eraser: IconEraser,
  lasso: IconLasso,
  laser: IconSparkle,
};

/** The canvas widths from which each of the four writing tools, and the colors and widths, fit. */
const MIN_WIDTHS = { allTools: 716, quickStyle: 628, historyButtons: 828 };

interface InkToolbarProps {
  editor: InkEditor;
  hasImageTool?: boolean;
  /** For a screen whose header has no `InkHistoryButtons`. */
  hasHistoryButtons?: boolean;
}

/** Floats at the top of its parent, over an `InkCanvas`. Pressing the current tool opens its options. */
export function InkToolbar({
  editor,
  hasImageTool = true,
  hasHistoryButtons = false,
}: InkToolbarProps): ReactElement | null {
  const isHidden = useAreControlsHidden();
  const { t } = useTranslation('ink');
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState<number | null>(null);
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  const currentTool = useStore(editor.state, ({ tool }) => tool);
  const [lastWritingTool] = usePreference(lastWritingToolPreference);
  const writingTool = isWritingTool(currentTool) ? currentTool : lastWritingTool;

  // A narrow toolbar has one pen and one highlighter: the latest of each kind.
  const [latestTools, setLatestTools] = useState<Record<Stroke['kind'], WritingTool>>({
    pen: 'fountainPen',
    highlighter: 'highlighter',
  });
  const { kind } = writingTools[writingTool];
  if (latestTools[kind] !== writingTool) setLatestTools({ ...latestTools, [kind]: writingTool });

  const hasRoomFor = (part: keyof typeof MIN_WIDTHS): boolean =>
    (width ?? Infinity) >= MIN_WIDTHS[part];

  function renderToolButton(tool: Tool): ReactElement {
    const isCurrent = tool === currentTool;
    return (
      <IconButton
        key={tool}
        ref={isCurrent ? anchorRef : undefined}
        icon={TOOL_ICONS[tool]}
        label={t(`tool.${tool}`)}
        isSelected={isCurrent}
        onPress={isCurrent ? openMenu : () => editor.selectTool(tool)}
      />
    );
  }

  function openStyleOptions(): void {
    if (currentTool !== 'eraser') editor.selectTool(writingTool);
    openMenu();
  }

  function renderStyleControls(): ReactElement {
    if (!hasRoomFor('quickStyle')) {
      return (
        <CurrentStyleButton
          tool={currentTool === 'eraser' ? 'eraser' : writingTool}
          onPress={openStyleOptions}
        />
      );
    }
    if (currentTool === 'eraser') return <QuickEraserStyle onOpenOptions={openMenu} />;
    return (
      <QuickWritingStyle
        tool={writingTool}
        onChange={() => editor.selectTool(writingTool)}
        onOpenOptions={openStyleOptions}
      />
    );
  }

  if (isHidden) return null;
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ToolbarSurface aria-label={t('toolbar')} style={width === null && styles.unmeasured}>
        {(hasRoomFor('allTools') ? WRITING_TOOLS : Object.values(latestTools)).map(
          renderToolButton,
        )}
        {renderToolButton('eraser')}
        {renderToolButton('lasso')}
        {hasImageTool && <ImageButton onImport={(image) => insertImage(editor, image)} />}
        {renderToolButton('laser')}
        <ToolbarDivider />
        {renderStyleControls()}
        {hasHistoryButtons && hasRoomFor('historyButtons') && (
          <>
            <ToolbarDivider />
            <InkHistoryButtons editor={editor} />
          </>
        )}
      </ToolbarSurface>
      {hasHistoryButtons && !hasRoomFor('historyButtons') && (
        <ToolbarSurface
          aria-label={t('history')}
          style={[styles.history, { bottom: insets.bottom + spacing.md }]}
        >
          <InkHistoryButtons editor={editor} />
        </ToolbarSurface>
      )}
      {isOpen && (
        <Popover
          title={t(`tool.${currentTool}`)}
          width={340}
          anchorRef={anchorRef}
          onClose={closeMenu}
        >
          <ToolOptions tool={currentTool} onSelectTool={editor.selectTool} />
        </Popover>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  unmeasured: { opacity: 0 },
  history: { position: 'absolute', right: spacing.md },
});
