import type { ink as english } from '../en/ink';
import type { Translation } from '../translation';

export const ink: Translation<typeof english> = {};
