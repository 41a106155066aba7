const INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];

/** Returns round whole numbers from 0, of which the last is at least `maxValue` and at least 1. */
export function getAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const tickCount = Math.ceil(Math.max(1, maxValue) / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => index * step);
}
