import { i18n } from '@/core/i18n';
import { joinDetails } from '@/core/text';
import { getLevelYears, getStage } from '@/domains/curriculum/catalogueFile';
import type { CurriculumBlock } from '@/domains/curriculum/schema';

/** `2º ESO`, `1º–3º ESO`. */
function formatBlockLevels({ levels }: CurriculumBlock): string {
  const ordinals = getLevelYears(levels).map((year) => `${year}º`);
  const isRange = ordinals.length > 2;
  const years = isRange ? `${ordinals[0]}–${ordinals.at(-1)}` : ordinals.join(', ');
  return i18n.t(`curriculum:level.${getStage(levels)}`, { years });
}

/** The block's years and legal source, which is marked when it is national. */
export function formatBlockDetails(block: CurriculumBlock): string {
  return joinDetails(
    formatBlockLevels(block),
    block.scope === 'es' && i18n.t('curriculum:national'),
    block.legalReference,
  );
}
