export const notebooks = {};
