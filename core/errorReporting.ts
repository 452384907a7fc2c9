type ErrorListener = (error: unknown) => void;

const listeners = new Set<ErrorListener>();

/** Logs an unexpected error and passes it to the subscribers, such as the crash log. */
export function reportError(error: unknown): void {
  console.error(error);
  for (const listener of listeners) listener(error);
}

export function subscribeToErrors(listener: ErrorListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
