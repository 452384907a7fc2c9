import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/ui';
import { i18n } from '@/core/i18n';
import { joinDetails } from '@/core/text';
import type { Flag } from '@/domains/spreadsheets/flags';

import { PreviewList } from './PreviewList';

/** Flags that only report how something is imported. The others warn that it needs attention. */
const INFORMATIVE_CODES: Flag['code'][] = [
  'notPresented',
  'exempt',
  'columnRescaled',
  'summaryColumnSkipped',
  'nonStudentRowSkipped',
  'withdrawnStudentSkipped',
];

function formatPosition(flag: Flag): string {
  if ('cell' in flag) return flag.cell;
  if ('column' in flag) return i18n.t('spreadsheets:column', { letter: flag.column });
  if ('row' in flag) return i18n.t('spreadsheets:row', { rowNumber: flag.row });
  return i18n.t('spreadsheets:rows', { rowNumbers: flag.rows.join(', ') });
}

/** Every flagged cell, row and column with its reason, the warnings first. */
export function FlagList({ flags }: { flags: Flag[] }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const isInformative = (flag: Flag): boolean => INFORMATIVE_CODES.includes(flag.code);
  return (
    <PreviewList
      title={t('preview.flags')}
      items={[...flags.filter((flag) => !isInformative(flag)), ...flags.filter(isInformative)]}
      renderItem={(flag) => (
        <ListRow
          title={t(`flag.${flag.code}`)}
          subtitle={
            'cell' in flag
              ? joinDetails(flag.rowTitle, flag.text && t('preview.quotation', { text: flag.text }))
              : flag.text
          }
          trailing={
            <Badge
              tone={isInformative(flag) ? 'neutral' : 'warning'}
              label={formatPosition(flag)}
            />
          }
        />
      )}
    />
  );
}
