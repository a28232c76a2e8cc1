export const BILL_KIND_TILES = {
  dues: { icon: "calendar-outline", tone: "primary" },
  oneOff: { icon: "ticket-outline", tone: "violet" },
};

export const BILL_STATE_STYLES = {
  paid: { icon: "checkmark", tone: "success" },
  partial: { icon: "contrast", tone: "warning" },
  review: { icon: "hourglass-outline", tone: "primary" },
  overdue: { icon: "alert", tone: "danger" },
  open: { icon: "ellipse-outline", tone: "neutral" },
  voided: { icon: "close", tone: "neutral" },
};
