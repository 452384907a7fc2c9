import type { system as english } from '../en/system';
import type { Translation } from '../translation';

export const system: Translation<typeof english> = {
  lock: {
    title: 'Bloqueo biométrico',
    description: 'Se pide al abrir Pauta y tras un minuto fuera',
    prompt: 'Desbloquear Pauta',
    lockedTitle: 'Pauta está bloqueada',
    lockedMessage: 'Desbloquéala para ver tus clases, cuadernos y notas.',
    failedMessage: 'Vuelve a intentarlo o usa el código del dispositivo.',
    unlock: 'Desbloquear',
    usePasscode: 'Usar el código',
    noScreenLockTitle: 'Este dispositivo no tiene bloqueo de pantalla',
    screenLockNeeded:
      'Pauta usa la cara, la huella o el código del propio dispositivo. Configura uno en sus ajustes y vuelve.',
    screenLockRemoved:
      'Sin él, Pauta no puede comprobar que eres tú. Tus datos están intactos. Pon un bloqueo de pantalla y vuelve a activar el de Pauta en Ajustes.',
    openUnlocked: 'Quitar el bloqueo y abrir',
  },
  widget: {
    title: 'Tareas',
    pendingCount_zero: 'Nada pendiente. ¡Disfrútalo!',
    pendingCount_one: '{{count}} tarea pendiente',
    pendingCount_other: '{{count}} tareas pendientes',
  },
  addTask: {
    title: 'Añadir una tarea',
    added: 'Tarea añadida: {{title}}',
    duplicate: 'Esa tarea ya estaba añadida',
    invalid: 'Ese enlace no describe una tarea válida. No se ha añadido nada.',
  },
  currentClass: {
    title: 'Clase actual',
    free: 'Ahora no tienes clase',
    now: 'Tienes {{subject}} con {{group}} hasta las {{time}}.',
    next: 'Tu próxima clase es {{subject}} con {{group}} a las {{time}}.',
    none: 'Hoy no te quedan clases.',
    room: 'Lugar: {{room}}.',
    openLesson: 'Abrir la sesión',
    openTimetable: 'Ver el horario',
  },
};
