/** Money is worked out in whole numbers: in floating point, 150 × 90.07 rounds the wrong way. */

const DECIMALS_KEPT = 100_000;

export function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** Multiplies two numbers of up to five decimals exactly, then rounds half up. */
export function multiplyHalfUp(a: number, b: number): number {
  const product = BigInt(Math.round(a * DECIMALS_KEPT)) * BigInt(Math.round(b * DECIMALS_KEPT));
  const one = DECIMALS_KEPT * DECIMALS_KEPT;
  return Number((product + BigInt(one / 2)) / BigInt(one));
}
