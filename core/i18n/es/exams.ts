import type { exams as english } from '../en/exams';
import type { Translation } from '../translation';

export const exams: Translation<typeof english> = {};
