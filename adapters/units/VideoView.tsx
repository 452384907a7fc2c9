import { useEventListener } from 'expo';
import { VideoView as ExpoVideoView, useVideoPlayer } from 'expo-video';
import { useImperativeHandle, type ReactElement } from 'react';

import type { VideoViewProps } from '@/core/ports/units';

export function VideoView({
  ref,
  uri,
  isPassive,
  onPlaybackChange,
  onError,
}: VideoViewProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.muted = isPassive;
    newPlayer.timeUpdateEventInterval = 1;
    newPlayer.allowsExternalPlayback = false;
    // The passive player must not take the audio focus from the one that it follows.
    if (isPassive) newPlayer.audioMixingMode = 'mixWithOthers';
  });

  function reportPlayback(): void {
    onPlaybackChange?.({ isPlaying: player.playing, positionSec: player.currentTime });
  }

  useEventListener(player, 'playingChange', reportPlayback);
  useEventListener(player, 'timeUpdate', reportPlayback);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useImperativeHandle(ref, () => ({
    getPositionSec: () => player.currentTime,
    seek: (positionSec) => player.seekBy(positionSec - player.currentTime),
    play: () => player.play(),
    pause: () => player.pause(),
  }));

  return (
    <ExpoVideoView
      player={player}
      nativeControls={!isPassive}
      contentFit="contain"
      style={{ flex: 1 }}
    />
  );
}
