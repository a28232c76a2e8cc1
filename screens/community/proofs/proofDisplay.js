export const PROOF_STATUS_STYLES = {
  pending: { icon: "hourglass-outline", tone: "primary" },
  accepted: { icon: "checkmark-circle-outline", tone: "success" },
  withdrawn: { icon: "arrow-undo-outline", tone: "neutral" },
  voided: { icon: "close-circle-outline", tone: "danger" },
  rejected: { icon: "close-circle-outline", tone: "danger" },
};
