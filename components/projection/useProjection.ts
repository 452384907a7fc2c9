import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useDisplayStore, useProjectionMode } from '@/core/projectionMode';
import {
  resumeProjecting,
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

/**
 * Projects as soon as the calling screen opens, and again when it regains the focus, unless the
 * teacher had stopped. Call it before `useOfferedContent`, which suspends the projection on blur.
 */
export function useAutomaticProjection(): void {
  const shouldProjectRef = useRef(true);
  useFocusEffect(
    useCallback(() => {
      if (shouldProjectRef.current) resumeProjecting();
      return () => {
        shouldProjectRef.current = useAudienceStore.getState().isProjecting;
      };
    }, []),
  );
}

export function useIsProjectingOnDisplay(): boolean {
  const isDisplayConnected = useDisplayStore((state) => state.isDisplayConnected);
  return useAudienceStore((state) => state.isProjecting) && isDisplayConnected;
}

export function useProjectionStatus(): 'live' | 'frozen' | 'blank' {
  return useAudienceStore(({ isBlank, frozenPicture }) => {
    if (isBlank) return 'blank';
    return frozenPicture ? 'frozen' : 'live';
  });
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
