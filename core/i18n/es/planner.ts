import type { planner as english } from '../en/planner';
import type { Translation } from '../translation';

export const planner: Translation<typeof english> = {
  error: {
    groupRequired: 'Elige un grupo.',
    endBeforeStart: 'El final debe ser posterior al inicio.',
  },
};
