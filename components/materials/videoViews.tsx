import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsFrozen } from '@/components/projection/freeze';
import type { VideoPlayerHandle } from '@/core/ports/units';
import { useServices } from '@/core/services';
import { palettes } from '@/tokens';

import { TitleCard } from './TitleCard';
import type { FileProps, PageViewProps } from './viewerProps';
import { UnreadableState } from './viewerStates';
import { useViewState, useViewStatePublisher } from './viewStateStore';

/** Seeking interrupts the picture, so a smaller difference between two players is tolerated. */
const MAX_DRIFT_SEC = 0.4;

export function VideoPane({ material, uri }: PageViewProps & FileProps): ReactElement {
  const { viewers, files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const publishViewState = useViewStatePublisher(material.id);
  const playerRef = useRef<VideoPlayerHandle>(null);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) playerRef.current?.pause();
  }, [isFocused]);

  if (hasFailed) return <UnreadableState material={material} uri={uri} />;
  return (
    <View style={styles.screen}>
      <viewers.VideoView
        ref={playerRef}
        uri={files.getSourceUri(uri)}
        isPassive={false}
        onPlaybackChange={(playback) => publishViewState({ playback })}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

/** A muted second player that follows the teacher's, because Android shows a player only once. */
export function VideoPageView({ material, uri }: PageViewProps & FileProps): ReactElement {
  const { viewers, files } = useServices();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { playback } = useViewState(material.id);
  const isFrozen = useIsFrozen();

  useEffect(() => {
    const player = playerRef.current;
    if (playback?.isPlaying && !isFrozen) player?.play();
    else player?.pause();
    if (!player || !playback) return;
    const driftSec = Math.abs(player.getPositionSec() - playback.positionSec);
    if (driftSec > MAX_DRIFT_SEC) player.seek(playback.positionSec);
  }, [playback, isFrozen]);

  if (hasFailed) return <TitleCard material={material} />;
  return (
    <View style={styles.screen}>
      <viewers.VideoView
        ref={playerRef}
        uri={files.getSourceUri(uri)}
        isPassive
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
});
