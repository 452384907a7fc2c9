import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppRegistry, Platform } from 'react-native';

import { reportError } from '@/core/errorReporting';
import type { ExternalDisplay, KeepAwake, ProjectionAdapters } from '@/core/ports/projection';
import { externalDisplayModule } from '@/modules/external-display';

const AUDIENCE_MODULE_NAME = 'PautaAudience';

const externalDisplay: ExternalDisplay = {
  present(Audience, onStatus) {
    AppRegistry.registerComponent(AUDIENCE_MODULE_NAME, () => Audience);
    const subscription = externalDisplayModule.addListener('onStatusChange', onStatus);
    externalDisplayModule.start(AUDIENCE_MODULE_NAME).catch(reportError);
    return () => subscription.remove();
  },
  setScreenSecure(isSecure) {
    if (Platform.OS === 'android')
      externalDisplayModule.setScreenSecure(isSecure).catch(reportError);
  },
};

const keepAwake: KeepAwake = {
  activate(tag) {
    activateKeepAwakeAsync(tag).catch(reportError);
    return () => void deactivateKeepAwake(tag).catch(reportError);
  },
};

export function createProjectionAdapters(): ProjectionAdapters {
  return { externalDisplay, keepAwake };
}
