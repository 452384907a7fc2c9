import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateAssessments } from '@/domains/gradebook/assessments';
import { getGrade, updateGrades } from '@/domains/gradebook/grades';
import { addStudentNote } from '@/domains/gradebook/studentNotes';

import { createGroup, pressButton } from './gradebookSteps';
import { renderApp } from './renderApp';

async function createGradedGroup() {
  const group = await createGroup();
  const { database, studentId, termId, groupId } = group;
  const activityId = group.addActivity([23, 91]);
  updateGrades(database, [{ activityId, studentId, comment: 'Private comment' }]);
  updateAssessments(database, [
    { studentId, periodId: termId, mark: 'SU', comment: 'Private assessment' },
  ]);
  addStudentNote(database, studentId, 'Private note');
  const paths = {
    activity: `/activity/${activityId}`,
    student: `/student/${studentId}?periodId=${termId}`,
    meeting: `/meeting/${groupId}?periodId=${termId}`,
    roster: `/students/${groupId}`,
    grades: `/grades?groupId=${groupId}`,
  };
  return { ...group, activityId, paths };
}

it.each(['activity', 'student', 'meeting'] as const)(
  'masks every result on the %s screen',
  async (name) => {
    const { services, paths } = await createGradedGroup();
    const resultPattern = /\b(2\.30?|9\.10?|SU|SB)\b|Private|below 5/;
    const countResults = () =>
      screen.queryAllByText(resultPattern).length +
      screen.queryAllByLabelText(resultPattern).length;
    await renderApp(services, paths[name]);
    expect(countResults()).toBeGreaterThan(0);
    await act(() => services.externalDisplay.setStatus({ isDisplayConnected: true }));
    expect(countResults()).toBe(0);
  },
);

it('saves a grade entered while masked', async () => {
  const { services, paths, activityId, studentId } = await createGradedGroup();
  services.externalDisplay.setStatus({ isDisplayConnected: true });
  await renderApp(services, paths.activity);
  await pressButton('Ana, Exam: Hidden');
  await pressButton('7');
  await pressButton('Next');
  expect(getGrade(services.database, { activityId, studentId }).valueTenths).toBe(70);
});

it('appends to a comment without showing it', async () => {
  const { services, paths, activityId, studentId } = await createGradedGroup();
  services.externalDisplay.setStatus({ isDisplayConnected: true });
  await renderApp(services, paths.activity);
  await pressButton('Ana, Exam: Hidden');
  await pressButton('Comment');
  const field = screen.getByDisplayValue('');
  expect(field).toHaveProp('secureTextEntry', true);
  await fireEvent.changeText(field, 'Late');
  await pressButton('Save');
  expect(getGrade(services.database, { activityId, studentId }).comment).toBe(
    'Private comment\nLate',
  );
});

it.each(['grades', 'activity', 'student', 'meeting', 'roster'] as const)(
  'covers the mirrored %s screen',
  async (name) => {
    const { services, paths } = await createGradedGroup();
    services.externalDisplay.setStatus({ isScreenCaptured: true });
    await renderApp(services, paths[name]);
    expect(screen.getByText('Hidden while your screen is shared')).toBeOnTheScreen();
    expect(screen.queryByText(/Ana|2º ESO B/)).toBeNull();
  },
);

it('requests a secure screen', async () => {
  const { services, paths } = await createGradedGroup();
  await renderApp(services, paths.grades);
  expect(services.externalDisplay.isScreenSecure).toBe(true);
});
