import { isHighLevel, isLowLevel } from './vocabulary';
import { getCellNumber, parseDecimal, type Cell } from './workbook';

const POINTS_SUFFIX_PATTERN = /\s*(puntos?|punts?|points?|ptos?|pts?|p)\.?$/i;

/** `Bien (3)`, `3 - Bien`, `Bien: 3 puntos`, and `Nivel 3`, which keeps its number in the label. */
const SCORED_LABEL_PATTERNS = [
  /^(?<label>.+?)\s*\((?<score>[^()]+)\)$/,
  /^(?<score>[\d.,]+?)\s*[-–:.)]?\s+(?<label>\p{L}.*)$/u,
  /^(?=(?:nivell?|level) (?<score>\d+)\b)(?<label>.*)$/i,
  /^(?<label>\D+?)\s*[-–:]?\s+(?<score>\d.*)$/,
];

function parseScore(text: string): number | null {
  return parseDecimal(text.trim().replace(POINTS_SUFFIX_PATTERN, ''));
}

export function readScore(cell: Cell | undefined): number | null {
  return getCellNumber(cell) ?? parseScore(cell?.text ?? '');
}

/** Reads a level from its column's title and from its cell in the row of scores, if there is one. */
export function readLevel(
  title: string,
  scoreCell: Cell | undefined,
): { label: string; score: number | null } {
  const plainScore = readScore(scoreCell) ?? parseScore(title);
  if (plainScore !== null) return { label: title, score: plainScore };
  for (const pattern of SCORED_LABEL_PATTERNS) {
    const { label = '', score: scoreText = '' } = pattern.exec(title)?.groups ?? {};
    const score = parseScore(scoreText);
    if (score !== null) return { label, score };
  }
  return { label: title, score: null };
}

/** Ranks the levels from 1. The best comes first, unless the labels show the opposite order. */
export function proposeScores(labels: string[]): number[] {
  const isAscending = isLowLevel(labels[0] ?? '') || isHighLevel(labels.at(-1) ?? '');
  return labels.map((_, index) => (isAscending ? index + 1 : labels.length - index));
}
