export interface Position {
  lat: number;
  lng: number;
}

/** The mean radius. */
export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LATITUDE_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

const GRID_STEP_KM = 0.1;
/** Divides 90°, so that each pole is a row of the grid. */
const LATITUDE_STEP = 90 / Math.round((90 * KM_PER_LATITUDE_DEGREE) / GRID_STEP_KM);

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/**
 * Returns the nearest point of a 100 m grid. Each row has a whole number of cells, so the grid is
 * continuous across the antimeridian. The cell count depends on the snapped latitude only: one
 * that depended on the exact latitude would encode it in the returned longitude.
 */
export function snapToGrid(position: Position): Position {
  const lat = Math.round(position.lat / LATITUDE_STEP) * LATITUDE_STEP;
  const rowLengthKm = 360 * KM_PER_LATITUDE_DEGREE * Math.cos(convertToRadians(lat));
  const cellCount = Math.max(1, Math.round(rowLengthKm / GRID_STEP_KM));
  const cellIndex = Math.round(((position.lng + 180) / 360) * cellCount) % cellCount;
  return { lat, lng: (cellIndex / cellCount) * 360 - 180 };
}

interface BoundingBox {
  min: Position;
  max: Position;
}

/**
 * Returns a box that contains every position within `radiusKm` of `center`. It spans all longitudes
 * when the circle contains a pole or crosses the antimeridian.
 */
export function getBoundingBox(center: Position, radiusKm: number): BoundingBox {
  const latitudeSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const poleSideLatitude = Math.min(90, Math.abs(center.lat) + latitudeSpan);
  const longitudeSpan = latitudeSpan / Math.cos(convertToRadians(poleSideLatitude));
  const isWrapping = Math.abs(center.lng) + longitudeSpan >= 180;
  return {
    min: { lat: center.lat - latitudeSpan, lng: isWrapping ? -180 : center.lng - longitudeSpan },
    max: { lat: center.lat + latitudeSpan, lng: isWrapping ? 180 : center.lng + longitudeSpan },
  };
}
