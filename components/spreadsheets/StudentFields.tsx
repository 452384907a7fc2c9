import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Section, SelectField, type Option } from '@/components/ui';
import { findHeader } from '@/domains/spreadsheets/header';
import type { RowFilter, StudentMapping } from '@/domains/spreadsheets/mapping';
import { getColumnTitle } from '@/domains/spreadsheets/proposeMapping';
import { listColumnValues } from '@/domains/spreadsheets/proposeStudentMapping';
import { listRowsBelow, type Sheet } from '@/domains/spreadsheets/workbook';

/** Keeps the menu of a column with a different value in every row usable. */
const MAX_FILTER_VALUE_COUNT = 200;

interface StudentFieldsProps {
  sheet: Sheet;
  mapping: StudentMapping;
  onChange: (changes: Partial<StudentMapping>) => void;
}

/** The group filter, the name columns and the list number. */
export function StudentFields({ sheet, mapping, onChange }: StudentFieldsProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { headerRowNumber, nameColumnIndexes, filters } = mapping;
  const header = findHeader(sheet, headerRowNumber);
  const getTitle = (columnIndex: number): string => getColumnTitle(header, columnIndex);
  const columnOptions = sheet.columnIndexes.map((value) => ({ value, label: getTitle(value) }));
  const listOptions = (noneLabel: string): Option<number | null>[] => [
    { value: null, label: noneLabel },
    ...columnOptions,
  ];
  const [surname = null, secondSurname = null] = nameColumnIndexes.slice(0, -1);
  const givenName = nameColumnIndexes.at(-1) ?? null;

  function setNameColumns(...columnIndexes: (number | null)[]): void {
    onChange({ nameColumnIndexes: [...new Set(columnIndexes)].filter((index) => index !== null) });
  }

  function renderFilter(filter: RowFilter): ReactElement {
    const values = listColumnValues(
      listRowsBelow(sheet, headerRowNumber),
      filter.columnIndex,
    ).filter(Boolean);
    return (
      <SelectField<string | null>
        key={filter.columnIndex}
        label={t('mapping.filter', { title: getTitle(filter.columnIndex) })}
        value={filter.value}
        options={[
          { value: null, label: t('mapping.anyValue') },
          ...values.slice(0, MAX_FILTER_VALUE_COUNT).map((value) => ({ value, label: value })),
        ]}
        onChange={(value) =>
          onChange({
            filters: filters.map((other) => (other === filter ? { ...filter, value } : other)),
          })
        }
      />
    );
  }

  return (
    <Section title={t('mapping.names')}>
      <Card gap="lg">
        {filters.map(renderFilter)}
        <Row gap="md" align="flex-end">
          <SelectField<number | null>
            fill
            label={t('mapping.surname')}
            value={surname}
            options={listOptions(t('mapping.noColumn'))}
            onChange={(index) =>
              setNameColumns(index, index === null ? null : secondSurname, givenName)
            }
          />
          <SelectField
            fill
            label={surname === null ? t('mapping.fullName') : t('mapping.givenName')}
            value={givenName}
            options={columnOptions}
            onChange={(index) => setNameColumns(surname, secondSurname, index)}
          />
        </Row>
        {surname !== null && (
          <SelectField<number | null>
            label={t('mapping.secondSurname')}
            value={secondSurname}
            options={listOptions(t('mapping.noColumn'))}
            onChange={(index) => setNameColumns(surname, index, givenName)}
          />
        )}
        <Row gap="md" align="flex-end">
          <SelectField<number | null>
            fill
            label={t('mapping.listNumber')}
            value={mapping.listNumberColumnIndex}
            options={listOptions(t('mapping.rowOrder'))}
            onChange={(listNumberColumnIndex) => onChange({ listNumberColumnIndex })}
          />
          <SelectField
            fill
            label={t('mapping.addFilter')}
            value={null}
            options={columnOptions.filter(
              ({ value }) => !filters.some(({ columnIndex }) => columnIndex === value),
            )}
            onChange={(columnIndex) =>
              onChange({ filters: [...filters, { columnIndex, value: null }] })
            }
          />
        </Row>
      </Card>
    </Section>
  );
}
