import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  title: 'Hoy',
  now: 'Ahora',
  next: 'Siguiente',
  minutesLeft: 'quedan {{count}} min',
  startsInMinutes: 'en {{count}} min',
  startsInHours: 'en {{hours}} h {{minutes}} min',
  laterToday: 'Más tarde',
  earlierToday: 'Clases anteriores',
  pendingTasks: 'Tareas pendientes',
  allTasks: 'Ver todas',
  recentNotebooks: 'Cuadernos recientes',
  allNotebooks: 'Ver todos',
  nextClass: 'Próxima clase',
  state: {
    finishedTitle: 'Por hoy has terminado',
    finishedMessage_one: 'Has tenido {{count}} clase.',
    finishedMessage_other: 'Has tenido {{count}} clases.',
    freeTitle: 'Hoy no hay clase',
    freeMessage: 'Tienes el horario libre.',
    beforeYear: 'El curso {{name}} empieza el {{date}}.',
    afterYearTitle: 'El curso ha terminado',
    afterYearMessage: 'Prepara el siguiente con los mismos grupos y unidades.',
  },
};
