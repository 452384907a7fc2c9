import type { DisplayStatus, ExternalDisplay, KeepAwake } from '@/core/ports/projection';

interface FakeExternalDisplay extends ExternalDisplay {
  isScreenSecure: boolean;
  setStatus(changes: Partial<DisplayStatus>): void;
}

function createFakeExternalDisplay(): FakeExternalDisplay {
  let status: DisplayStatus = { isDisplayConnected: false, isScreenCaptured: false };
  let listener: ((status: DisplayStatus) => void) | undefined;
  const display: FakeExternalDisplay = {
    isScreenSecure: false,
    present(_Audience, onStatus) {
      listener = onStatus;
      onStatus(status);
      return () => (listener = undefined);
    },
    setScreenSecure: (isSecure) => (display.isScreenSecure = isSecure),
    setStatus(changes) {
      status = { ...status, ...changes };
      listener?.(status);
    },
  };
  return display;
}

interface FakeKeepAwake extends KeepAwake {
  readonly activeTags: Set<string>;
}

function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate(tag) {
      activeTags.add(tag);
      return () => activeTags.delete(tag);
    },
  };
}

export function createFakeProjectionAdapters(): {
  externalDisplay: FakeExternalDisplay;
  keepAwake: FakeKeepAwake;
} {
  return { externalDisplay: createFakeExternalDisplay(), keepAwake: createFakeKeepAwake() };
}
