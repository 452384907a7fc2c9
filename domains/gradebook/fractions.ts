/** An exact, non-negative number of tenths. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export function createFraction(numerator: number, denominator: number): Fraction {
  return { numerator: BigInt(numerator), denominator: BigInt(denominator) };
}

/** Σ weight × value ÷ Σ weight, for integer weights. Null when the weights total 0. */
export function calculateWeightedMean(
  items: readonly { value: Fraction; weight: number }[],
): Fraction | null {
  let numerator = 0n;
  let denominator = 1n;
  let totalWeight = 0;
  for (const { value, weight } of items) {
    numerator = numerator * value.denominator + BigInt(weight) * value.numerator * denominator;
    denominator *= value.denominator;
    totalWeight += weight;
  }
  return totalWeight === 0 ? null : { numerator, denominator: denominator * BigInt(totalWeight) };
}

export function calculateMean(values: readonly Fraction[]): Fraction | null {
  return calculateWeightedMean(values.map((value) => ({ value, weight: 1 })));
}

/** Converts exact tenths to integer hundredths, rounding half up. */
export function roundToHundredths(tenths: Fraction | null): number | null {
  if (!tenths) return null;
  return Number((tenths.numerator * 20n + tenths.denominator) / (tenths.denominator * 2n));
}
