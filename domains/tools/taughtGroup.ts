import type { Database } from '@/core/db/database';
import { getCurrentLesson } from '@/domains/planner/occurrences';

/** The group of the class under way, else of today's next class. */
export function getTaughtGroup(
  database: Database,
  nowMs: number,
): { groupId: string; isNow: boolean } | null {
  const current = getCurrentLesson(database, nowMs);
  return current && { groupId: current.occurrence.group.id, isNow: current.isNow };
}
