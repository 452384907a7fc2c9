import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exportStudentData } from '@/components/gradebook/masking/exportStudentData';
import { MenuButton } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { createDocumentPdf, PDF_MIME_TYPE } from '@/core/print/pdf';
import { useServices } from '@/core/services';
import type { Activity, Student } from '@/domains/gradebook/schema';
import { buildScoredRubricDocument } from '@/domains/rubrics/printDocument';
import type { Rubric } from '@/domains/rubrics/schema';
import { countSelections, listSelections } from '@/domains/rubrics/scores';

interface ScoringMenuProps {
  rubric: Rubric;
  activity: Activity;
  students: Student[];
  currentStudent: Student;
}

export function ScoringMenu({
  rubric,
  activity,
  students,
  currentStudent,
}: ScoringMenuProps): ReactElement {
  const { t } = useTranslation(['rubrics', 'common']);
  const services = useServices();
  const { database, printing, sharing } = services;
  const selectionsByStudent = useLiveQuery(listSelections, activity.id, rubric.id);
  const scoredStudents = students.filter(({ id }) => countSelections(selectionsByStudent[id]) > 0);
  const disabled = scoredStudents.length === 0;

  const createPdf = (subjects: Student[]): Promise<string> =>
    createDocumentPdf(services, buildScoredRubricDocument(database, rubric, activity, subjects));
  const printRubrics = (subjects: Student[]): Promise<void> =>
    exportStudentData(() => createPdf(subjects), printing.printPdf);
  const shareRubrics = (subjects: Student[]): Promise<void> =>
    exportStudentData(
      () => createPdf(subjects),
      (uri) => sharing.shareFile(uri, PDF_MIME_TYPE),
    );

  return (
    <MenuButton
      variant="outlined"
      label={t('common:action.more')}
      title={activity.title}
      items={[
        {
          label: t('scoring.printStudent'),
          icon: IconPrinter,
          onPress: () => printRubrics([currentStudent]),
        },
        {
          label: t('scoring.exportStudent'),
          icon: IconShare2,
          onPress: () => shareRubrics([currentStudent]),
        },
        {
          label: t('scoring.printGroup'),
          icon: IconPrinter,
          disabled,
          onPress: () => printRubrics(scoredStudents),
        },
        {
          label: t('scoring.exportGroup'),
          icon: IconShare2,
          disabled,
          onPress: () => shareRubrics(scoredStudents),
        },
        {
          label: t('scoring.openRubric'),
          icon: IconListDetails,
          onPress: () => router.push(`/rubric/${rubric.id}`),
        },
      ]}
    />
  );
}
