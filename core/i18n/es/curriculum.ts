import type { curriculum as english } from '../en/curriculum';
import type { Translation } from '../translation';

export const curriculum: Translation<typeof english> = {
  title: 'Criterios de evaluación',
  national: 'Currículo estatal',
  specificCompetence: 'Competencia específica {{code}}',
  unresolved: 'Este criterio no está en el catálogo de este dispositivo.',
  loading: 'Preparando los criterios oficiales…',
  level: {
    infantil: 'Infantil, {{years}} ciclo',
    primaria: '{{years}} de Primaria',
    eso: '{{years}} de ESO',
    bachillerato: '{{years}} de Bachillerato',
  },
  keyCompetence: {
    CCL: 'Comunicación lingüística',
    CP: 'Plurilingüe',
    STEM: 'Matemática y en ciencia, tecnología e ingeniería',
    CD: 'Digital',
    CPSAA: 'Personal, social y de aprender a aprender',
    CC: 'Ciudadana',
    CE: 'Emprendedora',
    CCEC: 'Conciencia y expresión culturales',
  },
  field: {
    placeholder: 'Vincular criterios',
    linked_one: '{{count}} criterio vinculado',
    linked_other: '{{count}} criterios vinculados',
  },
  picker: {
    search: 'Buscar por palabra o código',
    selected_one: '{{count}} seleccionado',
    selected_other: '{{count}} seleccionados',
    otherLinks: 'También vinculados',
    noResults: 'Ningún criterio contiene esas palabras. Prueba con menos o con otras.',
  },
  subject: {
    title: 'Materia del currículo',
    hint: 'Elige la materia oficial cuyos criterios evalúas.',
    search: 'Buscar materias',
    noResults: 'Ninguna materia tiene ese nombre.',
    incomplete: 'Faltan algunos criterios de esta materia. Consulta el boletín.',
    change: 'Cambiar',
    choose: 'Elegir materia',
    unmatched: 'Elige la materia oficial de este grupo para ver qué criterios cubren tus unidades.',
  },
  coverage: {
    summary_one: 'Las unidades cubren {{coveredCount}} de {{count}} criterio',
    summary_other: 'Las unidades cubren {{coveredCount}} de {{count}} criterios',
    uncovered: 'Aún sin unidad',
    showFullText: 'Ver el texto completo',
    showAll: 'Ver los {{count}}',
    collapse: 'Ver menos',
  },
  missing: {
    title: 'Esta versión no incluye el catálogo',
    message:
      'Los criterios oficiales no se incluyeron en esta copia de Pauta. Tus vínculos se conservan.',
  },
  failed: {
    title: 'No se han podido cargar los criterios',
    message: 'Comprueba que el dispositivo tiene espacio libre y vuelve a intentarlo.',
  },
  credits: {
    notice:
      'Los criterios se citan de los boletines oficiales, en su propia lengua. Pueden faltar modificaciones posteriores: el texto válido es el del boletín.',
    regional: 'Currículo autonómico',
  },
};
