import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/components/shell/createAppRoot';

import { startPreview } from './startPreview';

registerRootComponent(createAppRoot(startPreview()));
