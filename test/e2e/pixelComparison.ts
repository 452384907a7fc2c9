import { execFileSync } from 'node:child_process';

import { PNG } from 'pngjs';

export type Bitmap = Pick<PNG, 'data' | 'width' | 'height'>;

/** The least difference from the paper color, in one channel, at which a pixel is a mark. */
const MARK_THRESHOLD = 14;
const POSITION_TOLERANCE_PX = 2;
/** Leaves out the rounded corners and the shadow of the page on screen. */
const BORDER_PX = 12;

/** Rasterizes one page with Poppler, at the pixel width of a screenshot. */
export function rasterizePdfPage(pdf: Buffer, pageIndex: number, width: number): Bitmap {
  const pageNumber = String(pageIndex + 1);
  const options = [
    '-png',
    '-f',
    pageNumber,
    '-l',
    pageNumber,
    '-scale-to-x',
    String(width),
    '-scale-to-y',
    '-1',
  ];
  return PNG.sync.read(execFileSync('pdftoppm', [...options, '-'], { input: pdf, maxBuffer: 1e8 }));
}

/** The RGB color near the top left corner, where no paper has a line. */
export function getPaperColor({ data, width }: Bitmap): number[] {
  const offset = 4 * (BORDER_PX * width + BORDER_PX);
  return [...data.subarray(offset, offset + 3)];
}

function createMarkPredicate(image: Bitmap): (x: number, y: number) => boolean {
  const paperColor = getPaperColor(image);
  return (x, y) =>
    paperColor.some(
      (value, channel) =>
        Math.abs((image.data[4 * (y * image.width + x) + channel] ?? value) - value) >
        MARK_THRESHOLD,
    );
}

function measureCoverage(image: Bitmap, other: Bitmap): number {
  const isMark = createMarkPredicate(image);
  const isOtherMark = createMarkPredicate(other);
  const offsets = Array.from(
    { length: 2 * POSITION_TOLERANCE_PX + 1 },
    (_, index) => index - POSITION_TOLERANCE_PX,
  );
  let markCount = 0;
  let matchCount = 0;
  for (let y = BORDER_PX; y < image.height - BORDER_PX; y++) {
    for (let x = BORDER_PX; x < image.width - BORDER_PX; x++) {
      if (!isMark(x, y)) continue;
      markCount++;
      if (offsets.some((dy) => offsets.some((dx) => isOtherMark(x + dx, y + dy)))) matchCount++;
    }
  }
  return matchCount / markCount;
}

/** The fraction of marks that have a mark nearby in the other image, in the worse direction. */
export function measureMarkAgreement(first: Bitmap, second: Bitmap): number {
  return Math.min(measureCoverage(first, second), measureCoverage(second, first));
}
