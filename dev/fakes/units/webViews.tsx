import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';

import type { SlideHostProps, WebPageViewProps } from '@/core/ports/units';

const frameStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'normal',
};

/** An iframe. Unlike a web view, it cannot show a site that forbids framing, nor follow scrolling. */
export function WebPageView({ url, label, onLoad, onError }: WebPageViewProps): ReactElement {
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    // An iframe has no error event, so a second request detects an unreachable page.
    fetch(url, { mode: 'no-cors' }).catch(() => reportError());
  }, [url]);
  return (
    <iframe
      title={label}
      src={url}
      sandbox="allow-scripts allow-forms"
      onLoad={() => onLoad?.(url)}
      style={frameStyle}
    />
  );
}

/** Runs the real slide viewer in an iframe, with the message bridge of react-native-webview. */
export function SlideHost({ ref, label, onLoad, onMessage }: SlideHostProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  function connectFrame(): void {
    const frameWindow = frameRef.current?.contentWindow;
    if (frameWindow) Object.assign(frameWindow, { ReactNativeWebView: { postMessage: onMessage } });
    onLoad();
  }

  return (
    <iframe
      ref={frameRef}
      title={label}
      src="/project-assets/generated/slideViewer.html"
      onLoad={connectFrame}
      style={frameStyle}
    />
  );
}
