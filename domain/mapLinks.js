// These URLs open the Google Maps app where it is installed, and the browser elsewhere.
const MAPS_URL = "https://www.google.com/maps";

/** Returns the coordinates, or `address` when there are none. */
function encodeLocation({ lat, lng, address }) {
  return encodeURIComponent(lat === null ? address : `${lat},${lng}`);
}

export function createMapUrl(location) {
  return `${MAPS_URL}/search/?api=1&query=${encodeLocation(location)}`;
}

export function createNavigationUrl(location) {
  return `${MAPS_URL}/dir/?api=1&destination=${encodeLocation(location)}`;
}
