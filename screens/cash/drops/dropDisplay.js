export const DROP_STATUS_TONES = { pending: "warning", confirmed: "success", voided: "neutral" };
