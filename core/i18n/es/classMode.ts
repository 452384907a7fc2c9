import type { classMode as english } from '../en/classMode';
import type { Translation } from '../translation';

export const classMode: Translation<typeof english> = {};
