export const KIND_STYLES = {
  pickup: { icon: "basket", tone: "violet" },
  dropoff: { icon: "bag-check", tone: "aqua" },
};

export function createDeliveryMarker({ id, lat, lng, kind, orderCode }) {
  return { id, lat, lng, label: orderCode, ...KIND_STYLES[kind] };
}

export function createBranchMarker({ id, lat, lng, name }) {
  return { id, lat, lng, label: name, icon: "storefront", tone: "neutral" };
}

export function createDriverMarker({ id, name, position: { lat, lng } }, { ageText, isStale }) {
  const label = `${name.split(" ")[0]} · ${ageText}`;
  return { id, lat, lng, label, icon: "bicycle", tone: isStale ? "warning" : "primary" };
}
