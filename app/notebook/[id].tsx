import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotebookEditorScreen } from '@/components/notebooks/editor/NotebookEditorScreen';

export default function NotebookRoute(): ReactElement {
  const { id, pageId } = useLocalSearchParams<{ id: string; pageId?: string }>();
  return <NotebookEditorScreen notebookId={id} pageId={pageId} />;
}
