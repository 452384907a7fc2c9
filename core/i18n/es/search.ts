import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  title: 'Buscar',
  placeholder: 'Buscar en Pauta',
  allYears: 'Todos los cursos',
  searchAllYears: 'Buscar también en otros cursos',
  truncated: 'Se muestran los {{maxCount}} primeros. Añade una palabra para afinar.',
  intro: {
    title: 'Encuentra lo que sea',
    message:
      'Sesiones, tareas, cuadernos, marcadores, unidades, alumnado… Dan igual las tildes y las mayúsculas.',
  },
  empty: {
    title: 'Sin resultados',
    message: 'Nada coincide con «{{query}}». Prueba con menos palabras o con otras.',
  },
  kind: {
    subject: 'Materias',
    group: 'Grupos',
    student: 'Alumnado',
    notebook: 'Cuadernos',
    bookmark: 'Marcadores',
    unit: 'Unidades',
    material: 'Materiales',
    task: 'Tareas',
    lesson: 'Sesiones',
    event: 'Calendario',
    activity: 'Actividades',
    rubric: 'Rúbricas',
    exam: 'Exámenes',
    idea: 'Ideas',
  },
};
