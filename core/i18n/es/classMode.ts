import type { classMode as english } from '../en/classMode';
import type { Translation } from '../translation';

export const classMode: Translation<typeof english> = {
  returnToClass: 'Volver a clase con {{groupName}}',
  leave: 'Salir sin terminar la clase',
  timeLeft_one: 'queda {{count}} min · hasta las {{endTime}}',
  timeLeft_other: 'quedan {{count}} min · hasta las {{endTime}}',
  minutesLeft: '{{minuteCount}} min',
  untitled: 'Clase',
  materials: 'Materiales',
  pageOf: 'Página {{pageNumber}} de {{pageCount}}',
  blankPage: 'Página en blanco',
  boardTitle: 'Pizarra de clase',
  tools: 'Herramientas de aula',
  continue: 'Seguir ahí',
  empty: {
    title: 'Esta clase no tiene materiales',
    message:
      'Escribe en una página en blanco, o elige una unidad en la sesión para traer aquí sus materiales.',
    continueTitle: '¿Sigues donde lo dejaste?',
    write: 'Abrir página en blanco',
    openPlan: 'Abrir la sesión',
  },
  end: {
    button: 'Terminar',
    title: 'Terminar la clase',
    position: 'La próxima vez podrás seguir desde',
    note: 'Observaciones para la próxima clase (opcional)',
    notePlaceholder: 'Llegamos al ejercicio 4…',
    confirm: 'Terminar clase',
    done: 'Clase terminada',
  },
  panel: {
    title: 'Panel de la sesión',
    dueHomework: 'Deberes de la última clase',
    lastNote: 'Observaciones de la última clase',
    plan: 'Plan',
    planEmpty: 'Aún sin plan',
    homework: 'Deberes',
    homeworkEmpty: 'Sin deberes',
    tasks: 'Tareas',
    noLesson:
      'Hoy no quedan clases. Durante una clase verás aquí su plan, sus deberes y sus tareas.',
  },
};
