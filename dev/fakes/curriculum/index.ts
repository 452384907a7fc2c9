import type { CriteriaAssets, CurriculumAdapters } from '@/core/ports/curriculum';
import { createFakeCriteriaAssets } from '@/test/fakes/curriculum/criteriaAssets';

import { defineCondition } from '../../previewControls';

const builtAssets: CriteriaAssets = {
  async readText(fileName) {
    const response = await fetch(`/project-assets/criteria/${fileName}`);
    return response.ok ? response.text() : null;
  },
};

const assetsByCondition: Record<string, CriteriaAssets> = {
  official: builtAssets,
  invented: createFakeCriteriaAssets(),
  missing: createFakeCriteriaAssets([]),
};

// The static preview, which only tests open, must not depend on the sources.
const conditionValues = __DEV__
  ? ['official', 'invented', 'missing']
  : ['invented', 'official', 'missing'];

export function createPreviewCurriculumAdapters(): CurriculumAdapters {
  let condition = conditionValues[0] ?? '';
  defineCondition({
    name: 'criteriaCatalogue',
    label: 'Criteria catalogue',
    values: conditionValues,
    apply: (value) => (condition = value),
  });
  return {
    criteriaAssets: {
      readText: (fileName) => (assetsByCondition[condition] ?? builtAssets).readText(fileName),
    },
  };
}
