export function formatDistance(distanceKm: number): string {
  return distanceKm < 0.1 ? 'Within 100 m' : `${distanceKm.toFixed(1)} km`;
}

/** True when the position's uncertainty exceeds half of the radius. */
export function isPositionApproximate(accuracyMeters: number | null, radiusKm: number): boolean {
  return accuracyMeters !== null && accuracyMeters / 1000 > radiusKm / 2;
}
