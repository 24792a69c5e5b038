// Absorbs floating-point error at a tie: 3.35 - 3.2 evaluates to 0.1499999999999999.
export const TIE_TOLERANCE = 1e-9;

/** Rounds `value` to one decimal place, half away from zero. Never returns -0. */
export function roundToTenth(value: number): number {
  const magnitude = Math.round(Math.abs(value) * 10 + TIE_TOLERANCE) / 10;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
