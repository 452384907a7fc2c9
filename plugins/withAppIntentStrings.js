const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const writeProjectFile = require('./writeProjectFile');

/** Spanish text by file and by the English text in app-intents/. */
const translations = {
  'AppShortcuts.strings': {
    'Add a task in ${applicationName}': 'Añade una tarea en ${applicationName}',
    'Add a task to ${applicationName}': 'Añadir una tarea a ${applicationName}',
    'What is my current class in ${applicationName}': 'Qué clase tengo ahora en ${applicationName}',
    'Current class in ${applicationName}': 'Clase actual en ${applicationName}',
  },
  'Localizable.strings': {
    'Add a task': 'Añadir una tarea',
    Task: 'Tarea',
    'What is the task?': '¿Cuál es la tarea?',
    'Added to your tasks.': 'Añadida a tus tareas.',
    'What is my current class': 'Qué clase tengo ahora',
    'Current class': 'Clase actual',
    'Open Pauta to update your timetable.': 'Abre Pauta para actualizar tu horario.',
  },
};

function formatStringsFile(spanishByEnglish, language) {
  return Object.entries(spanishByEnglish)
    .map(([english, spanish]) => `"${english}" = "${language === 'es' ? spanish : english}";\n`)
    .join('');
}

/** Adds the English and Spanish Siri phrases and intent titles to the app target. */
module.exports = function withAppIntentStrings(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    for (const language of ['en', 'es']) {
      project.addKnownRegion(language);
      const groupName = `${modConfig.modRequest.projectName}/Supporting/${language}.lproj`;
      const group = IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      for (const [fileName, spanishByEnglish] of Object.entries(translations)) {
        writeProjectFile(
          modConfig,
          `${groupName}/${fileName}`,
          formatStringsFile(spanishByEnglish, language),
        );
        if (group.children.some(({ comment }) => comment === fileName)) continue;
        IOSConfig.XcodeUtils.addResourceFileToGroup({
          filepath: `${language}.lproj/${fileName}`,
          groupName,
          project,
          isBuildFile: true,
        });
      }
    }
    return modConfig;
  });
};
