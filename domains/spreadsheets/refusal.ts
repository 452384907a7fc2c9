import { UserFacingError } from '@/core/errors';
import { i18n } from '@/core/i18n';

export const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_FILE_ROW_COUNT = 20_000;

export type RefusalReason =
  'fileTooLarge' | 'tooManyRows' | 'pdf' | 'encrypted' | 'damaged' | 'empty';

/** A file that cannot be imported. `message` gives the cause and what to do instead. */
export class FileRefusalError extends UserFacingError {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(i18n.t(`spreadsheets:refusal.${reason}`), options);
  }
}
