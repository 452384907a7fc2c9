import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createThemedStyles,
  IconButton,
  Row,
  Text,
  Touchable,
  usePreference,
  useTheme,
} from '@/components/ui';
import {
  ERASER_RADII,
  eraserPreference,
  writingTools,
  type SizePresets,
  type ToolStyle,
  type WritingTool,
} from '@/domains/ink/tools';
import { MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

import { ColorDot, ColorSwatch, listPaletteColors } from './ColorPicker';
import { ToolbarDivider } from './ToolbarSurface';

const QUICK_COLOR_COUNT = 4;

const SIZES = [
  { name: 'thin', line: 2, circle: 10 },
  { name: 'medium', line: 4, circle: 16 },
  { name: 'thick', line: 7, circle: 23 },
] as const;

interface SizePickerProps {
  shape: 'line' | 'circle';
  presets: SizePresets;
  value: number;
  onChange: (value: number) => void;
}

export function SizePicker({ shape, presets, value, onChange }: SizePickerProps): ReactElement {
  const { t } = useTranslation('ink');
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('width')}>
      {SIZES.map((size, index) => (
        <Touchable
          key={size.name}
          role="radio"
          aria-label={t(`size.${size.name}`)}
          aria-checked={presets[index] === value}
          onPress={() => onChange(presets[index] ?? value)}
          style={[styles.target, presets[index] === value && styles.selectedTarget]}
        >
          <View style={[styles[shape], { height: size[shape] }]} />
        </Touchable>
      ))}
    </Row>
  );
}

interface QuickWritingStyleProps {
  tool: WritingTool;
  onChange: () => void;
  onOpenOptions: () => void;
}

/** Four colors and three widths. A color from the options takes the last position. */
export function QuickWritingStyle({
  tool,
  onChange,
  onOpenOptions,
}: QuickWritingStyleProps): ReactElement {
  const { t } = useTranslation('ink');
  const { kind, widths, stylePreference } = writingTools[tool];
  const [style, setStyle] = usePreference(stylePreference);
  const palette = listPaletteColors(kind);
  const colors = palette.slice(0, QUICK_COLOR_COUNT);
  if (!colors.some(({ color }) => color === style.color)) {
    const current = palette.find(({ color }) => color === style.color);
    colors[QUICK_COLOR_COUNT - 1] = current ?? { name: 'custom', color: style.color };
  }

  function updateStyle(changes: Partial<ToolStyle>): void {
    setStyle({ ...style, ...changes });
    onChange();
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('color')}>
        {colors.map(({ name, color }) => (
          <ColorSwatch
            key={name}
            name={name}
            color={color}
            width={MIN_TARGET_SIZE}
            isSelected={color === style.color}
            onPress={color === style.color ? onOpenOptions : () => updateStyle({ color })}
          />
        ))}
      </Row>
      <ToolbarDivider />
      <SizePicker
        shape="line"
        presets={widths}
        value={style.width}
        onChange={(width) => updateStyle({ width })}
      />
    </>
  );
}

/** As wide as `QuickWritingStyle`, so that no button moves when the tool changes. */
export function QuickEraserStyle({ onOpenOptions }: { onOpenOptions: () => void }): ReactElement {
  const { t } = useTranslation('ink');
  const { colors } = useTheme();
  const styles = useStyles();
  const [eraser, setEraser] = usePreference(eraserPreference);
  return (
    <>
      <Touchable onPress={onOpenOptions} style={styles.eraserMode}>
        <Text variant="labelStrong" numberOfLines={1} style={styles.eraserLabel}>
          {t(`eraser.mode.${eraser.mode}`)}
        </Text>
        <IconChevronDown size={16} color={colors.textSecondary} />
      </Touchable>
      <ToolbarDivider />
      <SizePicker
        shape="circle"
        presets={ERASER_RADII}
        value={eraser.radius}
        onChange={(radius) => setEraser({ ...eraser, radius })}
      />
    </>
  );
}

function CurrentColorButton({
  tool,
  onPress,
}: {
  tool: WritingTool;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('ink');
  const [{ color }] = usePreference(writingTools[tool].stylePreference);
  return (
    <Touchable aria-label={t('options')} onPress={onPress} style={useStyles().target}>
      <ColorDot color={color} isSelected />
    </Touchable>
  );
}

/** Opens the options, in a toolbar too narrow to show colors and widths. */
export function CurrentStyleButton({
  tool,
  onPress,
}: {
  tool: WritingTool | 'eraser';
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('ink');
  if (tool !== 'eraser') return <CurrentColorButton tool={tool} onPress={onPress} />;
  return <IconButton icon={IconAdjustmentsHorizontal} label={t('options')} onPress={onPress} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selectedTarget: { backgroundColor: colors.surfaceVariant },
  line: { width: 20, borderRadius: radii.pill, backgroundColor: colors.textPrimary },
  circle: {
    aspectRatio: 1,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textPrimary,
  },
  eraserMode: {
    width: QUICK_COLOR_COUNT * MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  eraserLabel: { flexShrink: 1 },
}));
