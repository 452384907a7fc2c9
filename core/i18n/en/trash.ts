export const trash = {
  title: 'Recently deleted',
  empty: 'Nothing has been deleted',
  explanation:
    'Deleted notebooks, pages, years, subjects, groups, units, students and activities stay here for 30 days.',
  daysLeft_one: '1 day left',
  daysLeft_other: '{{count}} days left',
  restore: 'Restore',
  restoreItem: 'Restore {{title}}',
  restored: '“{{title}}” restored',
  purgeItem: 'Delete {{title}} for good',
  purgeAll: 'Delete everything for good',
  confirm: {
    title_one: 'Delete this for good?',
    title_other: 'Delete {{count}} items for good?',
    message: 'Everything inside goes too, on every synced device. This can’t be undone.',
    action: 'Delete for good',
  },
  kind: {
    notebook: 'Notebook',
    page: 'Page',
    year: 'School year',
    subject: 'Subject',
    group: 'Group',
    unit: 'Unit',
    student: 'Student',
    activity: 'Activity',
  },
};
