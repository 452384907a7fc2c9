export const system = {
  lock: {
    title: 'Biometric lock',
    description: 'Asks when Pauta opens, and after a minute away',
    prompt: 'Unlock Pauta',
    lockedTitle: 'Pauta is locked',
    lockedMessage: 'Unlock it to see your classes, notebooks and grades.',
    failedMessage: 'Try again, or use this device’s passcode.',
    unlock: 'Unlock',
    usePasscode: 'Use passcode',
    noScreenLockTitle: 'This device has no screen lock',
    screenLockNeeded:
      'Pauta uses your device’s own face, fingerprint or passcode. Set one up in the device’s settings, then come back.',
    screenLockRemoved:
      'Without one, Pauta cannot check that it is you. Your data is intact. Set a screen lock, then turn the lock on again in Settings.',
    openUnlocked: 'Turn the lock off and open',
  },
  widget: {
    title: 'Tasks',
    pendingCount_zero: 'Nothing pending. Enjoy it!',
    pendingCount_one: '{{count}} pending task',
    pendingCount_other: '{{count}} pending tasks',
  },
  addTask: {
    title: 'Add a task',
    added: 'Task added: {{title}}',
    duplicate: 'That task was already added',
    invalid: 'That link doesn’t describe a valid task. Nothing was added.',
  },
  currentClass: {
    title: 'Current class',
    free: 'No class right now',
    now: 'You have {{subject}} with {{group}} until {{time}}.',
    next: 'Your next class is {{subject}} with {{group}} at {{time}}.',
    none: 'You have no classes left today.',
    room: 'Location: {{room}}.',
    openLesson: 'Open the lesson plan',
    openTimetable: 'See the timetable',
  },
};
