import type { guide as english } from '../en/guide';
import type { Translation } from '../translation';

export const guide: Translation<typeof english> = {
  title: 'Guía de uso',
  description: 'Pasos breves para cada parte de Pauta',
  search: 'Buscar en la guía',
  noMatchTitle: 'Ningún artículo coincide',
  noMatchMessage: 'Prueba con menos palabras o con otras.',
  topic: {
    planning: 'Programación',
    notebooks: 'Cuadernos',
    units: 'Unidades y materiales',
    teaching: 'En clase',
    grades: 'Notas',
    data: 'Tus datos y dispositivos',
  },
  open: {
    years: 'Abrir Cursos',
    subjects: 'Abrir Materias',
    timetable: 'Abrir Horario',
    tasks: 'Abrir Tareas',
    notebooks: 'Abrir Cuadernos',
    home: 'Abrir Inicio',
    noise: 'Abrir el semáforo',
    jar: 'Abrir el tarro',
    challenges: 'Abrir Retos',
    wheel: 'Abrir la ruleta',
    timer: 'Abrir el temporizador',
    ideas: 'Abrir la caja de ideas',
    grades: 'Abrir Notas',
    rubrics: 'Abrir Rúbricas',
    exams: 'Abrir Exámenes',
    sync: 'Abrir la sincronización',
    backup: 'Abrir las copias de seguridad',
    trash: 'Abrir la Papelera',
    search: 'Abrir la búsqueda',
    settings: 'Abrir Ajustes',
    currentClass: 'Ver mi clase actual',
  },
  article: {
    year: {
      title: 'Crear un curso',
      steps: [
        'Abre Cursos y añade uno.',
        'Revisa el primer y el último día y las fechas de las tres evaluaciones.',
        'Cuando termine, archívalo: se conserva todo, solo para consulta.',
      ].join('\n'),
    },
    groups: {
      title: 'Añadir materias y grupos',
      steps: [
        'En Materias, añade una con su color y su icono.',
        'Ábrela y añade cada grupo al que das clase, con su nivel.',
        'El nivel decide qué criterios de evaluación te ofrece Pauta.',
      ].join('\n'),
    },
    timetable: {
      title: 'Crear tu horario',
      steps: [
        'En Horario, toca «Crear horario» y define las horas de tu centro.',
        'Elige un grupo y toca cada una de sus clases de la semana.',
        'Si cambia a mitad de curso, cámbialo desde una fecha: las semanas anteriores no se tocan.',
      ].join('\n'),
    },
    lesson: {
      title: 'Programar una sesión',
      steps: [
        'Toca una clase en el horario.',
        'Escribe el plan y los deberes. Se guardan mientras escribes.',
        'Elige una unidad para llevar sus materiales a esa clase.',
      ].join('\n'),
    },
    cancel: {
      title: 'Cancelar una clase',
      steps: [
        'Abre la clase y, en sus opciones, elige «Cancelar esta clase».',
        'Con «Cancelar y desplazar la programación», cada sesión posterior avanza una clase.',
        'Una sesión fijada a su fecha, como un examen, no se mueve.',
      ].join('\n'),
    },
    events: {
      title: 'Añadir una reunión o días sin clase',
      steps: [
        'En Horario, toca «Añadir al calendario».',
        'Elige reunión, fecha clave o días sin clase, e indica las fechas.',
        'En los días sin clase no aparece ninguna sesión.',
      ].join('\n'),
    },
    tasks: {
      title: 'Llevar una lista de tareas',
      steps: [
        'Añade una tarea desde el botón + o desde una sesión.',
        'Ponle fecha: las atrasadas aparecen primero.',
        'Toca su círculo cuando esté hecha.',
      ].join('\n'),
    },
    notebook: {
      title: 'Empezar un cuaderno',
      steps: [
        'En Cuadernos, toca «Nuevo cuaderno».',
        'Elige la portada y el papel: liso, rayado, cuadrícula, de puntos o pautado.',
        'Escribe con el lápiz. Con «Dibujar con el dedo» también escribe el dedo.',
      ].join('\n'),
    },
    ink: {
      title: 'Subrayar, borrar y mover lo escrito',
      steps: [
        'Abre un cuaderno y elige un bolígrafo, un subrayador o la goma en la barra.',
        'Con el lazo, rodea lo escrito y arrástralo, o tira de una esquina para cambiar su tamaño.',
        'Dibuja una línea o una forma y deja el lápiz quieto para que quede perfecta.',
      ].join('\n'),
    },
    images: {
      title: 'Poner una foto en una página',
      steps: [
        'En un cuaderno, toca «Insertar imagen».',
        'Elige una foto o haz una.',
        'Selecciónala con el lazo para moverla o cambiar su tamaño.',
      ].join('\n'),
    },
    pdf: {
      title: 'Marcar páginas y exportar un PDF',
      steps: [
        'En un cuaderno, toca la cinta para marcar la página.',
        'Elige «Exportar o imprimir» y después todas las páginas, esta o las marcadas.',
        'Tus marcadores también aparecen en el PDF.',
      ].join('\n'),
    },
    unit: {
      title: 'Reunir los materiales de una unidad',
      steps: [
        'Abre un grupo en Materias y toca «Añadir unidad».',
        'Con «Añadir material», añade PDF, presentaciones, enlaces, apuntes y cuadernos.',
        'Arrástralos para ponerlos en el orden en que los usas.',
      ].join('\n'),
    },
    annotate: {
      title: 'Escribir sobre un PDF',
      steps: [
        'Abre un PDF desde su unidad.',
        'Escribe con las mismas herramientas que en un cuaderno. El original no cambia.',
        '«Compartir en PDF con anotaciones» envía una copia con lo que has escrito.',
      ].join('\n'),
    },
    criteria: {
      title: 'Vincular criterios de evaluación',
      steps: [
        'Comprueba tu comunidad en Ajustes.',
        'En una unidad o una actividad, toca «Vincular criterios» y busca por palabra o código.',
        'En Notas verás las calificaciones por criterio y por competencia.',
      ].join('\n'),
    },
    shareUnit: {
      title: 'Copiar o compartir una unidad',
      steps: [
        'En las opciones de la unidad, elige «Copiar a otro grupo» o «Compartir como archivo».',
        'El archivo lleva los materiales, sin alumnos ni notas.',
        'Quien lo reciba lo abre con Pauta y elige un grupo.',
      ].join('\n'),
    },
    nextYear: {
      title: 'Preparar el próximo curso',
      steps: [
        'En Cursos, abre las opciones del curso.',
        'Elige «Empezar el próximo curso a partir de este».',
        'Se copian las unidades y los materiales, no los alumnos ni las notas.',
      ].join('\n'),
    },
    classMode: {
      title: 'Dar clase con el modo clase',
      steps: [
        'En Inicio o en una sesión, toca «Empezar clase».',
        'Recorre los materiales en orden, con el plan, las tareas y el temporizador al lado.',
        'Al terminar la clase, Pauta recuerda la página para la próxima.',
      ].join('\n'),
    },
    project: {
      title: 'Proyectar sin enseñar tus controles',
      steps: [
        'Conecta el proyector por cable, AirPlay o de forma inalámbrica, y empieza una clase o toca «Proyectar».',
        'La clase solo ve el material. Oscurece o congela el proyector con un toque.',
        'Si muestra toda tu pantalla, o se queda en negro con el bloqueo activado, activa «Estoy duplicando mi pantalla» en Ajustes.',
      ].join('\n'),
    },
    noise: {
      title: 'Usar el semáforo de ruido',
      steps: [
        'Abre el semáforo y permite el micrófono. No se graba ningún sonido.',
        'Con la clase trabajando en calma, ajusta la sensibilidad hasta que ronde los 45.',
        'Fija dónde empiezan el ámbar y el rojo. Cada medición queda en el historial de ruido.',
      ].join('\n'),
    },
    jar: {
      title: 'Premiar la calma con canicas',
      steps: [
        'Abre el tarro de canicas y fija el objetivo y la recompensa.',
        'Enciende el semáforo: cada minuto en verde gana una canica.',
        'Añade o quita canicas a mano cuando quieras.',
      ].join('\n'),
    },
    challenge: {
      title: 'Proponer un reto a la clase',
      steps: [
        'Abre Retos y toca uno, o crea el tuyo.',
        'La clase aguanta unos minutos en verde, o no pasa de un límite de tiempo en rojo.',
        'Si lo consigue, gana canicas o una tirada de ruleta.',
      ].join('\n'),
    },
    wheel: {
      title: 'Sortear un premio o un turno',
      steps: [
        'Abre la ruleta y elige «Premios» o «Alumnado».',
        'Activa «No repetir» para que le toque a todo el mundo.',
        'Toca «Girar», o la propia ruleta.',
      ].join('\n'),
    },
    timer: {
      title: 'Cronometrar una actividad',
      steps: [
        'Abre el temporizador, elige los minutos y toca «Iniciar».',
        'Es el mismo en el modo clase y junto a tus cuadernos.',
        'Suena al terminar si Pauta está en pantalla.',
      ].join('\n'),
    },
    ideas: {
      title: 'Guardar una idea para más tarde',
      steps: [
        'Apúntala desde el botón +.',
        'La encontrarás en la caja de ideas.',
        'Desde sus opciones, conviértela en tarea o en apunte de una unidad.',
      ].join('\n'),
    },
    students: {
      title: 'Añadir a tu alumnado',
      steps: [
        'En Notas, elige el grupo y toca «Añadir alumnos».',
        'Escribe o pega la lista, un nombre en cada línea.',
        'O impórtala de una hoja de cálculo: asigna las columnas, revisa la vista previa y confirma.',
      ].join('\n'),
    },
    grade: {
      title: 'Calificar una actividad',
      steps: [
        'En Notas, añade una actividad y elige su tipo.',
        'Toca una casilla y escribe una nota de 0 a 10.',
        'Una casilla vacía o una actividad orientativa nunca cuenta en la media.',
      ].join('\n'),
    },
    weights: {
      title: 'Decidir cuánto cuenta cada tipo',
      steps: [
        'En Notas, abre «Ponderación» en las opciones del grupo.',
        'Reparte 100 entre exámenes, trabajo diario, entregas y proyectos.',
        'Un tipo que aún no tiene notas no entra en la media.',
      ].join('\n'),
    },
    rubric: {
      title: 'Calificar con una rúbrica',
      steps: [
        'Crea una rúbrica y describe cada nivel una sola vez.',
        'Elige «Usar en una actividad».',
        'Toca un nivel en cada fila, alumno por alumno. La calificación pasa a Notas.',
      ].join('\n'),
    },
    exam: {
      title: 'Preparar e imprimir un examen',
      steps: [
        'Toca «Nuevo examen» y añade las preguntas.',
        'Elige el espacio para cada respuesta.',
        'Toca «Ver e imprimir», con el solucionario si lo quieres.',
      ].join('\n'),
    },
    meeting: {
      title: 'Preparar la sesión de evaluación',
      steps: [
        'En Notas, abre «Sesión de evaluación».',
        'Revisa las medias, señaladas si no llegan a 5, y confirma cada calificación.',
        'Exporta en PDF el informe del grupo o el de cada alumno.',
      ].join('\n'),
    },
    sync: {
      title: 'Usar Pauta en varios dispositivos',
      steps: [
        'Activa la sincronización y elige una carpeta de tu propia nube.',
        'Elige la misma carpeta en cada dispositivo.',
        'Sin conexión verás «Sincronización en pausa». Sigue trabajando: los cambios se envían después.',
      ].join('\n'),
    },
    backup: {
      title: 'Hacer una copia de seguridad',
      steps: [
        'Toca «Hacer una copia ahora».',
        'Guarda el archivo fuera de este dispositivo y confírmalo en Pauta. Contiene datos del alumnado.',
        '«Restaurar una copia» lo recupera, aquí o en un dispositivo nuevo.',
      ].join('\n'),
    },
    trash: {
      title: 'Recuperar algo que has eliminado',
      steps: [
        'Justo después de eliminarlo, toca «Deshacer».',
        'Más tarde, abre la Papelera y restáuralo.',
        'Los cuadernos, páginas, grupos, unidades, alumnos y actividades se quedan ahí 30 días.',
      ].join('\n'),
    },
    search: {
      title: 'Encontrar cualquier cosa',
      steps: [
        'Abre la búsqueda desde Inicio.',
        'Escribe parte de un título, un nombre o un plan. Las tildes dan igual.',
        'Toca un resultado para abrirlo.',
      ].join('\n'),
    },
    lock: {
      title: 'Bloquear Pauta',
      steps: [
        'En Ajustes, activa «Bloqueo biométrico».',
        'Pauta lo pide al abrirse y tras un minuto fuera.',
        'El código del dispositivo también sirve siempre.',
      ].join('\n'),
    },
    widget: {
      title: 'Ver tus tareas en la pantalla de inicio',
      steps: [
        'Mantén pulsada la pantalla de inicio del dispositivo y añade el widget de Pauta.',
        'Toca una tarea para abrirla, o + para añadir una. El widget más pequeño de iPhone y iPad puede abrir solo la lista.',
        'Con el bloqueo activado solo muestra cuántas quedan.',
      ].join('\n'),
    },
    voice: {
      title: 'Pedírselo a tu asistente',
      steps: [
        'En iPhone o iPad, dile a Siri «Añade una tarea en Pauta» o «Qué clase tengo ahora en Pauta».',
        'En Android, mantén pulsado el icono de Pauta para ver esas dos acciones.',
        'Una rutina o una app de automatización puede abrir pauta://action/add-task?title=Fotocopias o pauta://action/current-class.',
      ].join('\n'),
    },
  },
};
