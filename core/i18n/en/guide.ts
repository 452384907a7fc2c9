export const guide = {
  title: 'User guide',
  description: 'Short how-tos for every part of Pauta',
  search: 'Search the guide',
  noMatchTitle: 'No article matches',
  noMatchMessage: 'Try fewer or different words.',
  topic: {
    planning: 'Planning',
    notebooks: 'Notebooks',
    units: 'Units and materials',
    teaching: 'In class',
    grades: 'Grades',
    data: 'Your data and devices',
  },
  open: {
    years: 'Open School years',
    subjects: 'Open Subjects',
    timetable: 'Open Timetable',
    tasks: 'Open Tasks',
    notebooks: 'Open Notebooks',
    home: 'Open Home',
    noise: 'Open the noise light',
    jar: 'Open the marble jar',
    challenges: 'Open Challenges',
    wheel: 'Open the prize wheel',
    timer: 'Open the timer',
    ideas: 'Open the ideas box',
    grades: 'Open Grades',
    rubrics: 'Open Rubrics',
    exams: 'Open Exams',
    sync: 'Open sync settings',
    backup: 'Open Backup',
    trash: 'Open Recently deleted',
    search: 'Open Search',
    settings: 'Open Settings',
    currentClass: 'See my current class',
  },
  article: {
    year: {
      title: 'Create a school year',
      steps: [
        'Open School years and add a year.',
        'Check its first and last day and the dates of the three terms.',
        'When it ends, archive it: everything is kept, read-only.',
      ].join('\n'),
    },
    groups: {
      title: 'Add subjects and groups',
      steps: [
        'In Subjects, add a subject with its colour and icon.',
        'Open it and add each group that you teach, with its level.',
        'The level decides which assessment criteria Pauta offers.',
      ].join('\n'),
    },
    timetable: {
      title: 'Set up your timetable',
      steps: [
        'In Timetable, tap “Set up timetable” and define your school’s periods.',
        'Choose a group, then tap each of its weekly classes.',
        'If it changes mid-year, change it from a date: earlier weeks stay as they were.',
      ].join('\n'),
    },
    lesson: {
      title: 'Plan a lesson',
      steps: [
        'Tap a class in the timetable.',
        'Write the plan and the homework. They save as you type.',
        'Choose a unit to bring its materials to that class.',
      ].join('\n'),
    },
    cancel: {
      title: 'Cancel a class and move the plans',
      steps: [
        'Open the class and, in its options, choose “Cancel this class”.',
        'Choose “Cancel and move plans forward” to push each later plan one class on.',
        'A plan pinned to its date, such as an exam, stays where it is.',
      ].join('\n'),
    },
    events: {
      title: 'Add a meeting or days off',
      steps: [
        'In Timetable, tap “Add to the calendar”.',
        'Choose a meeting, a key date or days off, and pick the dates.',
        'Days off have no classes.',
      ].join('\n'),
    },
    tasks: {
      title: 'Keep a to-do list',
      steps: [
        'Add a task from the + button or from a lesson plan.',
        'Give it a due date: overdue tasks come first.',
        'Tap its circle when it is done.',
      ].join('\n'),
    },
    notebook: {
      title: 'Start a notebook',
      steps: [
        'In Notebooks, tap “New notebook”.',
        'Choose its cover and its paper: blank, lined, grid, dotted or music.',
        'Write with a stylus. With “Draw with finger” on, a finger writes too.',
      ].join('\n'),
    },
    ink: {
      title: 'Highlight, erase and move your writing',
      steps: [
        'Open a notebook and pick a pen, a highlighter or the eraser in the toolbar.',
        'With the lasso, circle some writing and drag it, or drag a corner to resize it.',
        'Draw a line or a shape and keep the pen still to make it neat.',
      ].join('\n'),
    },
    images: {
      title: 'Put a photo on a page',
      steps: [
        'In a notebook, tap “Insert image”.',
        'Choose a photo or take one.',
        'Select it with the lasso to move or resize it.',
      ].join('\n'),
    },
    pdf: {
      title: 'Bookmark pages and export a PDF',
      steps: [
        'In a notebook, tap the ribbon to bookmark the page.',
        'Choose “Export or print”, then all pages, this one or the bookmarked ones.',
        'Your bookmarks also appear in the PDF.',
      ].join('\n'),
    },
    unit: {
      title: 'Gather a unit’s materials',
      steps: [
        'Open a group in Subjects and tap “Add unit”.',
        'With “Add material”, add PDFs, presentations, links, notes and notebooks.',
        'Drag them into the order in which you teach them.',
      ].join('\n'),
    },
    annotate: {
      title: 'Write on a PDF',
      steps: [
        'Open a PDF from its unit.',
        'Write on it with the same tools as in a notebook. The original is not changed.',
        '“Share as PDF with ink” sends a copy with your writing.',
      ].join('\n'),
    },
    criteria: {
      title: 'Link assessment criteria',
      steps: [
        'Check your region in Settings.',
        'In a unit or an activity, tap “Link criteria” and search by word or code.',
        'The gradebook then shows grades by criterion and by competence.',
      ].join('\n'),
    },
    shareUnit: {
      title: 'Copy a unit or send it to a colleague',
      steps: [
        'In a unit’s options, choose “Copy to another group” or “Share as a file”.',
        'The file has the materials, and no students or grades.',
        'Your colleague opens it with Pauta and chooses a group.',
      ].join('\n'),
    },
    nextYear: {
      title: 'Start next year from this one',
      steps: [
        'In School years, open the year’s options.',
        'Choose “Start next year from this one”.',
        'Units and materials are copied. Students and grades are not.',
      ].join('\n'),
    },
    classMode: {
      title: 'Teach with class mode',
      steps: [
        'On Home or in a lesson plan, tap “Start class”.',
        'Go through the materials in order, with the plan, the tasks and the timer beside them.',
        'When you end the class, Pauta remembers the page for next time.',
      ].join('\n'),
    },
    project: {
      title: 'Project without showing your controls',
      steps: [
        'Connect the projector by cable, AirPlay or casting, and start a class or tap “Project”.',
        'The class sees only the material. Blank or freeze the projector with one tap.',
        'If it shows your whole screen, or stays black with the lock on, turn on “My screen is being mirrored” in Settings.',
      ].join('\n'),
    },
    noise: {
      title: 'Use the noise light',
      steps: [
        'Open the noise light and allow the microphone. No sound is recorded.',
        'With the class working quietly, adjust the sensitivity until it reads about 45.',
        'Set where amber and red begin. Each session is saved in the noise history.',
      ].join('\n'),
    },
    jar: {
      title: 'Reward quiet work with marbles',
      steps: [
        'Open the marble jar and set the target and the reward.',
        'Start the noise light: each minute in green earns a marble.',
        'Add or remove marbles by hand whenever you like.',
      ].join('\n'),
    },
    challenge: {
      title: 'Set the class a challenge',
      steps: [
        'Open Challenges and tap one, or create your own.',
        'The class stays green for some minutes, or keeps its time in red under a limit.',
        'Winning adds marbles to the jar, or a spin of the wheel.',
      ].join('\n'),
    },
    wheel: {
      title: 'Draw a prize or a student',
      steps: [
        'Open the prize wheel and choose “Prizes” or “Students”.',
        'Turn on “Don’t repeat” so that everyone gets a turn.',
        'Tap “Spin”, or the wheel itself.',
      ].join('\n'),
    },
    timer: {
      title: 'Time an activity',
      steps: [
        'Open the timer, choose the minutes and tap “Start”.',
        'It is the same timer in class mode and beside your notebooks.',
        'It chimes at the end while Pauta is on screen.',
      ].join('\n'),
    },
    ideas: {
      title: 'Save an idea for later',
      steps: [
        'Jot it down from the + button.',
        'Find it again in the ideas box.',
        'From its options, turn it into a task or a unit note.',
      ].join('\n'),
    },
    students: {
      title: 'Add your students',
      steps: [
        'In Grades, choose the group and tap “Add students”.',
        'Type or paste the list, one name on each line.',
        'Or import it from a spreadsheet: match its columns, check the preview and confirm.',
      ].join('\n'),
    },
    grade: {
      title: 'Grade an activity',
      steps: [
        'In Grades, add an activity and choose its type.',
        'Tap a cell and type a grade from 0 to 10.',
        'An empty cell or a guidance-only activity never counts in the average.',
      ].join('\n'),
    },
    weights: {
      title: 'Decide how much each type counts',
      steps: [
        'In Grades, choose “Weights” in the group’s options.',
        'Share 100 between exams, daily work, submissions and projects.',
        'A type with no grades yet is left out of the average.',
      ].join('\n'),
    },
    rubric: {
      title: 'Score with a rubric',
      steps: [
        'Create a rubric and describe each level once.',
        'Choose “Use in a new activity”.',
        'Tap a level in each row, student by student. The grade goes to the gradebook.',
      ].join('\n'),
    },
    exam: {
      title: 'Write and print an exam',
      steps: [
        'Tap “New exam” and add the questions.',
        'Choose the space for each answer.',
        'Tap “Preview and print”, with the answer key if you want it.',
      ].join('\n'),
    },
    meeting: {
      title: 'Prepare the assessment meeting',
      steps: [
        'In Grades, open “Assessment meeting”.',
        'Review the averages, flagged when below 5, and confirm each mark.',
        'Export the group’s report, or one for each student, as a PDF.',
      ].join('\n'),
    },
    sync: {
      title: 'Use Pauta on several devices',
      steps: [
        'Turn on sync and choose a folder in your own cloud storage.',
        'Choose the same folder on each device.',
        'Without a connection you see “Sync paused”. Keep working: changes are sent later.',
      ].join('\n'),
    },
    backup: {
      title: 'Back up everything',
      steps: [
        'Tap “Back up now”.',
        'Save the file somewhere other than this device, and confirm it in Pauta. It holds student data.',
        '“Restore from a backup” brings it back, here or on a new device.',
      ].join('\n'),
    },
    trash: {
      title: 'Recover something you deleted',
      steps: [
        'Right after deleting, tap “Undo”.',
        'Later, open Recently deleted and restore it.',
        'Notebooks, pages, groups, units, students and activities stay there for 30 days.',
      ].join('\n'),
    },
    search: {
      title: 'Find anything',
      steps: [
        'Open Search from Home.',
        'Type part of a title, a name or a plan. Accents don’t matter.',
        'Tap a result to go to it.',
      ].join('\n'),
    },
    lock: {
      title: 'Lock Pauta with your face or fingerprint',
      steps: [
        'In Settings, turn on “Biometric lock”.',
        'Pauta asks when it opens and after a minute away.',
        'Your device’s passcode always works too.',
      ].join('\n'),
    },
    widget: {
      title: 'See your tasks on the home screen',
      steps: [
        'Touch and hold your device’s home screen and add Pauta’s widget.',
        'Tap a task to open it, or + to add one. The smallest iPhone and iPad widget may just open the list.',
        'With the lock on, it shows only how many are pending.',
      ].join('\n'),
    },
    voice: {
      title: 'Ask your assistant',
      steps: [
        'On iPhone or iPad, say “Add a task in Pauta” or “What is my current class in Pauta” to Siri.',
        'On Android, touch and hold Pauta’s icon for the same two actions.',
        'A routine or an automation app can open pauta://action/add-task?title=Photocopies or pauta://action/current-class.',
      ].join('\n'),
    },
  },
};
