const MIN_SPAN_DEGREES = 0.008;
const PADDING_FACTOR = 1.9;
const MAX_OFFSET_FRACTION = 0.35;
const INDONESIA_REGION = { lat: -2.5, lng: 118, latSpan: 20, lngSpan: 46 };

function getAxisBounds(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [(min + max) / 2, Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES)];
}

/** Returns the region, `{ lat, lng, latSpan, lngSpan }`, that shows all of `points`. */
export function getBoundingRegion(points) {
  if (points.length === 0) return INDONESIA_REGION;
  const [lat, latSpan] = getAxisBounds(points.map((point) => point.lat));
  const [lng, lngSpan] = getAxisBounds(points.map((point) => point.lng));
  return { lat, lng, latSpan, lngSpan };
}

/** Whether `point` is inside `region`, with a margin for its marker. */
export function isInRegion(point, { lat, lng, latSpan, lngSpan }) {
  return (
    Math.abs(point.lat - lat) <= latSpan * MAX_OFFSET_FRACTION &&
    Math.abs(point.lng - lng) <= lngSpan * MAX_OFFSET_FRACTION
  );
}
