export type CellFlagCode =
  | 'outOfRange'
  | 'precisionExceeded'
  | 'notPresented'
  | 'exempt'
  | 'qualitativeMark'
  | 'notNumeric'
  | 'emptyDescriptor';

/** Something in the file that is not imported as it stands. `cell` and `column` use A1 notation. */
export type Flag =
  | { code: CellFlagCode; cell: string; text: string; rowTitle: string }
  | {
      code:
        | 'nonStudentRowSkipped'
        | 'withdrawnStudentSkipped'
        | 'nonAspectRowSkipped'
        | 'misalignedRowSkipped';
      row: number;
      text: string;
    }
  | {
      code: 'summaryColumnSkipped' | 'columnRescaled' | 'levelScoreAssumed';
      column: string;
      text: string;
    }
  | { code: 'duplicateName'; rows: number[]; text: string };
