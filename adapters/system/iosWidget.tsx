import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from '@/core/ports/system';

/**
 * The widget extension evaluates this function on its own, so it can use no other value of this
 * module and no token. `content` is empty until the app has published a timeline.
 */
function TaskWidgetLayout(
  content: Partial<WidgetContent>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { title = 'Pauta', pendingCount = 0, rows = [], message = '', addLabel = '' } = content;
  const { listUrl = 'pauta://', addUrl = 'pauta://' } = content;
  const colors =
    environment.colorScheme === 'dark'
      ? {
          surface: '#18181B',
          text: '#FAFAFA',
          secondary: '#A1A1AA',
          primary: '#6EA3FF',
          error: '#F87171',
        }
      : {
          surface: '#FFFFFF',
          text: '#111827',
          secondary: '#5F6673',
          primary: '#1D61E7',
          error: '#C81E1E',
        };
  const isSmall = environment.widgetFamily === 'systemSmall';
  const isLarge = environment.widgetFamily === 'systemLarge';
  const visibleRows = rows.slice(0, isLarge ? 8 : 3);

  return (
    <VStack
      alignment="leading"
      spacing={isLarge ? 11 : 7}
      modifiers={[
        padding({ all: 15 }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(listUrl),
      ]}
    >
      <HStack spacing={6}>
        <Text
          modifiers={[
            font({ size: 16, weight: 'heavy' }),
            foregroundStyle(colors.text),
            lineLimit(1),
          ]}
        >
          {title}
        </Text>
        <Text modifiers={[font({ size: 16, weight: 'heavy' }), foregroundStyle(colors.primary)]}>
          {pendingCount > 0 ? String(pendingCount) : ''}
        </Text>
        <Spacer />
        <Link destination={addUrl} modifiers={[accessibilityLabel(addLabel)]}>
          <Image systemName="plus.circle.fill" size={26} color={colors.primary} />
        </Link>
      </HStack>
      {visibleRows.map((row) => (
        <Link key={row.url} destination={row.url}>
          <HStack spacing={8}>
            <Image
              systemName={row.isOverdue ? 'exclamationmark.circle' : 'circle'}
              size={15}
              color={row.isOverdue ? colors.error : colors.secondary}
            />
            <Text
              modifiers={[
                font({ size: 14, weight: 'medium' }),
                foregroundStyle(colors.text),
                lineLimit(1),
              ]}
            >
              {row.title}
            </Text>
            <Spacer />
            <Text
              modifiers={[
                font({ size: 12 }),
                foregroundStyle(row.isOverdue ? colors.error : colors.secondary),
              ]}
            >
              {isSmall ? '' : row.dueLabel}
            </Text>
          </HStack>
        </Link>
      ))}
      {rows.length === 0 && (
        <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.secondary)]}>{message}</Text>
      )}
      <Spacer minLength={0} />
    </VStack>
  );
}

/** The name is the one that plugins/withTaskWidgets.js declares. */
export const iosTaskWidget = createWidget('PendingTasks', TaskWidgetLayout);
