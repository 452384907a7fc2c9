import { createDeterministicId } from '@/core/db/ids';
import type { CriteriaAssets } from '@/core/ports/curriculum';
import { getCatalogueFileNames, type CatalogueFile } from '@/domains/curriculum/catalogueFile';

import { inventedCatalogues } from './inventedCatalogues';

export function createFakeCriteriaAssets(
  catalogues: CatalogueFile[] = inventedCatalogues,
): CriteriaAssets {
  return {
    async readText(fileName) {
      for (const catalogue of catalogues) {
        const fileNames = getCatalogueFileNames(catalogue.scope);
        const json = JSON.stringify(catalogue);
        if (fileName === fileNames.content) return json;
        if (fileName === fileNames.version) return createDeterministicId(json);
      }
      return null;
    },
  };
}
