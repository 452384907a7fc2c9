'use no memo';

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
  type ClickActionProps,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { TaskWidget, WidgetContent, WidgetEntry, WidgetRow } from '@/core/ports/system';
import { selectWidgetContent } from '@/domains/system/widgetTimeline';
import { palettes, radii, spacing, type Palette } from '@/tokens';

/** The name is the one that plugins/withTaskWidgets.js declares. */
const WIDGET_NAME = 'PendingTasks';
const TIMELINE_KEY = 'widgetTimeline';
const HEADER_HEIGHT = 48;
const ROW_HEIGHT = 36;
const MIN_WIDTH_FOR_DATES = 220;

type Colors = Record<keyof Palette, HexColor>;

function createLinkProps(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

function TaskLine({
  row,
  colors,
  hasDate,
}: {
  row: WidgetRow;
  colors: Colors;
  hasDate: boolean;
}): ReactElement {
  const statusColor = row.isOverdue ? colors.error : colors.textSecondary;
  return (
    <FlexWidget
      {...createLinkProps(row.url, `${row.title} ${row.dueLabel}`)}
      style={{
        width: 'match_parent',
        height: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <TextWidget
        text={row.isOverdue ? '!' : '○'}
        style={{ width: 20, fontSize: 15, fontWeight: '700', color: statusColor }}
      />
      <FlexWidget style={{ flex: 1 }}>
        <TextWidget
          text={row.title}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 14, color: colors.textPrimary }}
        />
      </FlexWidget>
      <TextWidget
        text={hasDate ? row.dueLabel : ''}
        style={{ marginLeft: spacing.sm, fontSize: 12, color: statusColor }}
      />
    </FlexWidget>
  );
}

function TaskWidgetLayout({
  content,
  info,
  colors,
}: {
  content: WidgetContent;
  info: WidgetInfo;
  colors: Colors;
}): ReactElement {
  const rowCount = Math.max(1, Math.floor((info.height - HEADER_HEIGHT - spacing.sm) / ROW_HEIGHT));
  const heading =
    content.pendingCount > 0 ? `${content.title} · ${content.pendingCount}` : content.title;
  return (
    <FlexWidget
      {...createLinkProps(content.listUrl, heading)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          height: HEADER_HEIGHT,
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'space-between',
        }}
      >
        <TextWidget
          text={heading}
          maxLines={1}
          style={{ fontSize: 16, fontWeight: '800', color: colors.textPrimary }}
        />
        <FlexWidget
          {...createLinkProps(content.addUrl, content.addLabel)}
          style={{
            width: 44,
            height: HEADER_HEIGHT,
            alignItems: 'flex-end',
            justifyContent: 'center',
          }}
        >
          <TextWidget
            text="+"
            style={{ fontSize: 28, fontWeight: '600', color: colors.primaryText }}
          />
        </FlexWidget>
      </FlexWidget>
      {content.rows.length === 0 ? (
        <TextWidget text={content.message} style={{ fontSize: 14, color: colors.textSecondary }} />
      ) : (
        content.rows
          .slice(0, rowCount)
          .map((row) => (
            <TaskLine
              key={row.url}
              row={row}
              colors={colors}
              hasDate={info.width >= MIN_WIDTH_FOR_DATES}
            />
          ))
      )}
    </FlexWidget>
  );
}

/** Runs without the app's providers when the system requests an update. */
async function renderWidget(info: WidgetInfo): Promise<WidgetRepresentation> {
  const timeline: WidgetEntry[] = JSON.parse((await AsyncStorage.getItem(TIMELINE_KEY)) ?? '[]');
  const content = selectWidgetContent(timeline, Date.now());
  return {
    light: <TaskWidgetLayout content={content} info={info} colors={palettes.light as Colors} />,
    dark: <TaskWidgetLayout content={content} info={info} colors={palettes.dark as Colors} />,
  };
}

export function createAndroidWidget(): TaskWidget {
  registerWidgetTaskHandler(async (task) => task.renderWidget(await renderWidget(task.widgetInfo)));
  return {
    async publish(timeline) {
      await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget });
    },
  };
}
