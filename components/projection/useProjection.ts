import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useDisplayStore, useProjectionMode } from '@/core/projectionMode';
import {
  setOfferedContent,
  suspendProjecting,
  useAudienceStore,
  type AudienceContent,
} from '@/domains/projection/audienceStore';

/** Offers `content` to the audience while the calling screen has the focus. */
export function useOfferedContent(content: AudienceContent | null): void {
  const contentJson = JSON.stringify(content);
  useFocusEffect(
    useCallback(() => {
      const offeredContent: AudienceContent | null = JSON.parse(contentJson);
      setOfferedContent(offeredContent);
      return () => {
        if (useAudienceStore.getState().offeredContent === offeredContent) setOfferedContent(null);
      };
    }, [contentJson]),
  );
  useFocusEffect(useCallback(() => suspendProjecting, []));
}

/** True while the class sees this device's own screen and the teacher is projecting. */
export function useAreControlsHidden(): boolean {
  const isMirrored = useProjectionMode() === 'mirrored';
  const isDisplayConnected = useDisplayStore((state) => state.isDisplayConnected);
  const isProjecting = useAudienceStore(
    (state) => state.isProjecting && state.offeredContent !== null,
  );
  return isProjecting && isMirrored && !isDisplayConnected;
}
