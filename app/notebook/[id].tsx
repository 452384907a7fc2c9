import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotebookEditorScreen } from '@/components/notebooks/editor/NotebookEditorScreen';

export default function NotebookRoute(): ReactElement {
  const { id, pageId } = useLocalSearchParams<{ id: string; pageId?: string }>();
  return (
    <>
      {/* The back swipe of iOS would take strokes that start towards the right. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <NotebookEditorScreen notebookId={id} pageId={pageId} />
    </>
  );
}
