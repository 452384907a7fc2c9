export const onboarding = {
  progress: 'Step {{number}} of {{total}}',
  welcome: {
    title: 'Welcome to Pauta',
    message: 'Your notebooks, timetable, lessons and grades, together and always at hand.',
    accountsTitle: 'No accounts, no ads, no tracking',
    accountsMessage: 'Open it and start working.',
    dataTitle: 'Student data stays with you',
    dataMessage:
      'Pauta has no servers. Everything is stored on your devices and, if you wish, in your own cloud.',
    offlineTitle: 'Works without a connection',
    offlineMessage: 'Even when the school’s wifi doesn’t.',
    start: 'Get started',
    existing: 'I already use Pauta',
  },
  region: {
    title: 'Where do you teach?',
    message: 'You can change this later in Settings.',
  },
  year: {
    title: 'Your school year',
    message: 'These are the usual dates. Adjust them to your school.',
    skip: 'Skip for now',
  },
};
