import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRubricExportItem } from '@/components/spreadsheets/menuItems';
import { runJob, showToast, type IconButtonProps } from '@/components/ui';
import { createDocumentPdf, PDF_MIME_TYPE } from '@/core/print/pdf';
import { useServices } from '@/core/services';
import { buildBlankRubricDocument } from '@/domains/rubrics/printDocument';
import { deleteRubric, duplicateRubric, restoreRubric } from '@/domains/rubrics/repository';
import type { Rubric } from '@/domains/rubrics/schema';

import { DocumentMenu } from './DocumentMenu';

interface RubricMenuProps extends Pick<IconButtonProps, 'variant'> {
  rubric: Rubric;
  onDeleted?: () => void;
}

export function RubricMenu({ rubric, variant, onDeleted }: RubricMenuProps): ReactElement {
  const { t } = useTranslation(['rubrics', 'common']);
  const services = useServices();
  const { database, printing, sharing } = services;
  const { id, title } = rubric;
  const exportItem = useRubricExportItem(rubric);

  async function createBlankPdf(deliverPdf: (uri: string) => Promise<void>): Promise<void> {
    const uri = await runJob(t('print.progress'), () =>
      createDocumentPdf(services, buildBlankRubricDocument(database, rubric)),
    );
    if (uri) await deliverPdf(uri);
  }

  function deleteWithUndo(): void {
    deleteRubric(database, id);
    onDeleted?.();
    showToast({ message: t('deleted', { title }), onUndo: () => restoreRubric(database, id) });
  }

  return (
    <DocumentMenu
      variant={variant}
      title={title}
      items={[
        {
          label: t('printBlank'),
          icon: IconPrinter,
          onPress: () => createBlankPdf(printing.printPdf),
        },
        {
          label: t('common:action.exportPdf'),
          icon: IconShare2,
          onPress: () => createBlankPdf((uri) => sharing.shareFile(uri, PDF_MIME_TYPE)),
        },
        exportItem,
      ]}
      onDuplicate={(copyTitle) =>
        router.push(`/rubric/${duplicateRubric(database, rubric, copyTitle)}`)
      }
      onDelete={rubric.deletedAt === null ? deleteWithUndo : undefined}
    />
  );
}
