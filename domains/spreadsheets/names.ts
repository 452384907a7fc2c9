import { normalizeText } from '@/core/text';

/** The words of a name without case, accents or punctuation. Ñ stays distinct from n. */
function splitNameWords(name: string): string[] {
  return normalizeText(name.normalize('NFC').replace(/ñ/gi, 'n~')).match(/[\p{L}\d~]+/gu) ?? [];
}

/** Equal for names that differ only in case, accents, punctuation or spacing. */
export function createNameKey(name: string): string {
  return splitNameWords(name).join('');
}

/** The keys of `Surnames, Given` in both orders. */
export function listNameKeys(name: string): string[] {
  return [createNameKey(name), createNameKey(name.split(',').reverse().join(' '))];
}

/** The words of a name with ñ read as n, for finding names that are similar but not equal. */
export function listLooseNameWords(name: string): string[] {
  return splitNameWords(name).map((word) => word.replaceAll('~', ''));
}
