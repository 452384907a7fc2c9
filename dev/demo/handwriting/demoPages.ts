import { selectText } from '../selectText';
import type { PageWriter } from './pageWriter';

export type PageDrawing = (writer: PageWriter) => void;

/** Two cells of narrow grid paper, and one line of wide lined paper. */
const GRID_LINE_PITCH = 34.02;
const LINED_LINE_PITCH = 29.76;
const LEFT = 48;

function getGridBaseline(lineIndex: number): number {
  return 67 + lineIndex * GRID_LINE_PITCH;
}

/** A blue title above `lines`. A line that starts with `*` is highlighted. */
export function createNotes(title: string, lines: string[], isLined = false): PageDrawing {
  const [left, pitch, size] = isLined ? [88, LINED_LINE_PITCH, 15] : [LEFT, GRID_LINE_PITCH, 17];
  return (writer) => {
    writer.writeText(title, [left, 66], { color: 'blue', size: 26 });
    lines.forEach((line, index) => {
      const highlight = line.startsWith('*') ? 'yellow' : undefined;
      writer.writeText(line.replace(/^\*/, ''), [left, 66.5 + (index + 2) * pitch], {
        size,
        highlight,
      });
    });
  };
}

export const drawLinearEquations: PageDrawing = (writer) => {
  const { writeText } = writer;
  writeText(selectText('Linear equations', 'Ecuaciones lineales'), [LEFT, getGridBaseline(0)], {
    color: 'blue',
    size: 27,
  });
  const afterIntroduction = writeText(selectText('Do the', 'Haz'), [LEFT, getGridBaseline(1.5)]);
  writeText(
    selectText('same thing to both sides.', 'lo mismo en los dos lados.'),
    afterIntroduction,
    { highlight: 'yellow' },
  );

  writeText('3x + 5 = 20', [84, getGridBaseline(3)]);
  const afterLeftSide = writeText('- 5', writeText('3x + 5', [84, getGridBaseline(4)]), {
    color: 'red',
  });
  writeText('- 5', writeText('= 20', afterLeftSide), { color: 'red' });
  writeText('3x = 15', [84, getGridBaseline(5)]);
  writeText('x = 5', [84, getGridBaseline(6.1)]);
  writer.drawEllipse([107, getGridBaseline(6.1) - 7], 41, 19, 'blue');
  writeText(
    selectText('Check: 3 · 5 + 5 = 20', 'Prueba: 3 · 5 + 5 = 20'),
    [LEFT, getGridBaseline(8)],
    { color: 'green' },
  );

  writeText(selectText('Your turn', 'Te toca'), [LEFT, getGridBaseline(10)], {
    highlight: 'green',
  });
  writeText('a) 2x - 7 = 11', [LEFT, getGridBaseline(11)]);
  writeText('b) 5(x + 1) = 3x + 13', [LEFT, getGridBaseline(12)]);

  writer.drawAxes([391, 306], 156, 146);
  writer.drawPolyline(
    [
      [391, 279],
      [527, 180],
    ],
    'blue',
    2,
  );
  writer.drawDashedLine([391, 207], [490, 207], 'red');
  writer.drawDashedLine([490, 207], [490, 306], 'red');
  writer.drawEllipse([490, 207], 2, 2, 'red', 4);
};

export const drawBalance: PageDrawing = (writer) => {
  createNotes(selectText('The balance', 'La balanza'), [
    selectText('Both sides weigh the same', 'Los dos lados pesan igual'),
  ])(writer);
  writer.drawPolyline(
    [
      [110, 272],
      [485, 272],
    ],
    'black',
    2.4,
  );
  writer.drawPolyline(
    [
      [297, 272],
      [262, 340],
      [332, 340],
      [297, 272],
    ],
    'blue',
  );
  writer.writeText('x + 4', [140, 258], { size: 26, color: 'red' });
  writer.writeText('10', [405, 258], { size: 26, color: 'red' });
  writer.writeText('x = 10 - 4 = 6', [215, 407], { color: 'green' });
};

export const drawTriangle: PageDrawing = (writer) => {
  createNotes(selectText('Ratios', 'Razones'), [
    selectText('sin A = a / c', 'sen A = a / c'),
    'cos A = b / c',
    '*a² + b² = c²',
  ])(writer);
  writer.drawPolyline(
    [
      [289, 272],
      [510, 272],
      [510, 119],
      [289, 272],
    ],
    'blue',
  );
  writer.drawCurve(
    [
      [330, 272],
      [329, 260],
      [322, 249],
    ],
    'red',
  );
  writer.writeText('A', [340, 266], { color: 'red', size: 13 });
  writer.writeText('a', [520, 204]);
  writer.writeText('b', [400, 298]);
  writer.writeText('c', [382, 186]);
};

export const drawMotionGraph: PageDrawing = (writer) => {
  createNotes(selectText('Free fall', 'Caída libre'), ['v = g · t', '*g = 9,8 m/s²'])(writer);
  writer.drawAxes([306, 289], 220, 170);
  writer.drawCurve(
    [
      [306, 289],
      [360, 279],
      [420, 243],
      [470, 190],
      [502, 140],
    ],
    'red',
  );
};

/** Spacing of the staff lines of wide music paper. */
const STAFF_LINE_SPACING = 9.64;

export const drawScale: PageDrawing = (writer) => {
  writer.writeText(selectText('Warm-up', 'Calentamiento'), [LEFT, 46], { color: 'blue', size: 22 });
  ['do', 're', 'mi', 'fa', 'sol', 'la', 'si', 'do'].forEach((name, index) => {
    const [x, y] = [84 + index * 60, 68 + (5 - index / 2) * STAFF_LINE_SPACING];
    writer.drawEllipse([x, y], 3.4, 2, 'black', 4.4);
    writer.drawPolyline([
      [x + 5, y],
      [x + 5, y - 30],
    ]);
    writer.writeText(name, [x - 8, 148], { size: 13, color: 'red' });
  });
  writer.drawPolyline(
    [
      [73, 116.2],
      [95, 116.2],
    ],
    'black',
    1,
  );
};
