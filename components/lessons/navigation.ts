import { router } from 'expo-router';

import type { Database } from '@/core/db/database';
import { ensureLesson } from '@/domains/planner/lessons';

export function openLesson(keyOrLessonId: string): void {
  router.push(`/lesson/${keyOrLessonId}`);
}

/** Class mode sets the lesson's status when it opens. */
export function openClassMode(database: Database, keyOrLessonId: string): void {
  router.push(`/class/${ensureLesson(database, keyOrLessonId)}`);
}
