export const COMPLAINT_STATUS_STYLES = {
  open: { icon: "alert-circle", tone: "danger" },
  in_progress: { icon: "construct", tone: "warning" },
  resolved: { icon: "checkmark-circle", tone: "success" },
};

export const OUTCOME_TILES = {
  rewashed: { icon: "water-outline", tone: "aqua" },
  returned: { icon: "shirt-outline", tone: "violet" },
  compensated: { icon: "cash-outline", tone: "warning" },
  explained: { icon: "chatbubbles-outline", tone: "primary" },
};
