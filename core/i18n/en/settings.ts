export const settings = {
  title: 'Settings',
  section: { data: 'Your data', privacy: 'Privacy', help: 'Help' },
  display: {
    title: 'Region and display',
    language: 'Language',
    appearance: 'Appearance',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  trash: { title: 'Recently deleted', description: 'Kept for 30 days' },
  storage: { title: 'Storage used', details: '{{fileSize}} in files · {{freeSize}} free' },
  crashReports: {
    title: 'Crash reports',
    on: 'On. Kept on this device',
    off: 'Off',
    keep: 'Keep crash reports',
    explanation:
      'Notes where an error happened, without names, grades or content. Nothing is sent unless you share it.',
    count_one: '{{count}} report',
    count_other: '{{count}} reports',
    review: 'This is everything that Share would send.',
    emptyTitle: 'No reports',
    emptyOn:
      'If something goes wrong, you can read the report here and decide whether to share it.',
    emptyOff: 'Turn them on if something keeps going wrong, then try it again.',
  },
  erase: {
    title: 'Erase all data',
    description: 'Only on this device',
    message:
      'This deletes every year, notebook, grade, file and setting on this device, including Recently deleted.',
    withoutSync: 'Sync is off. Unless you have a backup, this is your only copy.',
    withSync: 'Sync is turned off first. Your sync folder and your other devices keep everything.',
    withPendingChanges:
      'Some changes have not synced yet and will be lost. Your sync folder and your other devices keep the rest.',
    acknowledge: 'I understand that this cannot be undone',
    confirm: 'Erase everything',
    progress: 'Erasing…',
    done: 'All data was erased from this device',
    incomplete: 'Not everything could be erased. Please try again.',
  },
  about: {
    title: 'About Pauta',
    tagline: 'Your notebooks, classes and grades',
    version: 'Version {{version}}',
    credits: 'Credits',
    privacy: {
      tracking: {
        title: 'No accounts, no ads, no tracking',
        text: 'Pauta has no server. It connects to the internet only to show a link that you open.',
      },
      device: {
        title: 'Student data stays with you',
        text: 'Names, grades and notebooks are stored on this device. They leave it only when you sync, back up, export or share them.',
      },
      sync: {
        title: 'Sync uses your own cloud folder',
        text: 'Pauta writes to the folder that you choose, and your provider carries it. Choose one that your school allows for student data.',
      },
      permissions: {
        title: 'Permissions only when needed',
        text: 'The microphone measures the noise level and never records. The camera and your photos are used only when you add a picture.',
      },
    },
  },
  licenses: {
    title: 'Open-source licences',
    introduction:
      'Pauta is built with these libraries, fonts and icons. Thank you to their authors.',
    read: 'Read the licence',
  },
};
