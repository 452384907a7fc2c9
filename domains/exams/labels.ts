import { i18n } from '@/core/i18n';
import { formatDecimal } from '@/core/i18n/format';

import type { AnswerFormat } from './schema';

const t = i18n.getFixedT(null, 'exams');

export function formatPoints(points: number): string {
  return t('points', { count: points, points: formatDecimal(points) });
}

export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('a'.charCodeAt(0) + optionIndex);
}

/** The entry of a question in the answer key. It is empty for an open question without one. */
export function formatCorrectAnswer(answer: AnswerFormat): string {
  if (answer.kind === 'open') return answer.modelAnswer;
  if (answer.kind === 'trueFalse') return t(answer.isTrue ? 'question.true' : 'question.false');
  return answer.options
    .flatMap(({ text, isCorrect }, index) =>
      isCorrect ? `${getOptionLetter(index)}) ${text}` : [],
    )
    .join('; ');
}
