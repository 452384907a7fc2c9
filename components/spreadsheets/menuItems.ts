import IconFileExport from '@tabler/icons-react-native/IconFileExport';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import IconUsersPlus from '@tabler/icons-react-native/IconUsersPlus';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { exportStudentData } from '@/components/gradebook/masking/exportStudentData';
import type { MenuItem } from '@/components/ui';
import { useServices } from '@/core/services';
import type { RubricContent } from '@/domains/rubrics/schema';
import { createGroupFile, createRubricFile } from '@/domains/spreadsheets/exportFiles';
import type { ImportKind } from '@/domains/spreadsheets/mapping';
import { exportMimeTypes, type ExportFormat } from '@/domains/spreadsheets/writeWorkbook';

/** Menu items of the gradebook. An archived group offers only `exportItems`. */
export function useGroupSpreadsheetItems(groupId: string): {
  importItems: MenuItem[];
  exportItems: MenuItem[];
} {
  const { t } = useTranslation('spreadsheets');
  const services = useServices();

  function openImport(kind: ImportKind): void {
    router.push({ pathname: '/import/spreadsheet', params: { groupId, kind } });
  }

  function exportGroup(format: ExportFormat): Promise<void> {
    return exportStudentData(
      () => createGroupFile(services, groupId, format),
      (uri) => services.sharing.shareFile(uri, exportMimeTypes[format]),
    );
  }

  return {
    importItems: [
      { label: t('export.importRoster'), icon: IconUsersPlus, onPress: () => openImport('roster') },
      {
        label: t('export.importGrades'),
        icon: IconFileImport,
        onPress: () => openImport('grades'),
      },
    ],
    exportItems: [
      {
        label: t('export.xlsx'),
        description: t('export.xlsxHint'),
        icon: IconFileSpreadsheet,
        onPress: () => exportGroup('xlsx'),
      },
      {
        label: t('export.csv'),
        description: t('export.csvHint'),
        icon: IconFileExport,
        onPress: () => exportGroup('csv'),
      },
    ],
  };
}

export function useRubricExportItem(rubric: RubricContent): MenuItem {
  const { t } = useTranslation('spreadsheets');
  const services = useServices();
  return {
    label: t('export.xlsx'),
    icon: IconFileSpreadsheet,
    onPress: async () =>
      services.sharing.shareFile(await createRubricFile(services, rubric), exportMimeTypes.xlsx),
  };
}
