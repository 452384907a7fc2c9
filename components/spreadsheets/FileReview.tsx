import { useState, type ReactElement } from 'react';

import type { SpreadsheetFile } from '@/domains/spreadsheets/loadFile';
import {
  listLayoutQuestions,
  proposeHeaderRowNumber,
  proposeSheet,
} from '@/domains/spreadsheets/proposeLayout';
import type { Sheet } from '@/domains/spreadsheets/workbook';

import type { ReviewContext, ReviewStep } from './ReviewLayout';
import { RubricReview } from './RubricReview';
import { SourceFields, type Destination } from './SourceFields';
import { TableReview } from './TableReview';

interface FileReviewProps extends Destination {
  file: SpreadsheetFile;
  onPickFile: () => void;
}

/** Holds the choice of sheet and header row. Changing either proposes the columns afresh. */
export function FileReview({ file, onPickFile, ...destination }: FileReviewProps): ReactElement {
  const { kind, group } = destination;
  const [chosenSheet, setChosenSheet] = useState<Sheet>();
  const [chosenHeader, setChosenHeader] = useState<{ sheet: Sheet; rowNumber: number | null }>();
  const [step, setStep] = useState<ReviewStep>();
  const sheet = chosenSheet ?? proposeSheet(file.sheets, kind, group ? [group.name] : []);
  const proposedRowNumber = proposeHeaderRowNumber(sheet, kind);
  const headerRowNumber =
    chosenHeader?.sheet === sheet ? chosenHeader.rowNumber : proposedRowNumber;

  const context: ReviewContext = {
    fileName: file.name,
    sheet,
    headerRowNumber,
    group,
    hasGroups: destination.groups.length > 0,
    layoutQuestions: listLayoutQuestions(file.sheets.length, proposedRowNumber),
    step,
    onStepChange: setStep,
    onPickFile,
    sourceFields: (
      <SourceFields
        {...destination}
        file={file}
        sheet={sheet}
        headerRowNumber={headerRowNumber}
        onSheetChange={setChosenSheet}
        onHeaderChange={(rowNumber) => setChosenHeader({ sheet, rowNumber })}
      />
    ),
  };
  const key = [kind, group?.id, sheet.name, headerRowNumber].join();
  return kind === 'rubric' ? (
    <RubricReview context={context} />
  ) : (
    <TableReview key={key} kind={kind} context={context} />
  );
}
