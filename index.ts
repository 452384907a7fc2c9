import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '@/adapters';
import { createAppRoot } from '@/components/shell/createAppRoot';

registerRootComponent(createAppRoot(Promise.resolve(createNativeAdapters())));
