export const classMode = {};
