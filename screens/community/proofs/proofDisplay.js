export const PROOF_STATUS_STYLES = {
  pending: { icon: "hourglass-outline", tone: "primary" },
  accepted: { icon: "checkmark-circle-outline", tone: "success" },
  rejected: { icon: "close-circle-outline", tone: "danger" },
};
