import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SizedView } from '@/components/materials/SizedView';
import {
  Button,
  createThemedStyles,
  ErrorState,
  getErrorMessage,
  ListCard,
  LoadingState,
  runAction,
  Sheet,
  Stepper,
  SwitchRow,
} from '@/components/ui';
import { createDocumentPdf, PDF_MIME_TYPE } from '@/core/print/pdf';
import { useServices } from '@/core/services';
import { buildExamDocument } from '@/domains/exams/printDocument';
import type { ExamDetails } from '@/domains/exams/repository';
import { radii, spacing } from '@/tokens';

interface PdfRequest {
  exam: ExamDetails;
  hasAnswerKey: boolean;
}

/** Renders the PDF again whenever `request` is a new object. Both fields are absent meanwhile. */
function useExamPdf(request: PdfRequest): { uri?: string; errorMessage?: string } {
  const services = useServices();
  const [result, setResult] = useState<{
    request: PdfRequest;
    uri?: string;
    errorMessage?: string;
  }>();
  useEffect(() => {
    let isCurrent = true;
    buildExamDocument(services.files, request.exam, request.hasAnswerKey)
      .then((document) => createDocumentPdf(services, document))
      .then(
        (uri) => isCurrent && setResult({ request, uri }),
        (error) => isCurrent && setResult({ request, errorMessage: getErrorMessage(error) }),
      );
    return () => {
      isCurrent = false;
    };
  }, [services, request]);
  return result?.request === request ? result : {};
}

function PdfPreview({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('exams');
  const { PdfView } = useServices().viewers;
  const styles = useStyles();
  const [{ pageIndex, pageCount }, setPosition] = useState({ pageIndex: 0, pageCount: 0 });
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return (
      <ErrorState title={t('print.previewFailedTitle')} message={t('print.previewFailedMessage')} />
    );
  const reader = {
    onLoad: (count: number) => setPosition({ pageIndex: 0, pageCount: count }),
    onPageIndexChange: (index: number) =>
      setPosition((position) => ({ ...position, pageIndex: index })),
  };
  return (
    <View style={styles.canvas}>
      <SizedView>
        {(size) => (
          <PdfView
            {...size}
            uri={uri}
            pageIndex={pageIndex}
            reader={reader}
            onError={() => setHasFailed(true)}
          />
        )}
      </SizedView>
      {pageCount > 1 && (
        <Stepper
          label={t('print.page')}
          min={0}
          max={pageCount - 1}
          value={pageIndex}
          onChange={reader.onPageIndexChange}
          formatValue={(index) => `${index + 1} / ${pageCount}`}
        />
      )}
    </View>
  );
}

/** Shows the very PDF that Print and Export deliver. */
export function ExamPreviewSheet({
  exam,
  onClose,
}: {
  exam: ExamDetails;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['exams', 'common']);
  const { printing, sharing } = useServices();
  const [request, setRequest] = useState({ exam, hasAnswerKey: false });
  const { uri, errorMessage } = useExamPdf(request);
  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        icon={IconPrinter}
        label={t('common:action.print')}
        disabled={!uri}
        onPress={() => uri && runAction(() => printing.printPdf(uri))}
      />
      <Button
        fill
        icon={IconShare2}
        label={t('common:action.exportPdf')}
        disabled={!uri}
        onPress={() => uri && runAction(() => sharing.shareFile(uri, PDF_MIME_TYPE))}
      />
    </>
  );
  return (
    <Sheet title={exam.title} width={680} isFullHeight footer={footer} onClose={onClose}>
      {uri && <PdfPreview key={uri} uri={uri} />}
      {errorMessage && (
        <ErrorState
          title={t('print.previewFailedTitle')}
          message={errorMessage}
          action={{ label: t('common:action.retry'), onPress: () => setRequest({ ...request }) }}
        />
      )}
      {!uri && !errorMessage && <LoadingState />}
      <ListCard>
        <SwitchRow
          title={t('print.includeKey')}
          value={request.hasAnswerKey}
          onChange={(hasAnswerKey) => setRequest({ exam, hasAnswerKey })}
        />
      </ListCard>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.canvas,
  },
}));
