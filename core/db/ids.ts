import { v5 as createNameBasedUuid } from 'uuid';

const PAUTA_NAMESPACE = '5b0a7c1e-8f43-4d6b-9a52-3e1c7d9f2b60';

/** Returns the UUID of a row with a natural key, which is the same on every device. */
export function createDeterministicId(...keyParts: string[]): string {
  return createNameBasedUuid(keyParts.join('/'), PAUTA_NAMESPACE);
}
