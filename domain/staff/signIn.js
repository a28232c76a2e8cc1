// `token` is the claims of an ID token. rules/common.rules makes the same checks.

/** The sign-in fields of a new Staff record. `pinSignIns` maps a device's id to its valid `signInId`. */
export const INITIAL_SIGN_IN_FIELDS = {
  hasPin: false,
  pinSignIns: {},
  minAuthTime: 0,
  deactivatedAt: null,
  inactivePeriods: [],
};

export function isPinSignIn(token) {
  return Boolean(token.deviceId);
}

function findPinSignInError(staff, { deviceId, signInId }) {
  if (!staff?.active) return "access/deactivated";
  const isListed = staff.role !== "owner" && staff.pinSignIns[deviceId] === signInId;
  return signInId && isListed ? null : "access/pin-sign-in-ended";
}

/** Returns the error code of an ended sign-in, or null. `staff` is null for a user without a business. */
export function findSignInError(staff, token) {
  if (isPinSignIn(token)) return findPinSignInError(staff, token);
  if (!staff || staff.leftAt) return null;
  // A user can link an email directly through Auth, which must not replace the shared device.
  if (staff.email === null) return "access/pin-required";
  return token.auth_time < staff.minAuthTime ? "access/password-changed" : null;
}
