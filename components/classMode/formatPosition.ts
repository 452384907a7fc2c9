import { i18n } from '@/core/i18n';
import type { ClassPosition } from '@/domains/classMode/position';

/** “The balance method”, page 4 */
export function formatPosition({ material, pageIndex }: ClassPosition): string {
  if (pageIndex === 0) return i18n.t('classMode:material', { title: material.title });
  return i18n.t('classMode:position', { title: material.title, pageNumber: pageIndex + 1 });
}
