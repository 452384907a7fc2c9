const KNOWN_DESCRIPTOR_PATTERN =
  /^((CCL|STEM|CD)[1-5]?|(CP|CE)[1-3]?|CC[1-4]?|CPSAA([1-5](\.[12])?)?|CCEC([1-4](\.[12])?)?|CMCT)$/;

const MISSPELT_PREFIXES: Record<string, string> = { CPSSA: 'CPSAA', CEC: 'CCEC' };

/** Corrects the unambiguous misspellings, and leaves out unknown and repeated codes. */
export function normalizeDescriptors(codes: string[]): string[] {
  const correctedCodes = codes.map((code) =>
    code.replace(/\s/g, '').replace(/^[A-Z]+/, (prefix) => MISSPELT_PREFIXES[prefix] ?? prefix),
  );
  return [...new Set(correctedCodes)].filter((code) => KNOWN_DESCRIPTOR_PATTERN.test(code));
}
