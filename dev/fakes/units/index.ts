import { ATTACHMENT_DIRECTORY, getAttachmentUri } from '@/core/files';
import type { UnitsAdapters } from '@/core/ports/units';

import { defineCommand } from '../../previewControls';
import { createPreviewSharing } from '../documents';
import type { PreviewBase } from '../previewBase';
import { PdfView } from './PdfView';
import { VideoView } from './VideoView';
import { SlideHost, WebPageView } from './webViews';

/** The system viewer is a download, and sharing text copies it to the clipboard. */
export function createPreviewUnitsAdapters({ files }: PreviewBase): UnitsAdapters {
  defineCommand('removeAttachments', () =>
    files.remove(getAttachmentUri(files, ATTACHMENT_DIRECTORY)),
  );
  return {
    viewers: {
      PdfView,
      SlideHost,
      VideoView,
      WebPageView,
      async previewFile(uri) {
        await createPreviewSharing(files).shareFile(uri, 'application/octet-stream');
        return true;
      },
      shareText: (text) => navigator.clipboard.writeText(text),
    },
  };
}
