import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  InkCanvas,
  InkPageView,
  InkToolbar,
  useInkEditor,
  useVisibleRegion,
} from '@/components/ink';
import type { PdfProblem } from '@/core/ports/units';
import type { InkPage } from '@/domains/ink/model';
import { ensureAnnotation, listInkPages } from '@/domains/units/annotations';
import type { Material } from '@/domains/units/schema';

import { PageBackground } from './PageBackground';
import { SizedView } from './SizedView';
import { TitleCard } from './TitleCard';
import type { FileProps, PageViewProps, PaneProps } from './viewerProps';
import { UnreadableState } from './viewerStates';

/** The caller is keyed by the material, whose pages never change. */
function useInkPages(material: Material): InkPage[] {
  return useState(() => listInkPages(material))[0];
}

/** Shows one page at a time, so that only one native PDF view and one page's ink are loaded. */
export function AnnotatedPane(props: PaneProps & FileProps): ReactElement {
  const { material, uri, isReadOnly } = props;
  const pages = useInkPages(material);
  // Android's PDF view reloads at page 1 after another screen has covered it, so it is remounted.
  const backgroundKey = String(useIsFocused());
  const [failure, setFailure] = useState<{ problem?: PdfProblem } | null>(null);
  const findPageIndex = (surfaceId: string): number =>
    pages.findIndex(({ id }) => id === surfaceId);
  const editor = useInkEditor({
    prepareSurface: (transaction, surfaceId) =>
      void ensureAnnotation(transaction, material.id, findPageIndex(surfaceId)),
  });

  if (failure) return <UnreadableState material={material} uri={uri} problem={failure.problem} />;
  return (
    <View style={styles.pane}>
      <InkCanvas
        editor={editor}
        pages={pages}
        layout="single"
        pageIndex={Math.min(props.pageIndex, pages.length - 1)}
        onPageIndexChange={props.onPageIndexChange}
        isReadOnly={isReadOnly}
        hasToolbar={!isReadOnly}
        renderBackground={(page, { scale }) => (
          <PageBackground
            key={backgroundKey}
            material={material}
            uri={uri}
            pageIndex={findPageIndex(page.id)}
            pageSize={page}
            scale={scale}
            onError={(problem) => setFailure({ problem })}
          />
        )}
      />
      {!isReadOnly && <InkToolbar editor={editor} hasHistoryButtons />}
    </View>
  );
}

export function AnnotatedPageView(props: PageViewProps & FileProps): ReactElement {
  const page = useInkPages(props.material)[props.pageIndex];
  const [hasFailed, setHasFailed] = useState(false);
  const visibleRegion = useVisibleRegion(page?.id ?? '');

  if (!page || hasFailed) return <TitleCard material={props.material} />;
  const region = (props.isFollowingZoom && visibleRegion) || undefined;
  const aspectRatio = (region ?? page).width / (region ?? page).height;
  return (
    <SizedView>
      {({ width, height }) => (
        <InkPageView
          page={page}
          region={region}
          width={Math.min(width, height * aspectRatio)}
          isLive
          renderBackground={(_page, { scale }) => (
            <PageBackground
              {...props}
              pageSize={page}
              scale={scale}
              onError={() => setHasFailed(true)}
            />
          )}
        />
      )}
    </SizedView>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
