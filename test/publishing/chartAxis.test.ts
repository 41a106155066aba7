import { getAxisTicks } from '@/lib/chartAxis';

test.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [17, [0, 5, 10, 15, 20]],
  [2300, [0, 1000, 2000, 3000]],
])('the ticks for a maximum of %i are %j', (maxValue, expectedTicks) => {
  expect(getAxisTicks(maxValue)).toEqual(expectedTicks);
});
