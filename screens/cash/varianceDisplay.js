/** Returns `{ kind, tone, icon }`. `kind` is a key of `cashSession.variances` in the catalogs. */
export function getVarianceDisplay(varianceIdr) {
  if (varianceIdr < 0) return { kind: "shortage", tone: "danger", icon: "trending-down" };
  if (varianceIdr > 0) return { kind: "surplus", tone: "warning", icon: "trending-up" };
  return { kind: "balanced", tone: "success", icon: "checkmark-circle" };
}
