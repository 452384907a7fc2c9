import { demoGroupIds, demoTermIds } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import { createTestServices } from '@/test/createTestServices';

import { questionFormSchema, toQuestionFormValues } from './forms';
import { buildExamDocument } from './printDocument';
import * as repository from './repository';
import type { QuestionContent } from './schema';

const openQuestion: QuestionContent = {
  text: 'Solve x < 2',
  points: 0.1,
  answer: { kind: 'open', space: 'lined', lineCount: 3, modelAnswer: 'Model solution' },
  filePath: null,
  criterionIds: ['first', 'second'],
};

const choiceQuestion: QuestionContent = {
  text: 'Choose',
  points: 0.2,
  answer: {
    kind: 'multipleChoice',
    options: [
      { text: 'Four', isCorrect: false },
      { text: 'Five', isCorrect: true },
    ],
  },
  filePath: null,
  criterionIds: ['second'],
};

async function setUpExam(questions = [openQuestion, choiceQuestion]) {
  const services = await createTestServices();
  await seedSchool(services);
  const { database } = services;
  const examId = repository.createExam(database, {
    title: 'Test <b>&"',
    heading: '',
    instructions: '',
    groupId: demoGroupIds.eso2B,
    date: '2027-04-12',
  });
  for (const question of questions) repository.addQuestion(database, examId, question);
  function loadExam(id = examId): repository.ExamDetails {
    const exam = repository.getExam(database, id);
    if (!exam) throw new Error(`examId ${id} is unknown`);
    return exam;
  }
  const buildMarkup = async (hasAnswerKey: boolean) =>
    (await buildExamDocument(services.files, loadExam(), hasAnswerKey)).body.markup;
  return { database, loadExam, buildMarkup };
}

const getTexts = ({ questions }: repository.ExamDetails) => questions.map(({ text }) => text);

it('totals decimal points exactly', async () => {
  const { loadExam } = await setUpExam();
  expect(loadExam().totalPoints).toBe(0.3);
});

it('moves a question to toIndex', async () => {
  const { database, loadExam } = await setUpExam();
  for (const question of loadExam().questions.slice(0, 1))
    repository.moveQuestion(database, question, 1);
  expect(getTexts(loadExam())).toEqual(['Choose', 'Solve x < 2']);
});

it('undoes a move', async () => {
  const { database, loadExam } = await setUpExam();
  for (const question of loadExam().questions.slice(0, 1))
    repository.moveQuestion(database, question, 1)();
  expect(getTexts(loadExam())).toEqual(['Solve x < 2', 'Choose']);
});

it('lists an exam with its group and the count of its remaining questions', async () => {
  const { database, loadExam } = await setUpExam();
  for (const { id } of loadExam().questions.slice(0, 1)) repository.deleteQuestion(database, id);
  expect(repository.listExams(database)).toMatchObject([
    { questionCount: 1, group: { id: demoGroupIds.eso2B } },
  ]);
});

it('inserts a duplicated question after its original', async () => {
  const { database, loadExam } = await setUpExam();
  for (const question of loadExam().questions.slice(0, 1))
    repository.duplicateQuestion(database, question);
  expect(getTexts(loadExam())).toEqual(['Solve x < 2', 'Solve x < 2', 'Choose']);
});

it('duplicates an exam into questions that are independent of the original', async () => {
  const { database, loadExam } = await setUpExam();
  const copyId = repository.duplicateExam(database, loadExam(), 'Copy');
  for (const { id } of loadExam().questions) repository.deleteQuestion(database, id);
  expect(getTexts(loadExam(copyId))).toEqual(['Solve x < 2', 'Choose']);
});

it('proposes an activity in the term of the date, with the criteria of all questions', async () => {
  const { database, loadExam } = await setUpExam();
  expect(repository.proposeActivity(database, loadExam())).toMatchObject({
    type: 'exam',
    termId: demoTermIds[2],
    criterionIds: ['first', 'second'],
  });
});

it('prints the answers only in the answer key', async () => {
  const { buildMarkup } = await setUpExam();
  const [examSection, keySection] = (await buildMarkup(true)).split('</section>');
  expect(examSection).not.toContain('Model solution');
  expect(keySection).toMatch(/Model solution.*b\) Five/s);
  expect(await buildMarkup(false)).toBe(`${examSection}</section>`);
});

it('escapes the title and the questions', async () => {
  const { buildMarkup } = await setUpExam();
  expect(await buildMarkup(false)).toMatch(/Test &#60;b&#62;&#38;&#34;.*Solve x &#60; 2/s);
});

it('names the question whose image file is missing', async () => {
  const { buildMarkup } = await setUpExam([
    openQuestion,
    { ...openQuestion, filePath: 'missing.jpg' },
  ]);
  await expect(buildMarkup(false)).rejects.toThrow('The image of question 2');
});

it.each([openQuestion, choiceQuestion])(
  'round-trips a question of kind $answer.kind through the form',
  (question) => {
    expect(questionFormSchema.parse(toQuestionFormValues(question))).toEqual(question);
  },
);

it('rejects a multiple choice question without a correct option', () => {
  const options = ['Four', 'Five'].map((text) => ({ text, isCorrect: false }));
  const result = questionFormSchema.safeParse({ ...toQuestionFormValues(choiceQuestion), options });
  expect(result.error?.issues).toMatchObject([{ message: 'Tick the correct option.' }]);
});
