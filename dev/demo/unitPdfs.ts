import { A4_PORTRAIT } from '@/core/print/pdf';
import { loadPdfLib } from '@/core/print/pdfLib';
import { palettes } from '@/tokens';

import { selectText } from './selectText';

interface TextRun {
  text: string;
  font: 'bold' | 'regular' | 'mono';
  size: number;
  /** Centered when omitted. */
  x?: number;
  /** From the top of the page. */
  baselineY: number;
  color?: string;
}

const SLIDE_SIZE = { width: 842, height: 474 };
const { primary, textPrimary, textSecondary } = palettes.light;

async function createPdf(size: typeof SLIDE_SIZE, pages: TextRun[][]): Promise<Uint8Array> {
  const { colorString, PDFDocument, StandardFonts } = loadPdfLib();
  const document = await PDFDocument.create();
  const fonts = {
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
    regular: document.embedStandardFont(StandardFonts.Helvetica),
    mono: document.embedStandardFont(StandardFonts.CourierBold),
  };
  for (const runs of pages) {
    const page = document.addPage([size.width, size.height]);
    for (const run of runs) {
      const font = fonts[run.font];
      page.drawText(run.text, {
        font,
        size: run.size,
        x: run.x ?? (size.width - font.widthOfTextAtSize(run.text, run.size)) / 2,
        y: size.height - run.baselineY,
        color: colorString(run.color ?? textPrimary).rgb,
      });
    }
  }
  return document.save({ objectsPerTick: Infinity });
}

export function createBalanceSlides(): Promise<Uint8Array> {
  const slides: [title: string, equation: string][] = [
    [selectText('Linear equations', 'Ecuaciones de primer grado'), 'ax + b = c'],
    [selectText('Two sides, one value', 'Dos miembros, un valor'), '7 + 3 = 2 · 5'],
    [selectText('What is hidden?', '¿Qué número se esconde?'), 'x + 4 = 9'],
    [selectText('The balance method', 'El método de la balanza'), '3x + 5 = 20'],
    [selectText('Divide both sides', 'Divide los dos miembros'), '3x = 15'],
    [selectText('Check the solution', 'Comprueba la solución'), '3 · 5 + 5 = 20'],
    [selectText('Your turn', 'Te toca'), '4x - 3 = 17'],
    [selectText('x on both sides', 'x en los dos miembros'), '5x + 2 = 3x + 10'],
    [selectText('Brackets first', 'Primero, los paréntesis'), '2(x + 3) = 14'],
    [selectText('A negative solution', 'Una solución negativa'), '2x + 11 = 3'],
    [selectText('In pairs', 'Por parejas'), '6x - 4 = 2x + 8'],
    [selectText('Exit question', 'Pregunta final'), '7x + 1 = 29'],
  ];
  const unitLabel = selectText('UNIT 3', 'UNIDAD 3');
  return createPdf(
    SLIDE_SIZE,
    slides.map(([title, equation]) => [
      { text: unitLabel, font: 'bold', size: 14, x: 64, baselineY: 68, color: primary },
      { text: title, font: 'bold', size: 42, x: 62, baselineY: 122 },
      { text: equation, font: 'mono', size: 56, baselineY: 236 },
    ]),
  );
}

export function createWorksheet(title: string, exercises: string[]): Promise<Uint8Array> {
  const instruction = selectText('Show every step.', 'Escribe todos los pasos.');
  const header: TextRun[] = [
    { text: title, font: 'bold', size: 24, x: 56, baselineY: 84 },
    { text: instruction, font: 'regular', size: 12, x: 56, baselineY: 108, color: textSecondary },
  ];
  const pages = [exercises.slice(0, 4), exercises.slice(4)].map((pageExercises, pageIndex) =>
    pageExercises.flatMap((text, index): TextRun[] => {
      const baselineY = 170 + index * 160;
      const number = `${pageIndex * 4 + index + 1}.`;
      return [
        { text: number, font: 'bold', size: 14, x: 56, baselineY, color: primary },
        { text, font: 'mono', size: 16, x: 84, baselineY },
      ];
    }),
  );
  return createPdf(
    A4_PORTRAIT,
    pages.map((runs) => [...header, ...runs]),
  );
}
