import { useCallback, useEffect, useRef, useState } from 'react';

import { showError } from '@/components/ui';
import { useServices } from '@/core/services';

const SAVE_DELAY_MS = 400;

interface AutosavedText {
  text: string;
  hasFailed: boolean;
  changeText: (text: string) => void;
  flush: () => void;
}

/**
 * Saves typed text after a pause, when the app leaves the foreground and on unmount. Text whose
 * save fails stays on screen. `save` must keep its identity while it writes to the same record.
 */
export function useAutosavedText(storedText: string, save: (text: string) => void): AutosavedText {
  const { lifecycle } = useServices();
  const [draft, setDraft] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const unsavedTextRef = useRef<string | null>(null);

  const flush = useCallback(() => {
    if (unsavedTextRef.current === null) return;
    try {
      save(unsavedTextRef.current);
      unsavedTextRef.current = null;
      setDraft(null);
      setHasFailed(false);
    } catch (error) {
      setHasFailed(true);
      showError(error);
    }
  }, [save]);

  useEffect(() => {
    if (draft === null) return;
    const timeoutId = setTimeout(flush, SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [draft, flush]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(flush);
    return () => {
      unsubscribe();
      flush();
    };
  }, [lifecycle, flush]);

  function changeText(text: string): void {
    unsavedTextRef.current = text;
    setDraft(text);
  }

  return { text: draft ?? storedText, hasFailed, changeText, flush };
}
