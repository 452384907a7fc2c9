import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english> = {
  title: 'Copia de seguridad',
  lastBackup: 'Última copia: {{date}}',
  noBackup: 'Todavía no hay ninguna copia',
  create: {
    title: 'Todo en un solo archivo',
    message: 'Cuadernos, programación, notas y materiales. Guárdalo fuera de este dispositivo.',
    action: 'Hacer una copia ahora',
    privacy:
      'El archivo contiene datos del alumnado y no está cifrado. Guárdalo donde solo tú puedas abrirlo.',
  },
  confirmation: {
    title: '¿Has guardado la copia?',
    message:
      'Pauta no puede saber si el archivo se ha guardado. Mientras no lo confirmes, no cuenta como copia.',
    saved: 'Sí, guardada',
    notSaved: 'Todavía no',
  },
  restore: {
    action: 'Restaurar una copia',
    description: 'Verás qué contiene el archivo antes de cambiar nada.',
    checking: 'Comprobando la copia…',
    restoring: 'Restaurando…',
    title: '¿Restaurar esta copia?',
    createdAt: 'Hecha el {{date}} a las {{time}}',
    confirm: 'Restaurar',
    restored: 'Copia restaurada',
    files_one: '{{count}} archivo adjunto',
    files_other: '{{count}} archivos adjuntos',
    newerWork_one: 'Este dispositivo tiene {{count}} cambio posterior a la copia',
    newerWork_other: 'Este dispositivo tiene {{count}} cambios posteriores a la copia',
    keepNewer: 'Conservar lo más reciente',
    keepNewerDescription: 'Añade solo lo que falta en este dispositivo.',
    revert: 'Volver a la copia',
    revertDescription: 'Deshace lo añadido, cambiado o eliminado desde entonces.',
    revertWarning:
      'Si más adelante activas la sincronización, ese trabajo también se deshará en tus otros dispositivos.',
    revertSyncWarning:
      'La sincronización está activada: ese trabajo también se deshará en tus otros dispositivos.',
    syncNote: 'Si usas la sincronización, se conserva lo más reciente de tus otros dispositivos.',
  },
  contents: {
    school_years_one: 'Curso',
    school_years_other: 'Cursos',
    groups_one: 'Grupo',
    groups_other: 'Grupos',
    notebooks_one: 'Cuaderno',
    notebooks_other: 'Cuadernos',
    units_one: 'Unidad',
    units_other: 'Unidades',
    students_one: 'Alumno',
    students_other: 'Alumnos',
    grades_one: 'Nota',
    grades_other: 'Notas',
  },
  reminder: {
    message: 'Tu trabajo solo está en este dispositivo y no tiene copia de los últimos 30 días.',
    action: 'Hacer copia',
  },
  error: {
    unreadable: 'Este archivo no es una copia de Pauta o está dañado. No se ha cambiado nada.',
    newerVersion:
      'Esta copia se hizo con una versión más reciente de Pauta. Actualiza Pauta para restaurarla.',
  },
};
