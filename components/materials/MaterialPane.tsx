import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';

import { NotebookPane } from '@/components/notebooks/NotebookPane';
import type { Database } from '@/core/db/database';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { listPageIds } from '@/domains/notebooks/queries';
import { countPages } from '@/domains/units/pdfPages';
import type { Material } from '@/domains/units/schema';

import { AnnotatedPane } from './annotatedViews';
import { LargePdfPane } from './largePdfViews';
import { LinkPane } from './linkViews';
import { NotePane } from './noteViews';
import { SlidesPane } from './slideViews';
import { SwipeArea } from './SwipeArea';
import { VideoPane } from './videoViews';
import type { FileProps, PaneProps } from './viewerProps';
import { FileGuard } from './viewerStates';

/** Null when only the viewer can tell, once it has opened the file. */
function getPageCount(
  database: Database,
  { kind, notebookId, pageRuns }: Pick<Material, 'kind' | 'notebookId' | 'pageRuns'>,
): number | null {
  if (notebookId) return listPageIds(database, notebookId).length;
  if (pageRuns) return countPages(pageRuns);
  return kind === 'pdf' || kind === 'slides' ? null : 1;
}

function FilePane(props: PaneProps & FileProps): ReactElement {
  const { kind, pageRuns } = props.material;
  if (pageRuns) return <AnnotatedPane {...props} />;
  if (kind === 'pdf') return <LargePdfPane {...props} />;
  return kind === 'slides' ? <SlidesPane {...props} /> : <VideoPane {...props} />;
}

function PaneContent(props: PaneProps): ReactNode {
  const { material, pageIndex, onPageIndexChange } = props;
  const { kind, notebookId, pageRuns, url } = material;
  const pageCount = useLiveQuery(getPageCount, { kind, notebookId, pageRuns });
  const reportPageCount = useEffectEvent(props.onPageCountChange);

  useEffect(() => {
    if (pageCount !== null) reportPageCount(pageCount);
  }, [pageCount]);

  if (kind === 'note') {
    return (
      <SwipeArea onSwipe={onPageIndexChange}>
        <NotePane material={material} />
      </SwipeArea>
    );
  }
  if (url) return <LinkPane key={url} material={material} url={url} />;
  if (notebookId) {
    return (
      <NotebookPane
        notebookId={notebookId}
        pageIndex={pageIndex}
        onPageIndexChange={onPageIndexChange}
      />
    );
  }
  return <FileGuard material={material}>{(uri) => <FilePane {...props} uri={uri} />}</FileGuard>;
}

/** Shows any material, with the ink tools where they apply. It fills its parent. */
export function MaterialPane(props: PaneProps): ReactElement {
  return <PaneContent key={props.material.id} {...props} />;
}
