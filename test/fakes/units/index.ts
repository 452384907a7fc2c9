import { createElement } from 'react';
import { View } from 'react-native';

import type { UnitsAdapters, Viewers } from '@/core/ports/units';

/** Each native view is an empty `View` that keeps its props, so a test can fire its events. */
function createFakeView(testID: string) {
  return function FakeView({ ref: _ref, ...props }: { ref?: unknown }) {
    return createElement(View, { ...props, testID });
  };
}

export function createFakeUnitsAdapters(): UnitsAdapters {
  const viewers: Viewers = {
    PdfView: (props) => createElement(View, { ...props, testID: 'pdf-view' }),
    SlideHost: createFakeView('slide-host'),
    VideoView: createFakeView('video-view'),
    WebPageView: (props) => createElement(View, { ...props, testID: 'web-page-view' }),
    previewFile: jest.fn(async () => true),
    shareText: jest.fn(async () => undefined),
  };
  return { viewers };
}
