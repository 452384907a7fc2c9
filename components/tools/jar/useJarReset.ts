import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { runAction } from '@/components/ui';
import type { Database } from '@/core/db/database';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { getJar, isJarFull, updateJar } from '@/domains/tools/jar';

const CELEBRATION_DURATION_MS = 10_000;

export function hasFullJar(database: Database, groupId: string | null): boolean {
  return groupId !== null && isJarFull(getJar(database, groupId));
}

/** Empties a full jar after the calling screen has shown its celebration. Until then it stays full. */
export function useJarReset(groupId: string | null): void {
  const { database, haptics } = useServices();
  const isFull = useLiveQuery(hasFullJar, groupId);
  useFocusEffect(
    useCallback(() => {
      if (!groupId || !isFull) return;
      haptics.play('success');
      const timeoutId = setTimeout(
        () => runAction(() => updateJar(database, groupId, { marbleCount: 0 })),
        CELEBRATION_DURATION_MS,
      );
      return () => clearTimeout(timeoutId);
    }, [database, groupId, haptics, isFull]),
  );
}
