import { glyphs } from './glyphs';

export type Point = [x: number, y: number];

/** Returns a deterministic generator of numbers from -1 to 1 (Park–Miller). */
export function createNoise(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 1073741824 - 1;
  };
}

const SAMPLES_PER_SEGMENT = 4;

function interpolateCatmullRom(values: number[], position: number): number {
  const index = Math.floor(position);
  const t = position - index;
  const [a = 0, b = 0, c = 0, d = 0] = [-1, 0, 1, 2].map(
    (offset) => values[Math.min(values.length - 1, Math.max(0, index + offset))],
  );
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

/** Samples a smooth curve through `controlPoints`. */
export function sampleSpline(controlPoints: Point[]): Point[] {
  const xs = controlPoints.map(([x]) => x);
  const ys = controlPoints.map(([, y]) => y);
  return Array.from(
    { length: (controlPoints.length - 1) * SAMPLES_PER_SEGMENT + 1 },
    (_, index) => [
      interpolateCatmullRom(xs, index / SAMPLES_PER_SEGMENT),
      interpolateCatmullRom(ys, index / SAMPLES_PER_SEGMENT),
    ],
  );
}

function parseStroke(definition: string): Point[] {
  const points: Point[] = [];
  for (const section of definition.split(';')) {
    const controlPoints = section.split(' ').map((pair) => pair.split(',').map(Number) as Point);
    points.push(...sampleSpline([...points.splice(-1), ...controlPoints]));
  }
  return points;
}

const glyphStrokes = new Map(
  Object.entries(glyphs).map(([character, definition]) => [
    character,
    definition.split('|').map(parseStroke),
  ]),
);

const CAPITAL_HEIGHT = 9;
const LETTER_GAP = 1.35;
const SPACE_WIDTH = 3.3;
const SLANT = 0.2;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/;

function getGlyph(character: string, nextCharacter = ''): Point[][] {
  const strokes = glyphStrokes.get(character);
  if (!strokes) throw new RangeError(`glyphs has no character ${character}`);
  const isAccentedI = character === 'i' && COMBINING_MARK_PATTERN.test(nextCharacter);
  return isAccentedI ? strokes.slice(0, 1) : strokes;
}

/** Lays `text` out from `origin` on its baseline. Every letter varies in size, slant and position. */
export function layOutText(
  text: string,
  origin: Point,
  capitalHeight: number,
  getNoise: () => number,
): { strokes: Point[][]; endX: number } {
  const unit = capitalHeight / CAPITAL_HEIGHT;
  const characters = [...text.normalize('NFD')];
  const strokes: Point[][] = [];
  let endX = origin[0];
  let startX = endX;
  for (const [index, character] of characters.entries()) {
    if (character === ' ') {
      endX += SPACE_WIDTH * unit;
      continue;
    }
    const glyph = getGlyph(character, characters[index + 1]);
    const scale = unit * (1 + 0.05 * getNoise());
    const slant = SLANT + 0.05 * getNoise();
    const baselineY = origin[1] + 0.25 * unit * getNoise();
    if (!COMBINING_MARK_PATTERN.test(character)) {
      startX = endX;
      endX += (Math.max(...glyph.flat().map(([x]) => x)) + LETTER_GAP) * scale;
    }
    for (const stroke of glyph) {
      strokes.push(
        stroke.map(([x, y]) => [startX + (x + y * slant) * scale, baselineY - y * scale]),
      );
    }
  }
  return { strokes, endX };
}
