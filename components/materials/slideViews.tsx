import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeacherControls } from '@/components/projection/TeacherControls';
import { Badge, Column, EmptyState, runAction, Text, useTheme } from '@/components/ui';
import type { SlideHostHandle } from '@/core/ports/units';
import { useServices } from '@/core/services';
import type { SlideCommand, SlideEvent } from '@/domains/units/slideMessages';
import { canRenderSlides, sendPresentation } from '@/domains/units/slides';
import { spacing } from '@/tokens';

import { openExternally } from './materialActions';
import { materialVisuals } from './MaterialIcon';
import { SwipeArea } from './SwipeArea';
import { TitleCard } from './TitleCard';
import type { FileProps, PageViewProps, PaneProps } from './viewerProps';
import { LoadingCover, StateFrame, UnreadableState } from './viewerStates';

interface SlideDeckProps extends PageViewProps, FileProps {
  onOpened?: (slideCount: number) => void;
  onError: () => void;
}

function SlideDeck({ material, uri, pageIndex, onOpened, onError }: SlideDeckProps): ReactElement {
  const { viewers, files } = useServices();
  const hostRef = useRef<SlideHostHandle>(null);
  const [slideCount, setSlideCount] = useState(0);

  useEffect(() => {
    if (slideCount === 0) return;
    const command: SlideCommand = { type: 'show', slideIndex: Math.min(pageIndex, slideCount - 1) };
    hostRef.current?.postMessage(JSON.stringify(command));
  }, [pageIndex, slideCount]);

  function handleMessage(message: string): void {
    const event: SlideEvent = JSON.parse(message);
    if (event.type === 'failed') return onError();
    setSlideCount(event.slideCount);
    onOpened?.(event.slideCount);
  }

  function sendFile(): void {
    setSlideCount(0);
    sendPresentation(files, uri, (message) => hostRef.current?.postMessage(message)).catch(onError);
  }

  return (
    <View style={styles.deck}>
      <viewers.SlideHost
        ref={hostRef}
        label={material.title}
        onLoad={sendFile}
        onMessage={handleMessage}
        onError={onError}
      />
      {slideCount === 0 && <LoadingCover />}
    </View>
  );
}

export function SlidesPane(props: PaneProps & FileProps): ReactElement {
  const { material, uri } = props;
  const { t } = useTranslation('units');
  const services = useServices();
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <UnreadableState material={material} uri={uri} />;
  if (!canRenderSlides(services.files, uri)) {
    return (
      <StateFrame>
        <EmptyState
          {...materialVisuals.slides}
          title={t('viewer.externalTitle')}
          message={t('viewer.externalMessage')}
          action={{
            label: t('viewer.openExternally'),
            onPress: () => runAction(() => openExternally(services, uri, material.title)),
          }}
        />
      </StateFrame>
    );
  }
  return (
    <Column fill>
      <TeacherControls gap="sm" align="center" justify="center" wrap style={styles.notice}>
        <Badge label={t('viewer.simplified')} tone="primary" />
        <Text variant="secondary" color="textSecondary" align="center" style={styles.hint}>
          {t('viewer.simplifiedHint')}
        </Text>
      </TeacherControls>
      <View style={[styles.stage, { backgroundColor: colors.canvas }]}>
        <SwipeArea onSwipe={(step) => props.onPageIndexChange(props.pageIndex + step)}>
          <SlideDeck
            {...props}
            onOpened={props.onPageCountChange}
            onError={() => setHasFailed(true)}
          />
        </SwipeArea>
      </View>
    </Column>
  );
}

export function SlidesPageView(props: PageViewProps & FileProps): ReactElement {
  const { files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed || !canRenderSlides(files, props.uri))
    return <TitleCard material={props.material} />;
  return <SlideDeck {...props} onError={() => setHasFailed(true)} />;
}

const styles = StyleSheet.create({
  stage: { flex: 1, padding: spacing.lg },
  notice: { flexDirection: 'row', paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  // The web view would take the swipes.
  deck: { flex: 1, pointerEvents: 'none' },
  hint: { flexShrink: 1 },
});
