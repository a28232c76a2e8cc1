export const STATUS_STYLES = {
  pending: { tone: "warning", icon: "time-outline" },
  paid: { tone: "success", icon: "checkmark-circle-outline" },
  shipped: { tone: "aqua", icon: "cube-outline" },
  received: { tone: "success", icon: "checkmark-done-outline" },
  failed: { tone: "danger", icon: "close-circle-outline" },
  expired: { tone: "neutral", icon: "hourglass-outline" },
};
