import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { YEAR_PERIOD } from '@/domains/gradebook/gradebook';
import { listGradingPeriods } from '@/domains/gradebook/labels';

import { useStructure } from '../GradebookProvider';
import { openStudent } from '../navigation';
import { AverageButton } from '../values/AverageButton';
import { FrozenTable } from './FrozenTable';
import { TableRow } from './TableRow';

const MIN_COLUMN_WIDTH = 110;

/** Students by term averages, with the final average. */
export function YearGrid(): ReactElement {
  const { t } = useTranslation('gradebook');
  const { terms } = useStructure();
  const periods = listGradingPeriods(terms);
  return (
    <FrozenTable
      columnCount={terms.length}
      minColumnWidth={MIN_COLUMN_WIDTH}
      trailingTitle={t('period.final')}
      renderHeader={(index) => (
        <Text variant="labelStrong" align="center">
          {periods[index]?.name}
        </Text>
      )}
      renderRow={(student, layout) => (
        <TableRow
          student={student}
          layout={layout}
          onPressName={() => openStudent(student.id, YEAR_PERIOD)}
          renderCell={(index) =>
            terms[index] && <AverageButton student={student} periodId={terms[index].id} isSubtle />
          }
          trailing={<AverageButton student={student} periodId={YEAR_PERIOD} />}
        />
      )}
    />
  );
}
