import { router } from 'expo-router';

export function openTimetableEditor(yearId: string): void {
  router.navigate(`/timetable-editor/${yearId}`);
}
