import type { ComponentType } from 'react';

import type { ProjectionAdapters } from '@/core/ports/projection';
import { createFakeProjectionAdapters } from '@/test/fakes/projection';

import { defineCondition, previewControls } from '../../previewControls';
import { openAudienceWindow } from './audienceWindow';

/** The external display is a second browser window. */
export function createPreviewProjectionAdapters(): ProjectionAdapters {
  const { externalDisplay, keepAwake } = createFakeProjectionAdapters();
  let Audience: ComponentType | undefined;
  let isDisplayConnected = false;
  let closeWindow: (() => void) | undefined;

  function updateWindow(): void {
    closeWindow?.();
    closeWindow = undefined;
    if (isDisplayConnected && Audience) {
      closeWindow = openAudienceWindow(Audience, () =>
        previewControls.setCondition('display', 'disconnected'),
      );
    }
  }

  defineCondition({
    name: 'display',
    label: 'External display',
    values: ['disconnected', 'connected'],
    apply(value) {
      isDisplayConnected = value === 'connected';
      externalDisplay.setStatus({ isDisplayConnected });
      updateWindow();
    },
  });
  defineCondition({
    name: 'screenCapture',
    label: 'Screen mirroring',
    values: ['off', 'on'],
    apply: (value) => externalDisplay.setStatus({ isScreenCaptured: value === 'on' }),
  });

  return {
    keepAwake,
    externalDisplay: {
      setScreenSecure: externalDisplay.setScreenSecure,
      present(component, onStatus) {
        Audience = component;
        updateWindow();
        return externalDisplay.present(component, onStatus);
      },
    },
  };
}
