import { useCallback, useEffect, useState } from 'react';

import { getErrorMessage } from '@/components/ui';
import { reportError } from '@/core/errorReporting';
import { UserFacingError } from '@/core/errors';
import { useServices } from '@/core/services';
import { loadSpreadsheetFile, type SpreadsheetFile } from '@/domains/spreadsheets/loadFile';

type FileState =
  | { status: 'none' | 'reading' }
  | { status: 'refused'; message: string }
  | { status: 'ready'; file: SpreadsheetFile; uri: string };

/** The file being imported: the one at `initialUri`, until the teacher picks another. */
export function useSpreadsheetFile(initialUri: string | undefined): {
  state: FileState;
  pickFile: () => Promise<void>;
} {
  const { documentPicker, files } = useServices();
  const [state, setState] = useState<FileState>({ status: initialUri ? 'reading' : 'none' });

  const readFile = useCallback(
    (uri: string, name: string) =>
      loadSpreadsheetFile(files, uri, name).then(
        (file) => setState({ status: 'ready', file, uri }),
        (error) => {
          if (!(error instanceof UserFacingError)) reportError(error);
          setState({ status: 'refused', message: getErrorMessage(error) });
        },
      ),
    [files],
  );

  useEffect(() => {
    if (initialUri) void readFile(initialUri, '');
  }, [initialUri, readFile]);

  async function pickFile(): Promise<void> {
    // Providers label these files inconsistently, and the content decides the format anyway.
    const [pickedFile] = await documentPicker.pickFiles({
      mimeTypes: ['*/*'],
      allowsMultiple: false,
    });
    if (!pickedFile) return;
    setState({ status: 'reading' });
    await readFile(pickedFile.uri, pickedFile.name);
  }

  return { state, pickFile };
}
