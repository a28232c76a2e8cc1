export const MACHINE_ILLUSTRATIONS = {
  washer: "washer",
  dryer: "dryer",
  iron: "iron",
  other: "scale",
};

export const MACHINE_STATUS_STYLES = {
  ok: { tone: "success", icon: "checkmark-circle" },
  in_use: { tone: "aqua", icon: "sync" },
  broken: { tone: "danger", icon: "warning" },
};

export const STOCK_CHANGE_STYLES = {
  use: { tone: "aqua", icon: "remove-circle-outline" },
  receive: { tone: "success", icon: "add-circle-outline" },
  correct: { tone: "warning", icon: "calculator-outline" },
};

export const STOCK_LOG_STYLES = {
  ...STOCK_CHANGE_STYLES,
  opening: { tone: "primary", icon: "flag-outline" },
};
