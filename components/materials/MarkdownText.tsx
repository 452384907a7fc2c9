import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { runAction, Text, useTheme } from '@/components/ui';
import { useServices } from '@/core/services';
import { isWebUrl } from '@/domains/units/forms';
import { fontFamilies, radii, type Palette } from '@/tokens';

/** Images would load from the network, and the typographer would turn "(c)" into "©". */
const parser = MarkdownIt({ linkify: true, typographer: false }).disable(['image']);

function createMarkdownStyles(colors: Palette, fontSize: number) {
  function createHeading(scale: number) {
    return {
      fontFamily: fontFamilies.extrabold,
      fontSize: fontSize * scale,
      lineHeight: fontSize * scale * 1.25,
      marginTop: fontSize * 0.6,
      marginBottom: fontSize * 0.3,
    };
  }
  const code = {
    fontFamily: fontFamilies.mono,
    color: colors.textPrimary,
    backgroundColor: colors.surfaceVariant,
    borderWidth: 0,
    borderRadius: radii.small,
  };
  const codeBlock = { ...code, padding: fontSize * 0.8, marginVertical: fontSize * 0.4 };
  const listMarker = { marginLeft: 0, minWidth: fontSize, color: colors.textSecondary };
  return StyleSheet.create({
    body: {
      fontFamily: fontFamilies.medium,
      fontSize,
      lineHeight: fontSize * 1.55,
      color: colors.textPrimary,
    },
    heading1: createHeading(1.6),
    heading2: createHeading(1.3),
    heading3: createHeading(1.1),
    heading4: createHeading(1),
    heading5: createHeading(1),
    heading6: createHeading(1),
    paragraph: { marginTop: fontSize * 0.4, marginBottom: fontSize * 0.4 },
    strong: { fontFamily: fontFamilies.extrabold, fontWeight: 'normal' },
    link: { color: colors.primaryText },
    list_item: { marginVertical: fontSize * 0.15 },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      backgroundColor: colors.primaryContainer,
      borderLeftWidth: 0,
      borderRadius: radii.input,
      marginLeft: 0,
      marginVertical: fontSize * 0.6,
      paddingHorizontal: fontSize,
      paddingVertical: fontSize * 0.3,
    },
    code_inline: { ...code, padding: 0, borderRadius: 4 },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { backgroundColor: colors.divider, marginVertical: fontSize },
    table: {
      borderColor: colors.divider,
      borderRadius: radii.small,
      marginVertical: fontSize * 0.4,
    },
    tr: { borderColor: colors.divider },
    th: { fontFamily: fontFamilies.bold, padding: fontSize * 0.5 },
    td: { padding: fontSize * 0.5 },
  });
}

export function MarkdownText({ text, fontSize }: { text: string; fontSize: number }): ReactElement {
  const { t } = useTranslation('units');
  const { colors } = useTheme();
  const { device } = useServices();
  const styles = useMemo(() => createMarkdownStyles(colors, fontSize), [colors, fontSize]);

  /** Returns false, which stops the library from opening the URL itself. */
  function openLink(url: string): boolean {
    if (isWebUrl(url)) runAction(() => device.openUrl(url));
    return false;
  }

  if (text.trim() === '') return <Text color="textSecondary">{t('note.empty')}</Text>;
  return (
    <Markdown markdownit={parser} style={styles} onLinkPress={openLink}>
      {text}
    </Markdown>
  );
}
