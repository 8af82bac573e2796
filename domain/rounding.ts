/**
 * Returns `value × numerator / denominator`, rounded half-even, for non-negative integers.
 * The product can exceed 2^53, so the arithmetic uses BigInt.
 */
export function scaleHalfEven(value: number, numerator: number, denominator: number): number {
  const dividend = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const quotient = dividend / divisor;
  const doubledRemainder = (dividend % divisor) * 2n;
  const roundsUp =
    doubledRemainder > divisor || (doubledRemainder === divisor && quotient % 2n === 1n);
  return Number(roundsUp ? quotient + 1n : quotient);
}
