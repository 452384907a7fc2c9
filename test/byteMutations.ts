import * as fc from 'fast-check';

export type ByteMutation = (bytes: Uint8Array) => Uint8Array;

/** Flips bits, truncates, removes a range or inserts bytes, at a position relative to the length. */
export const byteMutationArbitrary: fc.Arbitrary<ByteMutation> = fc
  .record({
    kind: fc.constantFrom('flip', 'truncate', 'remove', 'insert'),
    position: fc.noBias(fc.integer({ min: 0, max: 9999 })),
    value: fc.integer({ min: 1, max: 255 }),
  })
  .map(({ kind, position, value }) => (bytes: Uint8Array) => {
    const offset = Math.floor((position / 10_000) * bytes.length);
    const head = bytes.slice(0, offset);
    if (kind === 'flip')
      return bytes.map((byte, index) => (index === offset ? byte ^ value : byte));
    if (kind === 'truncate') return head;
    if (kind === 'remove') return Uint8Array.from([...head, ...bytes.slice(offset + value)]);
    return Uint8Array.from([...head, value, ...bytes.slice(offset)]);
  });
