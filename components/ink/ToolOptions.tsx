import IconColorPicker from '@tabler/icons-react-native/IconColorPicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Column,
  Row,
  SegmentedControl,
  Stepper,
  SwitchRow,
  Text,
  usePreference,
} from '@/components/ui';
import { formatDecimal } from '@/core/i18n/format';
import {
  ERASER_MODES,
  ERASER_RADII,
  eraserPreference,
  isWritingTool,
  WRITING_TOOLS,
  writingTools,
  type Tool,
  type WritingTool,
} from '@/domains/ink/tools';
import { spacing } from '@/tokens';

import { PaletteGrid } from './ColorPicker';
import { CustomColorPicker } from './CustomColorPicker';
import { SizePicker } from './QuickStyle';
import { StrokePreview } from './StrokePreview';
import { FingerDrawingRow } from './StylusSettings';

/** In tenths of a point, so that steps are exact. */
const WIDTH_RANGES = {
  pen: { min: 3, max: 60, step: 1 },
  highlighter: { min: 20, max: 300, step: 5 },
};

interface ToolOptionsProps<SelectedTool> {
  tool: SelectedTool;
  onSelectTool: (tool: Tool) => void;
}

function WritingOptions({ tool, onSelectTool }: ToolOptionsProps<WritingTool>): ReactElement {
  const { t } = useTranslation('ink');
  const { kind, widths, stylePreference } = writingTools[tool];
  const [style, setStyle] = usePreference(stylePreference);
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const variants = WRITING_TOOLS.filter((variant) => writingTools[variant].kind === kind);
  const setColor = (color: string): void => setStyle({ ...style, color });
  return (
    <>
      <SegmentedControl
        label={t('variant')}
        options={variants.map((value) => ({ value, label: t(`tool.${value}`) }))}
        value={tool}
        onChange={onSelectTool}
      />
      <StrokePreview tool={tool} style={style} />
      <Row justify="space-between">
        <SizePicker
          shape="line"
          presets={widths}
          value={style.width}
          onChange={(width) => setStyle({ ...style, width })}
        />
        <Stepper
          label={t('width')}
          value={Math.round(style.width * 10)}
          formatValue={(tenths) => formatDecimal(tenths / 10)}
          onChange={(tenths) => setStyle({ ...style, width: tenths / 10 })}
          {...WIDTH_RANGES[kind]}
        />
      </Row>
      <Column gap="sm">
        <PaletteGrid kind={kind} value={style.color} onChange={setColor} />
        {isCustomOpen ? (
          <CustomColorPicker value={style.color} onChange={setColor} />
        ) : (
          <Button
            isCompact
            variant="secondary"
            icon={IconColorPicker}
            label={t('colorName.custom')}
            onPress={() => setIsCustomOpen(true)}
          />
        )}
      </Column>
    </>
  );
}

function EraserOptions(): ReactElement {
  const { t } = useTranslation('ink');
  const [eraser, setEraser] = usePreference(eraserPreference);
  return (
    <>
      <Column gap="sm">
        <SegmentedControl
          label={t('variant')}
          options={ERASER_MODES.map((value) => ({ value, label: t(`eraser.shortMode.${value}`) }))}
          value={eraser.mode}
          onChange={(mode) => setEraser({ ...eraser, mode })}
        />
        <Text variant="secondary" color="textSecondary">
          {t(`eraser.hint.${eraser.mode}`)}
        </Text>
      </Column>
      <Row justify="space-between">
        <Text variant="bodyStrong">{t('width')}</Text>
        <SizePicker
          shape="circle"
          presets={ERASER_RADII}
          value={eraser.radius}
          onChange={(radius) => setEraser({ ...eraser, radius })}
        />
      </Row>
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('eraser.returnToTool')}
          value={eraser.returnsToPreviousTool}
          onChange={(returnsToPreviousTool) => setEraser({ ...eraser, returnsToPreviousTool })}
        />
      </View>
    </>
  );
}

export function ToolOptions({ tool, onSelectTool }: ToolOptionsProps<Tool>): ReactElement {
  const { t } = useTranslation('ink');
  return (
    <>
      {isWritingTool(tool) && <WritingOptions tool={tool} onSelectTool={onSelectTool} />}
      {tool === 'eraser' && <EraserOptions />}
      {(tool === 'lasso' || tool === 'laser') && (
        <Text color="textSecondary">{t(`hint.${tool}`)}</Text>
      )}
      <View style={styles.switchRow}>
        <FingerDrawingRow />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding that a row has for its card.
  switchRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
