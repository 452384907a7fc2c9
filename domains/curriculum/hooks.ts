import { useEffect, useState } from 'react';

import { useLiveQuery } from '@/core/db/useLiveQuery';
import { reportError } from '@/core/errorReporting';
import { useServices } from '@/core/services';
import { regions, type Region } from '@/domains/school/region';

import { getIdScope } from './ids';
import { loadCatalogues } from './loadCatalogue';
import {
  listCriteria,
  listLoadedCatalogues,
  listOfferedScopes,
  type Criterion,
} from './repository';

export interface CatalogueState {
  /** `missing` means that this build has no catalogue. */
  status: 'loading' | 'ready' | 'missing' | 'failed';
  retry: () => void;
}

function useCatalogues(scopes: Region[]): CatalogueState {
  const { criteriaAssets, database } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ key: '', hasFailed: false });
  const loadedScopes = useLiveQuery(listLoadedCatalogues).map(({ scope }) => scope);
  const key = [attemptCount, ...scopes].join();

  useEffect(() => {
    const requestedScopes = regions.filter((region) => key.split(',').includes(region));
    if (requestedScopes.length === 0) return;
    loadCatalogues({ criteriaAssets, database }, requestedScopes).then(
      () => setResult({ key, hasFailed: false }),
      (error) => {
        reportError(error);
        setResult({ key, hasFailed: true });
      },
    );
  }, [criteriaAssets, database, key]);

  function getStatus(): CatalogueState['status'] {
    if (scopes.every((scope) => loadedScopes.includes(scope))) return 'ready';
    if (result.key !== key) return 'loading';
    if (result.hasFailed) return 'failed';
    return scopes.some((scope) => loadedScopes.includes(scope)) ? 'ready' : 'missing';
  }
  return { status: getStatus(), retry: () => setAttemptCount(attemptCount + 1) };
}

/** Loads the national catalogue and that of the teacher's region. */
export function useOfferedCatalogues(): CatalogueState {
  return useCatalogues(useLiveQuery(listOfferedScopes));
}

/** Resolves stored links, and loads the catalogues that they refer to. */
export function useCriteria(criterionIds: readonly string[]): {
  criteria: Criterion[];
  isLoading: boolean;
} {
  const linkedScopes = new Set(criterionIds.map(getIdScope));
  const { status } = useCatalogues(regions.filter((region) => linkedScopes.has(region)));
  return { criteria: useLiveQuery(listCriteria, criterionIds), isLoading: status === 'loading' };
}
