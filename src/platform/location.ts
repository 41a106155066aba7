export type LocationService = object;

export const location: LocationService = {};
