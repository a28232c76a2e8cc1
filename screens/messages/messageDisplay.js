/** IconTile props for each message kind. */
export const KIND_TILES = {
  received: { icon: "receipt-outline", tone: "primary" },
  ready: { icon: "bag-check-outline", tone: "success" },
  reminder: { icon: "wallet-outline", tone: "warning" },
  uncollected: { icon: "hourglass-outline", tone: "violet" },
};

/** StatusBadge props for each review status of a template. */
export const REVIEW_BADGES = {
  approved: { icon: "checkmark-circle", tone: "success" },
  pending: { icon: "time", tone: "warning" },
  rejected: { icon: "close-circle", tone: "danger" },
  unsubmitted: { icon: "create", tone: "neutral" },
};
