import { useImperativeHandle, useRef, type ReactElement, type SyntheticEvent } from 'react';

import type { VideoViewProps } from '@/core/ports/units';

export function VideoView({
  ref,
  uri,
  isPassive,
  onPlaybackChange,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    getPositionSec: () => videoRef.current?.currentTime ?? 0,
    seek(positionSec) {
      if (videoRef.current) videoRef.current.currentTime = positionSec;
    },
    // `play` rejects when a pause interrupts it.
    play: () => void videoRef.current?.play().catch(() => undefined),
    pause: () => videoRef.current?.pause(),
  }));

  function reportPlayback({ currentTarget }: SyntheticEvent<HTMLVideoElement>): void {
    onPlaybackChange?.({
      isPlaying: !currentTarget.paused,
      positionSec: currentTarget.currentTime,
    });
  }

  return (
    <video
      ref={videoRef}
      src={uri}
      controls={!isPassive}
      muted={isPassive}
      onPlay={reportPlayback}
      onPause={reportPlayback}
      onTimeUpdate={reportPlayback}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
