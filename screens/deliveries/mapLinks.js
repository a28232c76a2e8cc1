// These URLs open the Google Maps app where it is installed, and the browser elsewhere.
const MAPS_URL = "https://www.google.com/maps";

export function createMapUrl({ lat, lng }) {
  return `${MAPS_URL}/search/?api=1&query=${encodeURIComponent(`${lat},${lng}`)}`;
}

/** Leads to the coordinates, or to `address` when there are none. */
export function createNavigationUrl({ lat, lng, address }) {
  const destination = lat === null ? address : `${lat},${lng}`;
  return `${MAPS_URL}/dir/?api=1&destination=${encodeURIComponent(destination)}`;
}
