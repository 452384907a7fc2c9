import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CheckMark,
  ListCard,
  Row,
  runAction,
  runJob,
  Sheet,
  SwitchRow,
  Text,
  Touchable,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { PDF_MIME_TYPE } from '@/core/print/pdf';
import { useServices } from '@/core/services';
import { exportNotebookPdf } from '@/domains/notebooks/pdfExport';
import { listBookmarks, listPageIds } from '@/domains/notebooks/queries';
import type { Notebook } from '@/domains/notebooks/schema';
import { spacing } from '@/tokens';

const scopes = ['selection', 'all', 'current', 'bookmarked'] as const;

type Scope = (typeof scopes)[number];

interface ExportSheetProps {
  notebook: Notebook;
  currentPageId?: string;
  selectedPageIds?: string[];
  onClose: () => void;
}

/** Chooses pages and paper, then shares or prints the PDF. It stays open after a failure. */
export function ExportSheet({
  notebook,
  currentPageId,
  selectedPageIds = [],
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation(['notebooks', 'common']);
  const services = useServices();
  const [scope, setScope] = useState<Scope>(selectedPageIds.length > 0 ? 'selection' : 'all');
  const [hasPaper, setHasPaper] = useState(true);
  const pageIdsByScope: Record<Scope, string[]> = {
    selection: selectedPageIds,
    all: useLiveQuery(listPageIds, notebook.id),
    current: currentPageId ? [currentPageId] : [],
    bookmarked: useLiveQuery(listBookmarks, notebook.id).map(({ page }) => page.id),
  };
  const pageIds = pageIdsByScope[scope];

  function createPdf(deliverPdf: (uri: string) => Promise<void>): void {
    runAction(async () => {
      const uri = await runJob(t('export.progress'), (options) =>
        exportNotebookPdf(services, { notebook, pageIds, hasPaper }, options),
      );
      if (!uri) return;
      await deliverPdf(uri);
      onClose();
    });
  }

  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        label={t('common:action.print')}
        disabled={pageIds.length === 0}
        onPress={() => createPdf(services.printing.printPdf)}
      />
      <Button
        fill
        label={t('common:action.exportPdf')}
        disabled={pageIds.length === 0}
        onPress={() => createPdf((uri) => services.sharing.shareFile(uri, PDF_MIME_TYPE))}
      />
    </>
  );

  return (
    <Sheet
      title={t('export.title')}
      subtitle={notebook.title}
      width={460}
      footer={footer}
      onClose={onClose}
    >
      <ListCard>
        {scopes
          .filter((value) => pageIdsByScope[value].length > 0)
          .map((value) => (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === scope}
              onPress={() => setScope(value)}
            >
              <Row gap="md" style={{ padding: spacing.lg }}>
                <CheckMark isChecked={value === scope} />
                <Text variant="bodyStrong" style={{ flex: 1 }}>
                  {t(`export.scope.${value}`)}
                </Text>
                <Text variant="mono" color="textSecondary">
                  {pageIdsByScope[value].length}
                </Text>
              </Row>
            </Touchable>
          ))}
      </ListCard>
      <ListCard>
        <SwitchRow
          title={t('export.includePaper')}
          subtitle={t('export.includePaperHint')}
          value={hasPaper}
          onChange={setHasPaper}
        />
      </ListCard>
    </Sheet>
  );
}
