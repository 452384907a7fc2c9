import { MAX_GRADE_TENTHS } from '@/domains/gradebook/decimals';
import type { Grade } from '@/domains/gradebook/grades';

import type { CellFlagCode } from './flags';
import { getMarkKind } from './vocabulary';
import { getCellNumber, type Cell } from './workbook';

export const DEFAULT_MAXIMUM_SCORE = 10;

/** Absorbs the binary error of stored values: 1e-9 of a grade. */
const TOLERANCE_TENTHS = 1e-8;
const EMPTY_PATTERN = /^[-–—]+$/;

export type ImportedGrade = Pick<Grade, 'valueTenths' | 'status'>;

export interface GradeReading {
  /** Null leaves the gradebook's cell as it is. */
  grade: ImportedGrade | null;
  flagCode?: CellFlagCode;
}

export function readGrade(
  cell: Cell | undefined,
  maximumScore: number,
  shouldRound: boolean,
): GradeReading {
  if (!cell || EMPTY_PATTERN.test(cell.text)) return { grade: null };
  const score = getCellNumber(cell);
  if (score === null) {
    const markKind = getMarkKind(cell.text);
    const hasStatus = markKind === 'notPresented' || markKind === 'exempt';
    return {
      grade: hasStatus ? { valueTenths: null, status: markKind } : null,
      flagCode: markKind ?? 'notNumeric',
    };
  }
  const tenths = (score * MAX_GRADE_TENTHS) / maximumScore;
  if (tenths < -TOLERANCE_TENTHS || tenths > MAX_GRADE_TENTHS + TOLERANCE_TENTHS) {
    return { grade: null, flagCode: 'outOfRange' };
  }
  const valueTenths = Math.round(tenths + TOLERANCE_TENTHS);
  if (!shouldRound && Math.abs(tenths - valueTenths) > TOLERANCE_TENTHS) {
    return { grade: null, flagCode: 'precisionExceeded' };
  }
  return { grade: { valueTenths, status: null } };
}
