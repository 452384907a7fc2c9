import { i18n } from '@/core/i18n';
import type { ResumePoint } from '@/domains/planner/lessons';

/** "You stopped at…", with the page unless it is the first. */
export function formatStopPosition(title: string, pageNumber: number): string {
  return pageNumber > 1
    ? i18n.t('planner:lesson.stoppedAtPage', { title, page: pageNumber })
    : i18n.t('planner:lesson.stoppedAt', { title });
}

/** Null when no material was open. */
export function formatResumePoint(resumePoint: ResumePoint | null): string | null {
  if (!resumePoint?.material) return null;
  return formatStopPosition(resumePoint.material.title, resumePoint.progress.resumePage ?? 1);
}
