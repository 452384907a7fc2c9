import type { ReactElement } from 'react';

import { PageSvg } from '@/components/ink';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import type { InkPage } from '@/domains/ink/model';
import type { PageFrame } from '@/domains/ink/pageFrames';
import { getPage } from '@/domains/notebooks/queries';

import { PaperShapes } from './PaperView';

const MIN_LINE_WIDTH_DP = 0.22;

function PagePaper({ page, frame }: { page: InkPage; frame: PageFrame }): ReactElement {
  const paper = useLiveQuery(getPage, page.id)?.paper;
  return (
    <PageSvg frame={frame}>
      {paper && (
        <PaperShapes
          paper={paper}
          width={page.width}
          height={page.height}
          minLineWidth={MIN_LINE_WIDTH_DP / frame.scale}
        />
      )}
    </PageSvg>
  );
}

/** The `renderBackground` of every view of a notebook page. */
export function renderPaper(page: InkPage, frame: PageFrame): ReactElement {
  return <PagePaper page={page} frame={frame} />;
}
