import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { en } from '@/core/i18n/en';
import { seedExams } from '@/dev/demo/exams';
import { seedGradebook } from '@/dev/demo/gradebook';
import { createDemoId, demoGroupIds, demoYearId } from '@/dev/demo/ids';
import { seedRubrics } from '@/dev/demo/rubrics';
import { seedSchool } from '@/dev/demo/school';
import { createExam, getExam } from '@/domains/exams/repository';
import { lastOpenedPreference } from '@/domains/gradebook/defaultGroup';
import { getGrade } from '@/domains/gradebook/grades';
import { listRubrics } from '@/domains/rubrics/repository';
import { setYearArchived } from '@/domains/school/repository';

import { pressButton, selectMenuItem } from './gradebookSteps';
import { createScreenServices, renderApp } from './renderApp';

const address = {
  activityId: createDemoId('activity:eso2B:poster'),
  studentId: createDemoId('student:eso2B:1'),
};

async function createSeededServices() {
  const services = await createScreenServices();
  for (const seed of [seedSchool, seedGradebook, seedRubrics, seedExams]) await seed(services);
  return services;
}

it('scores without showing selections or the grade while a display is connected', async () => {
  const services = await createSeededServices();
  services.externalDisplay.setStatus({ isDisplayConnected: true });
  await renderApp(services, `/scoring/${address.activityId}`);
  await fireEvent.press(screen.getByText('Serious errors or missing'));
  expect(getGrade(services.database, address).valueTenths).toBe(60);
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  expect(screen.queryByText('6.0')).toBeNull();
});

it('undoes the last selection', async () => {
  const services = await createSeededServices();
  await renderApp(services, `/scoring/${address.activityId}`);
  await fireEvent.press(screen.getByText('Serious errors or missing'));
  expect(screen.getByText('6.0')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(screen.getByText('9.0')).toBeOnTheScreen();
});

it('asks about past grades before saving an edit of a used rubric', async () => {
  const services = await createSeededServices();
  await renderApp(services, `/rubric/${createDemoId('rubric:poster')}`);
  await fireEvent.press(screen.getByRole('button', { name: 'Edit rubric' }));
  await fireEvent.changeText(screen.getByDisplayValue('40'), '50');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Keep past grades')).toBeOnTheScreen();
  expect(listRubrics(services.database).map(({ id }) => id)).toContain(
    createDemoId('rubric:poster'),
  );
});

it('removes the descriptors of a removed level from every row', async () => {
  const services = await createSeededServices();
  await renderApp(services, `/rubric/${createDemoId('rubric:labReport')}`);
  await fireEvent.press(screen.getByRole('button', { name: 'Edit rubric' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Remove level 2' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('3 rows · 2 levels');
  expect(listRubrics(services.database)[0]?.rows.map(({ descriptors }) => descriptors)).toEqual([
    ['Repeatable from the text', 'Not described'],
    ['Tabulated, with units', 'Incomplete'],
    ['Follows from the data', 'Unrelated'],
  ]);
});

it('shows the previous version again when an edit of a used rubric is undone', async () => {
  const services = await createSeededServices();
  await renderApp(services, `/rubric/${createDemoId('rubric:poster')}`);
  await fireEvent.press(screen.getByRole('button', { name: 'Edit rubric' }));
  await fireEvent.changeText(screen.getByDisplayValue('40'), '60');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await fireEvent.press(await screen.findByText('Recalculate past grades'));
  await screen.findByText('50% of the grade');
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(await screen.findByText('40% of the grade')).toBeOnTheScreen();
});

it('gives an exam’s activity the date of the exam', async () => {
  const services = await createSeededServices();
  const { database } = services;
  const examId = createExam(database, {
    title: 'Angles',
    heading: '',
    instructions: '',
    groupId: demoGroupIds.eso2B,
    date: '2027-02-11',
  });
  await renderApp(services, `/exam/${examId}`);
  await fireEvent.press(screen.getByText(en.exams.activity.create));
  await fireEvent.press(screen.getByRole('button', { name: 'Create' }));
  await screen.findByText(en.exams.activity.open);
  expect(getExam(database, examId)?.activity?.date).toBe('2027-02-11');
});

it('removes the date of an exam', async () => {
  const services = await createSeededServices();
  const examId = createDemoId('exam:equations');
  await renderApp(services, `/exam/${examId}`);
  await pressButton(/^Header and instructions/);
  await pressButton('Remove the date');
  await pressButton('Save');
  await screen.findByText('Header saved');
  expect(getExam(services.database, examId)?.date).toBeNull();
});

it('links a criterion to a row', async () => {
  const services = await createSeededServices();
  await services.preferences.set(lastOpenedPreference, {
    groupId: demoGroupIds.eso2B,
    openedAtMs: 0,
  });
  await renderApp(services, '/rubrics');
  await pressButton('New rubric');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Debate');
  await fireEvent.changeText(screen.getByLabelText('Row 1'), 'Arguments');
  await pressButton(/^Assessment criteria/);
  await fireEvent.press(await screen.findByText(/^Comprobar un resultado/));
  await pressButton('Done');
  await pressButton('Save');
  await screen.findByText('1 row · 4 levels');
  expect(listRubrics(services.database)[0]?.rows[0]?.criterionId).toMatch(/:2\.1$/);
});

it('exports a blank rubric', async () => {
  const services = await createSeededServices();
  await renderApp(services, `/rubric/${createDemoId('rubric:poster')}`);
  await pressButton('Options for Maths poster');
  await selectMenuItem('Export PDF');
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(services.printing.requests[0]?.html).toContain('Serious errors or missing');
});

it('shows an error when storage is too full for an exam’s PDF', async () => {
  const services = await createSeededServices();
  await renderApp(services, `/exam/${createDemoId('exam:equations')}`);
  services.storageSpace.isFull = true;
  await pressButton('Preview and print');
  expect(await screen.findByText(en.common.error.storageFull)).toBeOnTheScreen();
});

it('undoes the creation of a question', async () => {
  const services = await createSeededServices();
  await renderApp(services, `/exam/${createDemoId('exam:equations')}`);
  await pressButton('Add question');
  await fireEvent.changeText(screen.getByLabelText('Question'), 'Define an equation');
  await pressButton('Save');
  await screen.findByText('5 questions');
  await pressButton('Undo');
  expect(screen.getByText('4 questions')).toBeOnTheScreen();
});

it('lists the exams of an archived year on request', async () => {
  const services = await createSeededServices();
  setYearArchived(services.database, demoYearId, true);
  await renderApp(services, '/exams');
  expect(screen.queryByText('Linear equations')).toBeNull();
  await pressButton('Show exams of archived years (1)');
  expect(screen.getByText('Linear equations')).toBeOnTheScreen();
});
