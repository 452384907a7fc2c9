import { router } from 'expo-router';

import type { Database } from '@/core/db/database';
import { ensureLesson } from '@/domains/planner/lessons';

export function openLesson(keyOrLessonId: string): void {
  router.navigate(`/lesson/${keyOrLessonId}`);
}

/** Class mode sets the status. Unlike `push`, `navigate` opens one screen on a double tap. */
export function openClassMode(database: Database, keyOrLessonId: string): void {
  router.navigate(`/class/${ensureLesson(database, keyOrLessonId)}`);
}
