import { i18n } from '@/core/i18n';
import type { ResumePoint } from '@/domains/planner/lessons';

/** "You stopped at…", or null when no material was open. */
export function formatResumePoint(resumePoint: ResumePoint | null): string | null {
  if (!resumePoint?.material) return null;
  const { title } = resumePoint.material;
  const page = resumePoint.progress.resumePage ?? 1;
  return page > 1
    ? i18n.t('planner:lesson.stoppedAtPage', { title, page })
    : i18n.t('planner:lesson.stoppedAt', { title });
}
