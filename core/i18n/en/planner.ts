export const planner = {
  error: {
    groupRequired: 'Choose a group.',
    endBeforeStart: 'The end must be after the start.',
  },
};
