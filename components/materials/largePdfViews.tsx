import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TeacherControls } from '@/components/projection/TeacherControls';
import { Banner, Column, useTheme } from '@/components/ui';
import type { PdfProblem } from '@/core/ports/units';
import { useServices } from '@/core/services';
import { MAX_ANNOTATED_PDF_MEGABYTES } from '@/domains/units/pdfPages';
import { spacing } from '@/tokens';

import { SizedView } from './SizedView';
import { TitleCard } from './TitleCard';
import type { FileProps, PageViewProps, PaneProps } from './viewerProps';
import { UnreadableState } from './viewerStates';

/** A PDF whose page sizes are unknown, in the native reader and without ink. */
export function LargePdfPane(props: PaneProps & FileProps): ReactElement {
  const { material, uri, pageIndex, onPageIndexChange, onPageCountChange } = props;
  const { t } = useTranslation('units');
  const { viewers } = useServices();
  const { colors } = useTheme();
  const [problem, setProblem] = useState<PdfProblem | null>(null);
  if (problem) return <UnreadableState material={material} uri={uri} problem={problem} />;
  return (
    <Column fill gap="md" style={{ padding: spacing.md, backgroundColor: colors.canvas }}>
      <TeacherControls>
        <Banner message={t('viewer.viewOnly', { limit: `${MAX_ANNOTATED_PDF_MEGABYTES} MB` })} />
      </TeacherControls>
      <SizedView>
        {({ width, height }) => (
          <viewers.PdfView
            uri={uri}
            pageIndex={pageIndex}
            width={width}
            height={height}
            reader={{ onLoad: onPageCountChange, onPageIndexChange }}
            onError={setProblem}
          />
        )}
      </SizedView>
    </Column>
  );
}

export function LargePdfPageView({ material, ...page }: PageViewProps & FileProps): ReactElement {
  const { viewers } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <TitleCard material={material} />;
  return (
    <SizedView>
      {({ width, height }) => (
        <viewers.PdfView
          {...page}
          width={width}
          height={height}
          onError={() => setHasFailed(true)}
        />
      )}
    </SizedView>
  );
}
