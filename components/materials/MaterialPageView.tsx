import type { ReactElement } from 'react';

import { NotebookPageView } from '@/components/notebooks/NotebookPageView';
import { useServices } from '@/core/services';

import { AnnotatedPageView } from './annotatedViews';
import { LargePdfPageView } from './largePdfViews';
import { LinkPageView } from './linkViews';
import { findFileUri } from './materialActions';
import { NotePageView } from './noteViews';
import { SlidesPageView } from './slideViews';
import { TitleCard } from './TitleCard';
import { VideoPageView } from './videoViews';
import type { PageViewProps } from './viewerProps';

function PageContent(props: PageViewProps): ReactElement {
  const { material, pageIndex, isFollowingZoom } = props;
  const { kind, notebookId, pageRuns, url } = material;
  const uri = findFileUri(useServices(), material);
  if (kind === 'note') return <NotePageView material={material} />;
  if (url) return <LinkPageView material={material} url={url} />;
  if (notebookId)
    return (
      <NotebookPageView
        notebookId={notebookId}
        pageIndex={pageIndex}
        isFollowingZoom={isFollowingZoom}
      />
    );
  if (!uri) return <TitleCard material={material} />;
  if (pageRuns) return <AnnotatedPageView {...props} uri={uri} />;
  if (kind === 'pdf') return <LargePdfPageView {...props} uri={uri} />;
  if (kind === 'slides') return <SlidesPageView {...props} uri={uri} />;
  return <VideoPageView {...props} uri={uri} />;
}

/** One page of any material, without controls, for the projector. It fills its parent. */
export function MaterialPageView(props: PageViewProps): ReactElement {
  return <PageContent key={props.material.id} {...props} />;
}
