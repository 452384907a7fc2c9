import type { tasks as english } from '../en/tasks';
import type { Translation } from '../translation';

export const tasks: Translation<typeof english> = {
  title: 'Tareas',
  new: 'Nueva tarea',
  edit: 'Editar tarea',
  add: 'Añadir tarea',
  quickAdd: 'Añade una tarea',
  delete: 'Eliminar tarea',
  added: 'Tarea añadida',
  completed: 'Tarea hecha',
  deleted: 'Tarea eliminada',
  pendingCount_one: '{{count}} pendiente',
  pendingCount_other: '{{count}} pendientes',
  section: {
    overdue: 'Atrasadas',
    today: 'Hoy',
    upcoming: 'Próximas',
    noDate: 'Sin fecha',
    done: 'Hechas',
  },
  form: {
    title: 'Tarea',
    titlePlaceholder: 'Corregir los exámenes',
    dueDate: 'Fecha límite',
    dueWithLesson: 'Sin fecha, vence el día de su sesión.',
    pickDate: 'Otra',
    lesson: 'Sesión',
    group: 'Para una sesión con',
    noGroup: 'Ningún grupo',
  },
  empty: {
    title: 'Nada pendiente',
    message: 'Apunta lo que tengas que corregir, imprimir o preparar y lo verás en Inicio.',
  },
};
