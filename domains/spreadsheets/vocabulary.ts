// What Spanish, Catalan, Galician, Basque and English files call their columns, rows and marks.
import { normalizeText } from '@/core/text';
import type { ActivityType } from '@/domains/gradebook/schema';

/** Lower-case words, without accents or punctuation: `N.º Lista` becomes `no lista`. */
export function simplifyLabel(text: string): string {
  return normalizeText(text.replace(/\.?[º°]/g, 'o').replace(/\.?ª/g, 'a'))
    .replace(/[^a-z0-9#%]+/g, ' ')
    .trim();
}

function findLabelKind<Kind extends string>(
  patterns: Record<Kind, RegExp>,
  text: string,
): Kind | null {
  const label = simplifyLabel(text);
  return (Object.keys(patterns) as Kind[]).find((kind) => patterns[kind].test(label)) ?? null;
}

const STUDENT = '(?:alumn(?:[oae]s?|ado|at)(?: [ao]s?)?|estudiante?s?|students?|pupils?|ikaslea)';
const OF_STUDENT = `(?: (?:del?|de l|do|de la) ${STUDENT}| ${STUDENT})?`;
const SURNAME =
  '(?:apell?idos?(?: s)?|apel?|cognoms?|llinatges?|surnames?|last ?name|family name|abizenak?)';
const GIVEN_NAME = '(?:nombres?(?: s)?|nome?|name|first ?name|given name|izena)';

const COLUMN_PATTERNS = {
  listNumber:
    /^(#|n|no|zk|nro|nr|num|numero|number|orden?|ordre|lista|list (no|number)|(n|no|num|numero) (de |en )?(l?lista|orden?|ordre|clase))$/,
  fullName: new RegExp(
    `^(${STUDENT}( names?| ${SURNAME}( [yie])? ${GIVEN_NAME})?|(${SURNAME}( [yie]| and)? ${GIVEN_NAME}|${GIVEN_NAME}( [yie]| and)? ${SURNAME}|nom(bre|e)? complet[o]?|full name)${OF_STUDENT}|izen abizenak)$`,
  ),
  secondSurname: new RegExp(
    `^((segundo|segon|second|2o?|2n|2do) ${SURNAME}|${SURNAME} ?2o?)${OF_STUDENT}$`,
  ),
  surname: new RegExp(`^((primer|primeiro|first|1o?|1 ?e?r) )?${SURNAME}( ?1o?)?${OF_STUDENT}$`),
  givenName: new RegExp(`^${GIVEN_NAME}${OF_STUDENT}$`),
  status: /^(estado|estat|status|situacion?)( (de )?(la )?matricula)?$/,
  group:
    /^(unidad|unitat|grupo?s?|groups?|clase|classe|class|aula|seccion|talde|taldea|grupo?s? ?(classe|clase|actual)|curso? [yi]? ?grupo?)$/,
  course: /^(curso?|nivell?|ensenanza|estudios?)$/,
  subject: /^(materia|materia general|asignatura|assignatura|subject|area|modulo)$/,
  points:
    /^((max|maximum|total) points|points( possible)?|(puntuacion|calificacion|nota) maxima|puntos( posibles| maximos)?|maximo)$/,
  summary:
    /^(media|promedio|mitjana|average|total|(nota|calificacion|qualificacio) (final|media|mitjana)|final (grade|mark)|final$|overall|(course|category) total|calificacion general)\b/,
  // Personal data and bookkeeping.
  ignored: new RegExp(
    [
      '^(id|nia|nie|nif|dni|nre|cial|idalu|c anno|ano|sexo|sexe|genero|edad|edat|cp|nacionalidad|localidad|municipio|provincia|centro|institucion?|institution|departamento?|department|suspended|comenzado el|finalizado|tiempo requerido|marca temporal|timestamp|faltas|retrasos|familia|usuario|username|ultima descarga.*|last downloaded.*)$',
      '^(fecha|data|date|f nac\\w*|tutora?|tutores|padre|madre|pare|mare|guardian|domicilio|direccion|adreca|address|nom via|calle|repet\\w*|repite|observacion\\w*|comentarios|comments?|remarks?|feedback|retroalimentacion)( (\\d.*|de .*|del .*|naixement|nacimiento|legal.*|electronica|postal|privados?))?$',
      '\\b(dni|nia|nif|identifica(dor|cion|cio)|expediente?|e ?mail|correo?|correu|telefono?s?|tfno|tlf|movil|mobil|phone|pasaporte|(primer|segundo) tutor|(student|user|no|numero( de)?) id|id number|codigo postal)\\b',
      ' (feedback|retroalimentacion|retroaccio)$',
    ].join('|'),
  ),
};

/** What some exports add to a title: `01_NOM`, `T_APELLIDO1`, `First Name [Required]`. */
const TITLE_AFFIX_PATTERN = /^(\d\d|T)_|\s*\[\w+\]$/gi;

export type ColumnKind = keyof typeof COLUMN_PATTERNS;

/** Null for any other title, which may be an activity's. */
export function getColumnKind(title: string): ColumnKind | null {
  return findLabelKind(COLUMN_PATTERNS, title.replace(TITLE_AFFIX_PATTERN, ''));
}

const ROW_PATTERNS = {
  // Google Classroom puts a link where the label of the points row would be.
  points: new RegExp(`${COLUMN_PATTERNS.points.source}|^(abrir|open) classroom$`),
  term: /^(term|evaluacion|avaluacio|trimestre)$/,
  type: /^(type|tipo|tipus)$/,
  other:
    /^(((nota )?medias?|promedio|mitjana|average|totale?s?)( .*)?|(class|group) average|date|fecha|data|peso|ponderacion|aprobados|suspensos|(nota )?minim[oa]|mediana|moda)$/,
  footer:
    /^(desviacion\b|(pagina|page) \d|(firma|fdo|signatura)\b|%|(n|no|num|numero) (de|total)\b)/,
};

/** A caption such as `Generado: 12/09/2026`. */
const CAPTION_PATTERN = /^[^,(]*:|\d\/\d+\/\d/;

export type RowKind = keyof typeof ROW_PATTERNS;

/** Recognises a label that stands where a student's name would. */
export function getRowKind(label: string): RowKind | null {
  // `Media, Leo` is a name.
  const kind = label.includes(',') ? null : findLabelKind(ROW_PATTERNS, label);
  return kind ?? (CAPTION_PATTERN.test(label) ? 'footer' : null);
}

/** A title above a list, such as `Listado de clase`. */
export function isDocumentTitle(text: string): boolean {
  return /^(l?list(a|ado|at)?|relacion|alumn\w+|grupo?|curso?|class?e?|notas|ies|ceip|colegio|instituto?)\b/.test(
    simplifyLabel(text),
  );
}

export function isWithdrawnStatus(status: string): boolean {
  return /^(anul|trasl|baja|baixa|withdrawn)/.test(simplifyLabel(status));
}

const MARK_PATTERNS = {
  notPresented: /^(n ?p|no presenta(d[oa]|t|do a)|not presented)$/,
  exempt: /^(ex|exent[oa]|exempta?)$/,
  qualitativeMark: /^(in|su|bi|nt|sb)$/,
};

export function getMarkKind(text: string): keyof typeof MARK_PATTERNS | null {
  return findLabelKind(MARK_PATTERNS, text);
}

const ACTIVITY_TYPE_PATTERNS: Record<ActivityType, RegExp> = {
  exam: /\b(exam|control|prueba|prova|proba|test|cuestionario|quiz)/,
  project: /\b(proyecto|project|proxecto|exposici)/,
  dailyWork:
    /\b(diari|daily|cuaderno|quadern|caderno|libreta|notebook|particip|actitud|deberes|homework)/,
  submission: /\b(tarea|tasca|entrega|submission|trabajo|treball|practica|redacci|informe)/,
};

export function findActivityType(text: string): ActivityType | null {
  return findLabelKind(ACTIVITY_TYPE_PATTERNS, text);
}

export function isGuidanceLabel(text: string): boolean {
  return /\b(orientativa|guidance only)\b/.test(simplifyLabel(text));
}

/** The term of `2ª evaluación`, `NOTA2EV` or `Term 2`. */
export function findTermIndex(text: string): number | null {
  const match =
    /(?<!\d)([1-3])(?:a|o|e?r)? ?(?:ev(?:al\w*)?|aval\w*|trim\w*)\b|\b(?:term|evaluacion|trimestre) ([1-3])\b/.exec(
      simplifyLabel(text),
    );
  return match ? Number(match[1] ?? match[2]) : null;
}

/** The maximum of `Examen (sobre 20)` or Moodle's `Calificación/20,00`, as text. */
export function findMaximumScoreText(title: string): string {
  const match = /\((?:sobre|out of) ([\d.,]+)[^)]*\)$|\D\/(\d[\d.,]*)\)?$/i.exec(title);
  return match?.[1] ?? match?.[2] ?? '';
}

export function isLowLevel(label: string): boolean {
  return /^(insufici|insuffici|no (consegui|logra|adquiri|assoli)|deficient|baj[oa]|baix|novel|novato|inicia|suspens|mejorable|necesita|poor|low|begin)/.test(
    simplifyLabel(label),
  );
}

export function isHighLevel(label: string): boolean {
  return /^(excel|sobresal|expert|alt[oa]?\b|avanzad|high|outstanding)/.test(simplifyLabel(label));
}

export function isRubricTitleColumn(title: string): boolean {
  return /^(aspect|indicador|categor|item|descripci|dimensi|criteri)/.test(simplifyLabel(title));
}

/** A row under a rubric's aspects, such as `Nota final`. */
export function isRubricFooter(title: string): boolean {
  return /^((puntuacion |nota |calificacion )?(total|final)|nota|calificacion|observacion\w*|comentarios?)$/.test(
    simplifyLabel(title),
  );
}

const RUBRIC_COLUMN_PATTERNS = {
  listNumber: /^(#|n|no|num)$/,
  criterion: /^(criteri(os?|on|a|s)?( de evaluacion| d avaluacio)?|codigo|code)$/,
  weight: /^(peso?|weight|ponderacion?|porcentaje|%)( %)?$/,
  remarks: /^(observacion\w*|comentarios?|comments?|remarks?|total|puntuacion|nota)$/,
};

export function getRubricColumnKind(title: string): keyof typeof RUBRIC_COLUMN_PATTERNS | null {
  return findLabelKind(RUBRIC_COLUMN_PATTERNS, title);
}
