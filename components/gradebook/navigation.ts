import { router } from 'expo-router';

export function openStudent(studentId: string, periodId?: string): void {
  router.push({ pathname: '/student/[id]', params: { id: studentId, periodId } });
}

export function openRubricScoring(activityId: string, studentId?: string): void {
  router.push({ pathname: '/scoring/[activityId]', params: { activityId, studentId } });
}
