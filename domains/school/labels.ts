import { i18n } from '@/core/i18n';
import { joinDetails } from '@/core/text';

import type { CurriculumLevel } from './curriculumLevels';
import type { GroupDetails } from './queries';
import type { Region } from './region';

export function formatCurriculumLevel(level: CurriculumLevel): string {
  return i18n.t(`school:level.${level}`);
}

export function formatRegion(region: Region): string {
  return i18n.t(`school:region.names.${region}`);
}

/** Mathematics · 2º ESO B */
export function formatGroupTitle(group: GroupDetails): string {
  return joinDetails(group.subject.name, group.name);
}
