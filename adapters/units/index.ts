import { File } from 'expo-file-system';
import { Share } from 'react-native';

import type { UnitsAdapters } from '@/core/ports/units';

import { PdfView } from './PdfView';
import { VideoView } from './VideoView';
import { SlideHost, WebPageView } from './webViews';

async function previewFile(uri: string, title: string): Promise<boolean> {
  const file = new File(uri);
  if (!(await file.canPreview())) return false;
  await file.preview({ title });
  return true;
}

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export function createUnitsAdapters(): UnitsAdapters {
  return { viewers: { PdfView, SlideHost, VideoView, WebPageView, previewFile, shareText } };
}
