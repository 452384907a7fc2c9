import type { Lexicon } from './lexicon';

export interface Line {
  /** With its original spacing, from which columns are read. */
  raw: string;
  /** Trimmed, with single spaces. */
  text: string;
  pageIndex: number;
}

const SOFT_HYPHEN = '\u00ad';
const MAX_SYLLABLE_LENGTH = 4;
const WEEKDAY = '(?:lunes|martes|miércoles|jueves|viernes|sábado)';

/** Running headers and footers of the gazettes, matched against a whole line. */
const PAGE_MARGIN_PATTERN = new RegExp(
  `^(?:${[
    `${WEEKDAY},? \\d+ de \\p{L}+ de \\d{4}`,
    '\\d{3,5}',
    'N[úu]m(?:ero|\\.) ?\\d+(?: .*Página \\d+)?',
    'B\\.O\\.C\\.M\\. Núm\\. \\d+',
    'Num\\. \\d+ / [\\d.]+ \\d+',
    'Pág(?:\\.|ina) ?\\d+',
    'BOCM(?:-[\\d-]+)?',
    'BOLETÍN OFICIAL DE.*',
    'N\\.º \\d+ BOLETÍN OFICIAL.*',
    'Este documento se ha almacenado.*',
    'NPE: .*',
    'BON \\d+, de .*',
    '(?:\\d+ ?• ?\\d+ )?Enseñanzas de la etapa de [\\p{L} ]+(?: \\d+ ?• ?\\d+)?',
    '\\d{4}/\\d+ \\(\\d+/\\d+\\)',
  ].join('|')})$`,
  'iu',
);

function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/^#+ |\*/gm, '')
    .replace(/[\x07\f\r\u200b]/g, '')
    .replace(/[\ue000-\uf8ff\uffff]/g, ' ')
    .replace(/^(\d{1,2}\.) *\n(?=\p{Lu})/gmu, '$1 ')
    .replace(/\u00ad(?! *$| {2})/gm, '');
}

/** Returns the non-empty lines, without Markdown, page headers and page footers. */
export function splitLines(text: string): Line[] {
  const lines: Line[] = [];
  let pageIndex = 0;
  for (const raw of cleanText(text).split('\n')) {
    const lineText = raw.replace(/\s+/g, ' ').trim();
    if (PAGE_MARGIN_PATTERN.test(lineText)) pageIndex++;
    else if (lineText) lines.push({ raw, text: lineText, pageIndex });
  }
  return lines;
}

/** A hyphen at the end of a line is kept when it belongs to a compound, such as `lógico-matemático`. */
function joinTwoLines(first: string, second: string, lexicon: Lexicon): string {
  if (first.endsWith(SOFT_HYPHEN)) return first.slice(0, -1) + second;
  const prefix = first.endsWith('-') && /(?<!\p{L})(\p{L}+)-$/u.exec(first)?.[1];
  const suffix = /^\p{L}+/u.exec(second)?.[0];
  if (!prefix || !suffix) return `${first} ${second}`;
  if (lexicon.hasWord(prefix + suffix)) return first.slice(0, -1) + second;
  if (lexicon.hasWord(`${prefix}-${suffix}`)) return first + second;
  const areWords =
    prefix.length > MAX_SYLLABLE_LENGTH && lexicon.hasWord(prefix) && lexicon.hasWord(suffix);
  if (!areWords) return first.slice(0, -1) + second;
  // Before a short word, the hyphen is a closing dash.
  return suffix.length > MAX_SYLLABLE_LENGTH ? first + second : `${first} ${second}`;
}

export function joinLines(lines: string[], lexicon: Lexicon): string {
  return lines.reduce((text, line) => joinTwoLines(text, line, lexicon), '').trim();
}

/** Removes the spaces that text extraction put inside words: `ac tiva`, `lógico- matemático`. */
export function joinSplitWords(text: string, lexicon: Lexicon): string {
  const dehyphenatedText = joinLines(text.split(/(?<=\p{Ll}-) (?=\p{Ll}{3})/u), lexicon);
  return dehyphenatedText.replace(
    /(\p{L}+) (?=(\p{Ll}+))/gu,
    (match, prefix: string, suffix: string) => {
      const isSplit =
        match.length + suffix.length > MAX_SYLLABLE_LENGTH &&
        lexicon.hasWord(prefix + suffix) &&
        !(lexicon.hasWord(prefix) && lexicon.hasWord(suffix));
      return isSplit ? prefix : match;
    },
  );
}
