// Coordinates are `{ lat, lng }` in degrees.
import { z } from "zod";
import { DomainError } from "./DomainError.js";
import { normalizeText } from "./text.js";

const EARTH_RADIUS_M = 6_371_000;
const COORDINATES_PATTERN = /(-?\d+\.\d+)(?:,|%2C| )[ +]*(-?\d+\.\d+)/i;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** Returns the coordinates of a branch, delivery or position, or null when it has none. */
export function getCoordinates({ lat, lng }) {
  return lat === null ? null : { lat, lng };
}

/** Reads `-6.2262, 106.8543`, alone or inside a map link. */
export function parseCoordinates(text) {
  const [, lat, lng] = COORDINATES_PATTERN.exec(normalizeText(text)) ?? [];
  const result = coordinatesSchema.safeParse({ lat: Number(lat), lng: Number(lng) });
  if (!result.success) {
    throw new DomainError("location/invalid", `text "${text}" holds no valid coordinates`);
  }
  return result.data;
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance in whole metres. */
export function calculateDistance(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}

/** Returns `500 m` or `1,2 km`. */
export function formatDistance(distanceM) {
  if (distanceM < 1000) return `${distanceM} m`;
  return `${String(Math.round(distanceM / 100) / 10).replace(".", ",")} km`;
}
