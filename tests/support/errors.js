/** Returns the `code` of the error that `action` throws, or null when it throws none. */
export function getErrorCode(action) {
  try {
    action();
    return null;
  } catch (error) {
    return error.code;
  }
}
