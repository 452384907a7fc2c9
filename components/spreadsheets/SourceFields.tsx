import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SegmentedControl, SelectField } from '@/components/ui';
import { joinDetails } from '@/core/text';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import { formatGroupTitle } from '@/domains/school/labels';
import type { GroupDetails } from '@/domains/school/queries';
import type { SpreadsheetFile } from '@/domains/spreadsheets/loadFile';
import { importKinds, type ImportKind } from '@/domains/spreadsheets/mapping';
import { HEADER_SEARCH_ROW_COUNT } from '@/domains/spreadsheets/proposeStudentMapping';
import { getCellText, type Sheet, type SheetRow } from '@/domains/spreadsheets/workbook';

const NO_VALUE = 'none';
const SAMPLE_CELL_COUNT = 2;
const SAMPLE_LENGTH = 36;

export interface Destination {
  kind: ImportKind;
  group: GroupDetails | null;
  groups: GroupDetails[];
  onKindChange: (kind: ImportKind) => void;
  onGroupChange: (groupId: string | null) => void;
}

interface SourceFieldsProps extends Destination {
  file: SpreadsheetFile;
  sheet: Sheet;
  headerRowNumber: number | null;
  onSheetChange: (sheet: Sheet) => void;
  onHeaderChange: (rowNumber: number | null) => void;
}

export function KindControl(props: {
  value: ImportKind;
  onChange: (kind: ImportKind) => void;
}): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const options = importKinds.map((value) => ({ value, label: t(`kind.${value}`) }));
  return <SegmentedControl label={t('kind.label')} options={options} {...props} />;
}

/** What is imported, into which group, and from which sheet and header row. */
export function SourceFields({
  file,
  sheet,
  headerRowNumber,
  kind,
  group,
  groups,
  ...props
}: SourceFieldsProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { isMasked } = useGradePresenter();
  const isRubric = kind === 'rubric';

  function describeRow(row: SheetRow): string {
    const texts = sheet.columnIndexes.map((index) => getCellText(row, index)).filter(Boolean);
    return joinDetails(
      t('row', { rowNumber: row.rowNumber }),
      // A student's row may start with a grade.
      !isMasked && texts.slice(0, SAMPLE_CELL_COUNT).join(', ').slice(0, SAMPLE_LENGTH),
    );
  }

  return (
    <Card gap="lg">
      <KindControl value={kind} onChange={props.onKindChange} />
      <SelectField
        label={isRubric ? t('group.criteriaLabel') : t('group.label')}
        value={group?.id ?? NO_VALUE}
        options={[
          ...(isRubric ? [{ value: NO_VALUE, label: t('group.none') }] : []),
          ...groups.map((option) => ({ value: option.id, label: formatGroupTitle(option) })),
        ]}
        disabled={groups.length === 0}
        onChange={(value) => props.onGroupChange(value === NO_VALUE ? null : value)}
      />
      {file.sheets.length > 1 && (
        <SelectField
          label={t('mapping.sheet')}
          value={sheet}
          options={file.sheets.map((value) => ({ value, label: value.name }))}
          onChange={props.onSheetChange}
        />
      )}
      <SelectField<number | null>
        label={t('mapping.header')}
        value={headerRowNumber}
        options={[
          ...(isRubric ? [] : [{ value: null, label: t('mapping.noHeader') }]),
          ...sheet.rows
            .slice(0, HEADER_SEARCH_ROW_COUNT)
            .map((row) => ({ value: row.rowNumber, label: describeRow(row) })),
        ]}
        onChange={props.onHeaderChange}
      />
    </Card>
  );
}
