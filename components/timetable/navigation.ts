import { router } from 'expo-router';

export function openTimetableEditor(yearId: string): void {
  router.push(`/timetable-editor/${yearId}`);
}
