// Coordinates are `{ lat, lng }` in degrees.
import { z } from "zod";
import { DomainError } from "./DomainError.js";
import { normalizeText } from "./text.js";

const EARTH_RADIUS_M = 6_371_000;
const COORDINATES_PATTERNS = [
  // The pin of a Google Maps link, whose "@lat,lng" is only the centre of the viewport.
  /.*!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /(-?\d+\.\d+)(?: ?,|%2C| )(?:[ +]|%20)*(-?\d+\.\d+)/i,
  // Decimal commas, as in the Indonesian locale.
  /^\(?(-?\d+,\d+)[,;]? (-?\d+,\d+)\)?$/,
];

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
  const cleanText = normalizeText(text).replace(/[−–]/g, "-");
  const match = COORDINATES_PATTERNS.map((pattern) => pattern.exec(cleanText)).find(Boolean) ?? [];
  const [lat, lng] = match.slice(1).map((degrees) => Number(degrees.replace(",", ".")));
  const result = coordinatesSchema.safeParse({ lat, lng });
  if (!result.success) {
    const code = cleanText.includes("://") ? "location/unsupported-link" : "location/invalid";
    throw new DomainError(code, `text "${text}" holds no valid coordinates`);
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
