import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  section: { data: 'Tus datos', privacy: 'Privacidad', help: 'Ayuda' },
  display: {
    title: 'Comunidad y pantalla',
    language: 'Idioma',
    appearance: 'Aspecto',
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  trash: { title: 'Papelera', description: 'Se guarda 30 días' },
  storage: { title: 'Espacio usado', details: '{{fileSize}} en archivos · {{freeSize}} libres' },
  crashReports: {
    title: 'Informes de errores',
    on: 'Activados. Se quedan en este dispositivo',
    off: 'Desactivados',
    keep: 'Guardar informes de errores',
    explanation:
      'Anota dónde ocurrió un error, sin nombres, notas ni contenido. No se envía nada si no lo compartes tú.',
    count_one: '{{count}} informe',
    count_other: '{{count}} informes',
    review: 'Esto es todo lo que se enviaría al compartir.',
    emptyTitle: 'No hay informes',
    emptyOn: 'Si algo falla, podrás leer aquí el informe y decidir si lo compartes.',
    emptyOff: 'Actívalos si algo falla a menudo y vuelve a intentarlo.',
  },
  erase: {
    title: 'Borrar todos los datos',
    description: 'Solo en este dispositivo',
    message:
      'Se borrarán todos los cursos, cuadernos, notas, archivos y ajustes de este dispositivo, incluida la Papelera.',
    withoutSync:
      'La sincronización está desactivada. Sin una copia de seguridad, lo perderás todo.',
    withSync:
      'Antes se desactiva la sincronización. Tu carpeta y tus otros dispositivos lo conservan todo.',
    withPendingChanges:
      'Hay cambios sin sincronizar que se perderán. Tu carpeta y tus otros dispositivos conservan el resto.',
    acknowledge: 'Entiendo que no se puede deshacer',
    confirm: 'Borrar todo',
    progress: 'Borrando…',
    done: 'Se han borrado todos los datos de este dispositivo',
    incomplete: 'No se ha podido borrar todo. Vuelve a intentarlo.',
  },
  about: {
    title: 'Acerca de Pauta',
    tagline: 'Tus cuadernos, tus clases y tus notas',
    version: 'Versión {{version}}',
    credits: 'Créditos',
    privacy: {
      tracking: {
        title: 'Sin cuentas, anuncios ni rastreo',
        text: 'Pauta no tiene servidor. Solo se conecta a internet para mostrar un enlace que abras tú.',
      },
      device: {
        title: 'Los datos del alumnado se quedan contigo',
        text: 'Los nombres, las notas y los cuadernos se guardan en este dispositivo. Solo salen de él cuando los sincronizas, copias, exportas o compartes.',
      },
      sync: {
        title: 'Se sincroniza por tu propia nube',
        text: 'Pauta escribe en la carpeta que elijas y tu proveedor la transporta. Elige uno que tu centro autorice para datos del alumnado.',
      },
      permissions: {
        title: 'Permisos solo cuando hacen falta',
        text: 'El micrófono mide el nivel de ruido y nunca graba. La cámara y tus fotos solo se usan cuando añades una imagen.',
      },
    },
  },
  licenses: {
    title: 'Licencias de código abierto',
    introduction:
      'Pauta está hecha con estas bibliotecas, tipografías e iconos. Gracias a quienes las crean.',
    read: 'Leer la licencia',
  },
};
