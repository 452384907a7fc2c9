import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TimetableEditorScreen } from '@/components/timetable/editor/TimetableEditorScreen';

export default function TimetableEditorRoute(): ReactElement {
  const { yearId } = useLocalSearchParams<{ yearId: string }>();
  return <TimetableEditorScreen yearId={yearId} />;
}
