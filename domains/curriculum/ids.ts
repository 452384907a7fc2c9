import { normalizeText } from '@/core/text';
import { regions, type Region } from '@/domains/school/region';

/** For example `es-md:eso-4:matematicas-a`. `level` starts with the stage. */
export function createBlockId(scope: Region, level: string, name: string): string {
  const slug = normalizeText(name)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
  return `${scope}:${level}:${slug}`;
}

/** `ordinal` counts from 1 among the block's criteria with the same, or no, `code`. */
export function createCriterionId(blockId: string, code: string | null, ordinal = 1): string {
  return code !== null && ordinal === 1
    ? `${blockId}:${code}`
    : `${blockId}:${code ?? ''}~${ordinal}`;
}

export function getIdScope(id: string): Region | null {
  return regions.find((region) => id.startsWith(`${region}:`)) ?? null;
}

/** The official code within a criterion's id; empty when the criterion has none. */
export function getIdCode(criterionId: string): string {
  return criterionId.split(':')[3]?.split('~')[0] ?? '';
}
