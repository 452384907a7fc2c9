import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { WebView as GenericWebView } from 'react-native-webview';

import slideViewerAssetId from '@/assets/generated/slideViewer.html';
import type { ScrollMetrics, SlideHostProps, WebPageViewProps } from '@/core/ports/units';

/** The library's default type argument makes every prop `never`. */
const WebView = GenericWebView<object>;

/** A URL outside `originWhitelist` would be passed to other apps instead of being refused. */
const ALL_ORIGINS = ['*'];

function createScrollScript(scrollFraction: number): string {
  const scrollRange = '(document.scrollingElement.scrollHeight - window.innerHeight)';
  // An injected script must end with a value that iOS can serialise.
  return `window.scrollTo({ top: ${scrollFraction} * ${scrollRange}, behavior: 'instant' }); true;`;
}

export function WebPageView({
  url,
  label,
  isUrlAllowed,
  scrollFraction,
  onLoad,
  onScroll,
  onError,
}: WebPageViewProps): ReactElement {
  const webViewRef = useRef<GenericWebView<object>>(null);
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    if (scrollFraction === undefined || loadCount === 0) return;
    webViewRef.current?.injectJavaScript(createScrollScript(scrollFraction));
  }, [scrollFraction, loadCount]);

  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) =>
        request.isTopFrame === false || isUrlAllowed(request.url)
      }
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      onLoad={({ nativeEvent }) => {
        setLoadCount((count) => count + 1);
        onLoad?.(nativeEvent.url);
      }}
      onScroll={
        onScroll && (({ nativeEvent }: { nativeEvent: ScrollMetrics }) => onScroll(nativeEvent))
      }
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

async function readSlideViewerHtml(): Promise<string> {
  const asset = await Asset.fromModule(slideViewerAssetId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}

export function SlideHost({
  ref,
  label,
  onLoad,
  onMessage,
  onError,
}: SlideHostProps): ReactElement | null {
  const webViewRef = useRef<GenericWebView<object>>(null);
  const [source, setSource] = useState<{ html: string }>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    readSlideViewerHtml().then(
      (html) => setSource({ html }),
      () => reportError(),
    );
  }, []);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  if (!source) return null;
  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      scrollEnabled={false}
      textZoom={100}
      onLoad={onLoad}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
