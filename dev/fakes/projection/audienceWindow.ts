import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

const MODULE_NAME = 'PautaAudience';

/** react-native-web mounts into an element, and returns a handle. */
type RunWebApplication = (
  name: string,
  parameters: { rootTag: HTMLElement },
) => { unmount(): void };

/** Opens a second window with its own React root, and returns a function that closes it. */
export function openAudienceWindow(
  Audience: ComponentType,
  onClosedByUser: () => void,
): () => void {
  const audienceWindow = window.open('', '_blank', 'popup,width=1280,height=720');
  if (!audienceWindow) return () => undefined;

  const { head, body } = audienceWindow.document;
  head.append(Object.assign(document.createElement('base'), { href: location.origin }));
  // react-native-web keeps its own sheet up to date in this window; a copy would override it.
  const rules = [...document.styleSheets]
    .filter(({ ownerNode }) => (ownerNode as Element).id !== 'react-native-stylesheet')
    .flatMap(({ cssRules }) => [...cssRules]);
  const textContent = rules.map(({ cssText }) => cssText).join('\n');
  head.append(Object.assign(document.createElement('style'), { textContent }));
  const rootTag = body.appendChild(Object.assign(document.createElement('div'), { id: 'root' }));
  AppRegistry.registerComponent(MODULE_NAME, () => Audience);
  const application = (AppRegistry.runApplication as unknown as RunWebApplication)(MODULE_NAME, {
    rootTag,
  });

  // `onLayout` uses this window's ResizeObserver, which reports only while it renders frames.
  let frameId = 0;
  function requestFrame(): void {
    if (audienceWindow?.closed) onClosedByUser();
    else frameId = requestAnimationFrame(requestFrame);
  }
  requestFrame();
  window.addEventListener('pagehide', () => audienceWindow.close());

  return () => {
    cancelAnimationFrame(frameId);
    application.unmount();
    audienceWindow.close();
  };
}
