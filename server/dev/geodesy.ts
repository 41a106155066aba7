import { convertToRadians, EARTH_RADIUS_KM, type Position } from '../src/lib/geography.ts';

function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the end of the great-circle arc that leaves `origin` at `bearingDegrees` from north. */
export function getDestination(origin: Position, distanceKm: number, bearingDegrees = 0): Position {
  const { sin, cos, atan2, hypot } = Math;
  const lat = convertToRadians(origin.lat);
  const bearing = convertToRadians(bearingDegrees);
  const arc = distanceKm / EARTH_RADIUS_KM;

  // A unit vector, in a frame whose x axis is on the meridian of `origin`.
  const x = cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(bearing);
  const y = sin(arc) * sin(bearing);
  const z = sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(bearing);
  return {
    lat: convertToDegrees(atan2(z, hypot(x, y))),
    lng: ((origin.lng + convertToDegrees(atan2(y, x)) + 540) % 360) - 180,
  };
}
