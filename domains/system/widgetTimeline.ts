import { addCalendarDays, toCalendarDate, toLocalDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { i18n } from '@/core/i18n';
import { formatRelativeDate } from '@/core/i18n/format';
import type { WidgetContent, WidgetEntry, WidgetRow } from '@/core/ports/system';
import { getTaskSectionName, listPendingTasks, type TaskDetails } from '@/domains/planner/tasks';

const TIMELINE_DAY_COUNT = 21;
const MAX_ROW_COUNT = 12;

const t = i18n.getFixedT(null, 'system');

function createRow(task: TaskDetails, nowMs: number): WidgetRow {
  return {
    title: task.title,
    dueLabel: task.deadline ? formatRelativeDate(task.deadline, nowMs) : '',
    isOverdue: getTaskSectionName(task, toCalendarDate(nowMs)) === 'overdue',
    url: `pauta://tasks?taskId=${task.id}`,
  };
}

function createContent(pendingCount: number, rows: WidgetRow[]): WidgetContent {
  return {
    pendingCount,
    rows,
    title: t('widget.title'),
    message: t('widget.pendingCount', { count: pendingCount }),
    addLabel: t('addTask.title'),
    listUrl: 'pauta://tasks',
    addUrl: 'pauta://action/add-task',
  };
}

/** One entry per day from today's midnight, overdue tasks first. `isCountOnly` leaves out every title. */
export function buildWidgetTimeline(
  database: Database,
  nowMs: number,
  isCountOnly: boolean,
): WidgetEntry[] {
  const pendingTasks = listPendingTasks(database);
  const shownTasks = isCountOnly ? [] : pendingTasks.slice(0, MAX_ROW_COUNT);
  return Array.from({ length: TIMELINE_DAY_COUNT }, (_, dayIndex) => {
    const startMs = toLocalDate(addCalendarDays(toCalendarDate(nowMs), dayIndex)).getTime();
    return {
      startMs,
      content: createContent(
        pendingTasks.length,
        shownTasks.map((task) => createRow(task, startMs)),
      ),
    };
  });
}

/** The entry in effect at `nowMs`, or the empty state before anything is published. */
export function selectWidgetContent(timeline: WidgetEntry[], nowMs: number): WidgetContent {
  const entry = timeline.findLast(({ startMs }) => startMs <= nowMs) ?? timeline[0];
  return entry?.content ?? createContent(0, []);
}
