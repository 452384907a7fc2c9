import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { MaterialPageView } from '@/components/materials/MaterialPageView';
import { NotebookPageView } from '@/components/notebooks/NotebookPageView';
import { ToolAudienceView } from '@/components/tools/ToolAudienceView';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { reportError } from '@/core/errorReporting';
import {
  selectAudienceContent,
  useAudienceStore,
  type AudienceContent,
} from '@/domains/projection/audienceStore';
import { useLockState } from '@/domains/lock/hooks';
import { getMaterial } from '@/domains/units/queries';
import { palettes } from '@/tokens';

import { FreezeContext, useFreezable } from './freeze';

const BLACK = '#000000';

/** A faint ruled page on black, which shows that the projector works and distracts nobody. */
function NeutralScreen(): ReactElement {
  return (
    <View testID="neutral-screen" style={[StyleSheet.absoluteFill, styles.neutral]}>
      <Svg width={54} height={68} stroke={palettes.dark.surfaceVariant} strokeWidth={3} fill="none">
        <Rect x={2} y={2} width={50} height={64} rx={7} />
        <Path d="M14 2v64M2 18h50M2 34h50M2 50h50" />
      </Svg>
    </View>
  );
}

/** A render error must not leave the surface empty or showing an error message. */
class NeutralFallback extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? <NeutralScreen /> : this.props.children;
  }
}

interface PageProps {
  pageIndex: number;
  isFollowingZoom: boolean;
}

function MaterialPage({
  materialId,
  ...pageProps
}: PageProps & { materialId: string }): ReactElement {
  const material = useFreezable(`material/${materialId}`, useLiveQuery(getMaterial, materialId));
  return material ? <MaterialPageView material={material} {...pageProps} /> : <NeutralScreen />;
}

function ContentView({ content }: { content: AudienceContent }): ReactElement {
  const isFollowingZoom = useAudienceStore((state) => state.isFollowingZoom);
  if (content.kind === 'tool')
    return <ToolAudienceView tool={content.tool} groupId={content.groupId} />;
  const pageProps = { pageIndex: content.pageIndex, isFollowingZoom };
  if (content.kind === 'notebook')
    return <NotebookPageView notebookId={content.notebookId} {...pageProps} />;
  return <MaterialPage materialId={content.materialId} {...pageProps} />;
}

/** The root of the external display. */
export function Audience(): ReactElement {
  const content = useAudienceStore(selectAudienceContent);
  const frozenValues = useAudienceStore((state) => state.frozenPicture?.values ?? null);
  const isBlank = useAudienceStore((state) => state.isBlank);
  const isLocked = useLockState((state) => state.isLocked);
  // A page turn keeps the viewer mounted; another record starts afresh, also after an error.
  const recordKey = JSON.stringify({ ...content, pageIndex: undefined });
  return (
    <View style={styles.display}>
      <FreezeContext value={frozenValues}>
        <NeutralFallback key={recordKey}>
          {content && <ContentView content={content} />}
        </NeutralFallback>
      </FreezeContext>
      {/* It covers the content, so that a page or a video does not load again after Blank. */}
      {(!content || isBlank || isLocked) && <NeutralScreen />}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, backgroundColor: BLACK, pointerEvents: 'none' },
  neutral: { alignItems: 'center', justifyContent: 'center', backgroundColor: BLACK },
});
