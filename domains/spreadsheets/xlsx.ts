/** Evaluates the library on first use, so that it costs nothing at start-up. */
export function loadXlsx(): typeof import('xlsx') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- deferred on purpose
  return require('xlsx');
}
