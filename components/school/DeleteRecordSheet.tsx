import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, runAction, showToast } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import {
  deleteSchoolRecord,
  restoreSchoolRecord,
  type SchoolRecordKind,
} from '@/domains/school/repository';

import { countGroupContents } from './groupCounts';

const CONTENT_NAMES = ['subjects', 'groups', 'units', 'lessons', 'students'] as const;

interface DeleteRecordSheetProps {
  kind: SchoolRecordKind;
  record: { id: string; name: string };
  /** The groups that are deleted with the record, or the record itself. */
  groups: { id: string }[];
  subjectCount?: number;
  onDeleted?: () => void;
  onClose: () => void;
}

/** Says what goes with a year, a subject or a group, and deletes it with Undo. */
export function DeleteRecordSheet({
  kind,
  record,
  groups,
  subjectCount = 0,
  onDeleted,
  onClose,
}: DeleteRecordSheetProps): ReactElement {
  const { t } = useTranslation(['school', 'common']);
  const database = useDatabase();
  const groupCounts = useLiveQuery(
    countGroupContents,
    groups.map(({ id }) => id),
  );
  const counts = {
    subjects: subjectCount,
    groups: kind === 'group' ? 0 : groups.length,
    ...groupCounts,
  };
  const contents = CONTENT_NAMES.filter((name) => counts[name] > 0)
    .map((name) => t(`count.${name}`, { count: counts[name] }))
    .join(', ');

  function deleteRecord(): void {
    deleteSchoolRecord(database, kind, record.id);
    onDeleted?.();
    showToast({
      message: t('deletion.done', { name: record.name }),
      onUndo: () => restoreSchoolRecord(database, kind, record.id),
    });
  }

  return (
    <ConfirmSheet
      title={t('deletion.title', { name: record.name })}
      message={[contents && t('deletion.contents', { contents }), t('deletion.restorable')]
        .filter(Boolean)
        .join('\n\n')}
      confirmLabel={t('common:action.delete')}
      isDestructive
      onConfirm={() => runAction(deleteRecord)}
      onClose={onClose}
    />
  );
}
