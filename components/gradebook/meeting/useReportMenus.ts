import IconFileTypePdf from '@tabler/icons-react-native/IconFileTypePdf';
import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui';
import { createDocumentPdf, PDF_MIME_TYPE, type PrintDocument } from '@/core/print/pdf';
import { useServices } from '@/core/services';
import { buildGroupReport, buildStudentReports } from '@/domains/gradebook/reports';
import type { Student } from '@/domains/gradebook/schema';

import { exportStudentData } from '../masking/exportStudentData';
import { useMeetingSource } from './useMeetingSource';

interface ReportMenus {
  listGroupItems(): MenuItem[];
  listStudentItems(student: Student): MenuItem[];
}

/** Menu items that export or print the period's reports. */
export function useReportMenus(periodId: string): ReportMenus {
  const { t } = useTranslation(['gradebook', 'common']);
  const services = useServices();
  const source = useMeetingSource(periodId);

  function createItems(label: string, buildDocument: () => PrintDocument): MenuItem[] {
    const createFile = (): Promise<string> => createDocumentPdf(services, buildDocument());
    return [
      {
        label,
        description: t('common:action.exportPdf'),
        icon: IconFileTypePdf,
        onPress: () =>
          exportStudentData(createFile, (uri) => services.sharing.shareFile(uri, PDF_MIME_TYPE)),
      },
      {
        label,
        description: t('common:action.print'),
        icon: IconPrinter,
        onPress: () => exportStudentData(createFile, (uri) => services.printing.printPdf(uri)),
      },
    ];
  }

  return {
    listGroupItems: () => [
      ...createItems(t('report.group'), () => buildGroupReport(source)),
      ...createItems(t('report.students'), () =>
        buildStudentReports(source, source.gradebook.structure.students),
      ),
    ],
    listStudentItems: (student) =>
      createItems(t('report.student'), () => buildStudentReports(source, [student])),
  };
}
