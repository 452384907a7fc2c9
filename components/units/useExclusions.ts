import { useState } from 'react';

interface Exclusions {
  isIncluded: (id: string) => boolean;
  setIncluded: (id: string, isIncluded: boolean) => void;
}

/** State of a checklist whose items all start checked. */
export function useExclusions(): Exclusions {
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  return {
    isIncluded: (id) => !excludedIds.includes(id),
    setIncluded: (id, isIncluded) =>
      setExcludedIds(
        isIncluded ? excludedIds.filter((other) => other !== id) : [...excludedIds, id],
      ),
  };
}
