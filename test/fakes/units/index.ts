import { createElement, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { UnitsAdapters, VideoViewProps, Viewers } from '@/core/ports/units';

/** Each native view is an empty `View` that keeps its props, so a test can fire its events. */
function createFakeView(testID: string) {
  return function FakeView({ ref: _ref, ...props }: { ref?: unknown }) {
    return createElement(View, { ...props, testID });
  };
}

/** Its `playback` prop is the state of the player, and its `play` event is the Play control. */
function FakeVideoView({ ref, ...props }: VideoViewProps) {
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const play = () => setIsPlaying(true);
  useImperativeHandle(ref, () => ({
    getPositionSec: () => positionSec,
    seek: setPositionSec,
    play,
    pause: () => setIsPlaying(false),
  }));
  const viewProps = { ...props, playback: { isPlaying, positionSec }, onPlay: play };
  return createElement(View, { ...viewProps, testID: 'video-view' });
}

export function createFakeUnitsAdapters(): UnitsAdapters {
  const viewers: Viewers = {
    PdfView: (props) => createElement(View, { ...props, testID: 'pdf-view' }),
    SlideHost: createFakeView('slide-host'),
    VideoView: FakeVideoView,
    WebPageView: (props) => createElement(View, { ...props, testID: 'web-page-view' }),
    previewFile: jest.fn(async () => true),
    shareText: jest.fn(async () => undefined),
  };
  return { viewers };
}
