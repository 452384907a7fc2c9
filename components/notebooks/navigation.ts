import { router } from 'expo-router';

/** Opens the editor at `pageId`, or else where the notebook was left. */
export function openNotebook(notebookId: string, pageId?: string): void {
  router.navigate(`/notebook/${notebookId}${pageId ? `?pageId=${pageId}` : ''}`);
}
