// Invite and join codes. The alphabet omits 0, O, 1, I and L, which readers confuse.
export const ACCESS_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const ACCESS_CODE_LENGTH = 8;

/** Returns `ABCD-2345` for the stored code `ABCD2345`. */
export function formatAccessCode(code) {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
