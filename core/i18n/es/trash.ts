import type { trash as english } from '../en/trash';
import type { Translation } from '../translation';

export const trash: Translation<typeof english> = {
  title: 'Papelera',
  empty: 'La papelera está vacía',
  explanation:
    'Los cuadernos, páginas, cursos, materias, grupos, unidades, alumnos, actividades y exámenes que elimines se guardan aquí 30 días.',
  daysLeft_one: 'Queda 1 día',
  daysLeft_other: 'Quedan {{count}} días',
  expired: 'Pendiente de eliminar',
  restore: 'Recuperar',
  restoreItem: 'Recuperar {{title}}',
  restored: 'Se ha recuperado «{{title}}»',
  purgeItem: 'Eliminar {{title}} para siempre',
  purgeAll: 'Vaciar',
  confirm: {
    title_one: '¿Eliminarlo para siempre?',
    title_other: '¿Eliminar {{count}} elementos para siempre?',
    message:
      'También se elimina todo su contenido, en todos los dispositivos sincronizados. No se puede deshacer.',
    action: 'Eliminar',
  },
  kind: {
    notebook: 'Cuaderno',
    page: 'Página',
    year: 'Curso',
    subject: 'Materia',
    group: 'Grupo',
    unit: 'Unidad',
    student: 'Alumno',
    activity: 'Actividad',
    exam: 'Examen',
  },
};
