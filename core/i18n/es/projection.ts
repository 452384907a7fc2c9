import type { projection as english } from '../en/projection';
import type { Translation } from '../translation';

export const projection: Translation<typeof english> = {};
