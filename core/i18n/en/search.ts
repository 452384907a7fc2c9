export const search = {
  title: 'Search',
  placeholder: 'Search Pauta',
  allYears: 'All school years',
  searchAllYears: 'Search the other school years too',
  truncated: 'Showing the first {{maxCount}}. Add a word to narrow the search.',
  intro: {
    title: 'Find anything',
    message:
      'Lessons, tasks, notebooks, bookmarks, units, students… Accents and capitals don’t matter.',
  },
  empty: {
    title: 'No results',
    message: 'Nothing matches “{{query}}”. Try fewer or different words.',
  },
  kind: {
    subject: 'Subjects',
    group: 'Groups',
    student: 'Students',
    notebook: 'Notebooks',
    bookmark: 'Bookmarks',
    unit: 'Units',
    material: 'Materials',
    task: 'Tasks',
    lesson: 'Lessons',
    event: 'Calendar',
    activity: 'Activities',
    rubric: 'Rubrics',
    exam: 'Exams',
    idea: 'Ideas',
  },
};
