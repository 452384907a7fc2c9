import { navigateBack, showToast } from '@/components/ui';
import type { Database } from '@/core/db/database';
import { deleteLesson, restoreLesson } from '@/domains/planner/lessons';

/** Deletes the lesson whose screen is open, and closes that screen. */
export function deleteLessonWithUndo(database: Database, lessonId: string, message: string): void {
  deleteLesson(database, lessonId);
  navigateBack();
  showToast({ message, onUndo: () => restoreLesson(database, lessonId) });
}
