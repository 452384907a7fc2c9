import type { timer as english } from '../en/timer';
import type { Translation } from '../translation';

export const timer: Translation<typeof english> = {};
