export const STATUS_STYLES = {
  sending: { tone: "primary", icon: "cloud-upload-outline" },
  unconfirmed: { tone: "warning", icon: "cloud-offline-outline" },
  unsent: { tone: "danger", icon: "alert-circle-outline" },
  stored: { tone: "success", icon: "checkmark-circle-outline" },
};
